import {CachesDirectoryPath, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {zip} from 'react-native-zip-archive';
import type {ArchiveEntry, ArchiveWriter, ShareResult} from '../PlatformAdapters';
import {shareFile} from './sharing';

const ARCHIVE_DIRECTORY = `${CachesDirectoryPath}/archive`;
const ENTRY_DIRECTORY = `${ARCHIVE_DIRECTORY}/entries`;

async function removeArchiveDirectory(): Promise<void> {
    if (await exists(ARCHIVE_DIRECTORY)) {
        await unlink(ARCHIVE_DIRECTORY);
    }
}

async function writeArchive(archivePath: string, entries: ArchiveEntry[]): Promise<void> {
    await removeArchiveDirectory();
    await mkdir(ENTRY_DIRECTORY);
    for (const entry of entries) {
        const path = `${ENTRY_DIRECTORY}/${entry.fileName}`;
        if ('text' in entry) {
            await writeFile(path, entry.text, 'utf8');
        } else {
            await writeFile(path, await entry.loadBase64(), 'base64');
        }
    }
    await zip(ENTRY_DIRECTORY, archivePath);
    await unlink(ENTRY_DIRECTORY);
}

/**
 * Android reports `shared` before the receiving app has read the file, so there a shared archive is removed at the
 * next start or the next export.
 */
export function createArchiveWriter(): ArchiveWriter {
    const startupCleanup = Promise.allSettled([removeArchiveDirectory()]);

    async function shareArchive(fileName: string, entries: ArchiveEntry[]): Promise<ShareResult> {
        await startupCleanup;
        const archivePath = `${ARCHIVE_DIRECTORY}/${fileName}`;
        let isArchiveInUse = false;
        try {
            await writeArchive(archivePath, entries);
            const result = await shareFile(`file://${archivePath}`, fileName, 'application/zip');
            isArchiveInUse = Platform.OS === 'android' && result === 'shared';
            return result;
        } finally {
            if (!isArchiveInUse) {
                await removeArchiveDirectory();
            }
        }
    }

    return {shareArchive};
}
