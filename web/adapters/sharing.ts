import type {SharedImage, ShareResult, Sharing} from '../../src/platform/PlatformAdapters';

/** The browser reads an object URL asynchronously after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function downloadFile(file: File): ShareResult {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return 'downloaded';
}

function canShare(data: ShareData): boolean {
    return 'canShare' in navigator && navigator.canShare(data);
}

async function openShareSheet(data: ShareData): Promise<ShareResult> {
    try {
        await navigator.share(data);
        return 'shared';
    } catch (error) {
        if (error instanceof DOMException && error.name === 'AbortError') {
            return 'cancelled';
        }
        throw error;
    }
}

async function shareOrDownloadFile(file: File): Promise<ShareResult> {
    return canShare({files: [file]}) ? openShareSheet({files: [file]}) : downloadFile(file);
}

async function shareText(text: string): Promise<ShareResult> {
    if (canShare({text})) {
        return openShareSheet({text});
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
}

async function shareImage({dataUri, baseName}: SharedImage): Promise<ShareResult> {
    // `fetch(dataUri)` would need `data:` in the Content-Security-Policy's `connect-src`.
    const binary = atob(dataUri.slice(dataUri.indexOf(',') + 1));
    const bytes = Uint8Array.from(binary, character => character.charCodeAt(0));
    return shareOrDownloadFile(new File([bytes], `${baseName}.png`, {type: 'image/png'}));
}

export const sharing: Sharing = {shareText, shareImage};
