import type {
    ArchiveEntry,
    ArchiveWriter,
    Clipboard,
    ImagePicker,
    ImagePickerResult,
    ImageSource,
    SharedImage,
    ShareResult,
    Sharing,
} from '../../src/platform/PlatformAdapters';

export class FakeSharing implements Sharing {
    result: ShareResult = 'shared';
    readonly texts: string[] = [];
    readonly images: SharedImage[] = [];

    async shareText(text: string): Promise<ShareResult> {
        this.texts.push(text);
        return this.result;
    }

    async shareImage(image: SharedImage): Promise<ShareResult> {
        this.images.push(image);
        return this.result;
    }
}

export class FakeClipboard implements Clipboard {
    text = '';

    async readText(): Promise<string> {
        return this.text;
    }

    async writeText(text: string): Promise<void> {
        this.text = text;
    }
}

export class FakeImagePicker implements ImagePicker {
    result: ImagePickerResult = {
        status: 'picked',
        image: {
            previewUri: 'file:///photo.jpg',
            appendToFormData: (formData, fieldName) => formData.append(fieldName, 'photo.jpg'),
        },
    };
    readonly sources: ImageSource[] = [];

    async pickImage(source: ImageSource): Promise<ImagePickerResult> {
        this.sources.push(source);
        return this.result;
    }
}

export class FakeArchiveWriter implements ArchiveWriter {
    result: ShareResult = 'shared';
    /** `files` holds text, or base64 for a binary file, by file name. */
    readonly archives: {fileName: string; files: Record<string, string>}[] = [];

    async shareArchive(fileName: string, entries: ArchiveEntry[]): Promise<ShareResult> {
        const files: Record<string, string> = {};
        for (const entry of entries) {
            files[entry.fileName] = 'text' in entry ? entry.text : await entry.loadBase64();
        }
        this.archives.push({fileName, files});
        return this.result;
    }
}
