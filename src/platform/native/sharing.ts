import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {SharedImage, ShareResult, Sharing} from '../PlatformAdapters';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
    const {success} = await Share.open({...options, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
}

function shareText(text: string): Promise<ShareResult> {
    return openShareSheet({message: text});
}

function shareImage({dataUri, baseName}: SharedImage): Promise<ShareResult> {
    return openShareSheet({
        url: dataUri,
        type: 'image/png',
        // The library appends the extension on Android only.
        filename: Platform.OS === 'android' ? baseName : `${baseName}.png`,
        // Its FileProvider covers the internal cache directory but not the external one.
        useInternalStorage: true,
    });
}

export function shareFile(uri: string, fileName: string, mimeType: string): Promise<ShareResult> {
    return openShareSheet({url: uri, type: mimeType, subject: fileName});
}

export const sharing: Sharing = {shareText, shareImage};
