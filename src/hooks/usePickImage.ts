import {useTranslation} from 'react-i18next';

import type {ImageSource, PickedImage} from '../platform/PlatformAdapters';
import {useNavigator} from './useNavigator';
import {usePlatform} from './usePlatform';

/** Resolves to null if the user cancelled or the picker failed. Call it directly from a press. */
type PickImage = (source: ImageSource) => Promise<PickedImage | null>;

/** Opens the camera or the photo library. If the camera is not permitted, it offers the library. */
export function usePickImage(): PickImage {
    const {t} = useTranslation();
    const {imagePicker} = usePlatform();
    const navigator = useNavigator();

    async function offerLibrary(): Promise<PickedImage | null> {
        const isAccepted = await navigator.confirm({
            title: t('photo.cameraDenied.title'),
            message: t('photo.cameraDenied.message'),
            confirmLabel: t('photo.choose'),
        });
        return isAccepted ? pickImage('library') : null;
    }

    async function pickImage(source: ImageSource): Promise<PickedImage | null> {
        const result = await imagePicker.pickImage(source).catch(() => null);
        if (result?.status === 'picked') {
            return result.image;
        }
        if (result?.status === 'permissionDenied' && source === 'camera') {
            return offerLibrary();
        }
        if (result?.status !== 'cancelled') {
            navigator.showSnackbar({message: t('photo.failed')});
        }
        return null;
    }

    return pickImage;
}
