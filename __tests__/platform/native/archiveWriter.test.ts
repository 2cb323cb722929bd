import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {zip} from 'react-native-zip-archive';
import {createArchiveWriter} from '../../../src/platform/native/archiveWriter';
import {setPlatform} from './setPlatform';

const mockFiles = new Map<string, string>();
const mockListFiles = (directory: string) => [...mockFiles].filter(([path]) => path.startsWith(directory));

jest.mock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/cache',
    mkdir: async () => {},
    exists: async (directory: string) => mockListFiles(directory).length > 0,
    unlink: async (directory: string) => mockListFiles(directory).forEach(([path]) => mockFiles.delete(path)),
    writeFile: jest.fn(async (path: string, text: string) => mockFiles.set(path, text)),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true, message: ''}))}));
jest.mock('react-native-zip-archive', () => ({
    zip: jest.fn(async (source, target) => mockFiles.set(target, JSON.stringify(mockListFiles(source)))),
}));

const ARCHIVE_PATH = '/cache/archive/export.zip';

function exportArchive() {
    return createArchiveWriter().shareArchive('export.zip', [{fileName: 'name.txt', text: 'Zoë'}]);
}

beforeEach(() => mockFiles.clear());

test('passes the ZIP file to the share sheet', async () => {
    expect(await exportArchive()).toBe('shared');
    expect(Share.open).toHaveBeenLastCalledWith(
        expect.objectContaining({url: `file://${ARCHIVE_PATH}`, type: 'application/zip'}),
    );
});

test('writes a binary entry from base64', async () => {
    const entries = [{fileName: 'photo.jpg', loadBase64: async () => '/9j/'}];
    await createArchiveWriter().shareArchive('export.zip', entries);
    expect(writeFile).toHaveBeenCalledWith('/cache/archive/entries/photo.jpg', '/9j/', 'base64');
});

test('removes every file after sharing on iOS', async () => {
    await exportArchive();
    expect(mockFiles.size).toBe(0);
});

test('keeps only the ZIP file of the entries for the receiving app on Android', async () => {
    setPlatform('android');
    await exportArchive();
    expect([...mockFiles]).toEqual([[ARCHIVE_PATH, expect.stringContaining('/name.txt","Zoë"')]]);
});

test('removes the ZIP file of a cancelled export on Android', async () => {
    setPlatform('android');
    jest.mocked(Share.open).mockResolvedValueOnce({success: false, message: ''});
    await exportArchive();
    expect(mockFiles.size).toBe(0);
});

test('removes the previous ZIP file at start-up', async () => {
    mockFiles.set(ARCHIVE_PATH, '');
    createArchiveWriter();
    await new Promise<void>(resolve => setImmediate(resolve));
    expect(mockFiles.size).toBe(0);
});

test('removes the entries when compression fails', async () => {
    jest.mocked(zip).mockRejectedValueOnce(new Error('No space left'));
    await expect(exportArchive()).rejects.toThrow('No space left');
    expect(mockFiles.size).toBe(0);
});
