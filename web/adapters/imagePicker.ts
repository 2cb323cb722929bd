import type {ImagePicker, ImagePickerResult, ImageSource} from '../../src/platform/PlatformAdapters';

function selectFile(source: ImageSource): Promise<File | undefined> {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    // Safari converts a HEIC photo to the first accepted type.
    input.accept = 'image/jpeg,image/png';
    if (source === 'camera') {
        input.setAttribute('capture', 'environment');
    }
    // Safari on iOS sends no `change` event to a detached input.
    document.body.append(input);
    return new Promise<File | undefined>(resolve => {
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    }).finally(() => input.remove());
}

async function pickImage(source: ImageSource): Promise<ImagePickerResult> {
    const file = await selectFile(source);
    if (!file) {
        return {status: 'cancelled'};
    }
    return {
        status: 'picked',
        image: {
            previewUri: URL.createObjectURL(file),
            appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
        },
    };
}

export const imagePicker: ImagePicker = {pickImage};
