import {useTranslation} from 'react-i18next';

import type {Order} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useNavigator} from '../../../hooks/useNavigator';
import {usePickImage} from '../../../hooks/usePickImage';
import type {ImageSource} from '../../../platform/PlatformAdapters';
import {api} from '../../../services/api/api';
import {limits} from '../../../services/api/generated/limits';

/** `addReceipt` asks for the camera or the library, and uploads the photo. */
export function useAddReceipt(order: Order): [addReceipt: () => void, isUploading: boolean] {
    const {t} = useTranslation(['settlement', 'common']);
    const navigator = useNavigator();
    const pickImage = usePickImage();
    const [uploadReceipt, isUploading] = useApiMutation(api.endpoints.uploadReceipt);

    async function uploadPhoto(source: ImageSource): Promise<void> {
        const photo = await pickImage(source);
        if (photo) {
            await uploadReceipt({orderId: order.id, photo});
        }
    }

    function addReceipt(): void {
        if (order.receipts.length >= limits.receiptCount) {
            navigator.showSnackbar({message: t('receipts.limitReached', {maximum: limits.receiptCount})});
            return;
        }
        navigator.showActions({
            title: t('receipts.add'),
            actions: [
                {label: t('common:photo.take'), icon: 'camera', onPress: () => uploadPhoto('camera')},
                {label: t('common:photo.choose'), icon: 'image', onPress: () => uploadPhoto('library')},
            ],
        });
    }

    return [addReceipt, isUploading];
}
