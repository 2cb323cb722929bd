import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {imagePicker} from '../../../src/platform/native/imagePicker';
import {setPlatform} from './setPlatform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
    launchCamera: jest.fn(async () => ({assets: [{uri: 'file:///camera.jpg'}]})),
    launchImageLibrary: jest.fn(async () => ({assets: [{uri: 'file:///library.jpg'}]})),
}));

beforeEach(() => jest.clearAllMocks());

test.each(['camera', 'library'] as const)('returns a preview of the image from the %s', async source => {
    expect(await imagePicker.pickImage(source)).toMatchObject({image: {previewUri: `file:///${source}.jpg`}});
});

test('requests a re-encoded image, so that HEIC becomes JPEG', async () => {
    await imagePicker.pickImage('library');
    expect(launchImageLibrary).toHaveBeenCalledWith(
        expect.objectContaining({quality: 0.8, assetRepresentationMode: 'compatible'}),
    );
});

test.each([
    ['file:///1.heic', 'photo.jpg', 'image/jpeg'],
    ['file:///1.png', 'photo.png', 'image/png'],
])('uploads the re-encoded file %s as %s', async (uri, name, type) => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets: [{uri}]});
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');
    const result = await imagePicker.pickImage('library');
    if (result.status === 'picked') {
        result.image.appendToFormData(formData, 'file');
    }
    expect(append).toHaveBeenCalledWith('file', {uri, name, type});
});

test('reports a cancelled picker', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({didCancel: true});
    expect(await imagePicker.pickImage('library')).toEqual({status: 'cancelled'});
});

test('reports a denied camera on iOS without opening it', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');
    expect(await imagePicker.pickImage('camera')).toEqual({status: 'permissionDenied'});
    expect(launchCamera).not.toHaveBeenCalled();
});

test('requests no camera permission on Android', async () => {
    setPlatform('android');
    expect(await imagePicker.pickImage('camera')).toMatchObject({status: 'picked'});
    expect(request).not.toHaveBeenCalled();
});

test('treats a missing camera like a denied one', async () => {
    jest.mocked(launchCamera).mockResolvedValueOnce({errorCode: 'camera_unavailable'});
    expect(await imagePicker.pickImage('camera')).toEqual({status: 'permissionDenied'});
});

test('rejects with the message of any other failure', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({errorCode: 'others', errorMessage: 'Unsupported file type'});
    await expect(imagePicker.pickImage('library')).rejects.toThrow('Unsupported file type');
});
