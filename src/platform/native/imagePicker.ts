import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import type {ImagePicker, ImagePickerResult, ImageSource, PickedImage} from '../PlatformAdapters';
import {requestCameraPermission} from './cameraPermission';

/** Keeps a menu's small print legible and stays below the server's upload limits. */
const MAX_EDGE_PIXELS = 4096;

const PICKER_OPTIONS: OptionsCommon = {
    mediaType: 'photo',
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS,
    // A quality below 1 makes the library re-encode, which converts HEIC to JPEG and drops the GPS position.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
};

/** React Native's FormData takes a file by URI, which the DOM type does not declare. */
interface NativeFormData {
    append(fieldName: string, value: unknown): void;
}

function createPickedImage(uri: string): PickedImage {
    // The library's `type` and `fileName` can describe the original instead of the re-encoded file.
    const filePart = uri.endsWith('.png')
        ? {uri, name: 'photo.png', type: 'image/png'}
        : {uri, name: 'photo.jpg', type: 'image/jpeg'};
    return {
        previewUri: uri,
        appendToFormData: (formData: NativeFormData, fieldName) => formData.append(fieldName, filePart),
    };
}

async function pickImage(source: ImageSource): Promise<ImagePickerResult> {
    if (source === 'camera' && !(await requestCameraPermission())) {
        return {status: 'permissionDenied'};
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, errorMessage, assets} = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
        return {status: 'cancelled'};
    }
    if (errorCode === 'permission' || errorCode === 'camera_unavailable') {
        return {status: 'permissionDenied'};
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
        throw new Error(`The image picker returned no image for source ${source}: ${errorMessage ?? errorCode}`);
    }
    return {status: 'picked', image: createPickedImage(uri)};
}

export const imagePicker: ImagePicker = {pickImage};
