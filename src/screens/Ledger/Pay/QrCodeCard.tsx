import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/buttons/TextButton';
import {Card} from '../../../components/layout/Card';
import {QrCode} from '../../../components/QrCode';
import {useNavigator} from '../../../hooks/useNavigator';
import {usePlatform} from '../../../hooks/usePlatform';

export function QrCodeCard({payload}: {payload: string}): ReactElement {
    const {t} = useTranslation('ledger');
    const {sharing} = usePlatform();
    const navigator = useNavigator();
    const qrCodeRef = useRef<View>(null);

    async function shareQrCode(): Promise<void> {
        try {
            const dataUri = await captureRef(qrCodeRef, {format: 'png', result: 'data-uri'});
            if ((await sharing.shareImage({dataUri, baseName: 'noonish-payment'})) === 'downloaded') {
                navigator.showSnackbar({message: t('pay.qrCode.saved')});
            }
        } catch {
            navigator.showSnackbar({message: t('pay.qrCode.shareFailed')});
        }
    }

    return (
        <Card align="center" gap="xs" padding="sm">
            <AppText variant="bodyStrong" align="center">
                {t('pay.qrCode.title')}
            </AppText>
            {/* Android removes a view that draws nothing, and could then not capture it. */}
            <View ref={qrCodeRef} collapsable={false}>
                <QrCode value={payload} label={t('pay.qrCode.label')} />
            </View>
            <TextButton icon="share" title={t('pay.qrCode.share')} onPress={shareQrCode} />
        </Card>
    );
}
