import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/buttons/TextButton';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {QrCode} from '../../../components/QrCode';
import {type BankAccount, buildEpcPayload, type Transfer} from '../../../entities/transfer';
import {useNavigator} from '../../../hooks/useNavigator';
import {usePlatform} from '../../../hooks/usePlatform';
import {makeStyles} from '../../../styles/makeStyles';
import {BankAccountRows} from '../BankAccountRows';
import {CopyRow} from '../CopyRow';
import {CopyAmountRow} from './CopyAmountRow';

export function BankTransferCard({account, transfer}: {account: BankAccount; transfer: Transfer}): ReactElement {
    const {t} = useTranslation('ledger');
    const {sharing} = usePlatform();
    const navigator = useNavigator();
    const styles = useStyles();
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
        <ListCard>
            <CardSection align="center" gap="xs" style={styles.qrSection}>
                <AppText variant="bodyStrong" align="center">
                    {t('pay.qrCode.title')}
                </AppText>
                {/* Android removes a view that draws nothing, and could then not capture it. */}
                <View ref={qrCodeRef} collapsable={false}>
                    <QrCode value={buildEpcPayload(account, transfer)} label={t('pay.qrCode.label')} />
                </View>
                <TextButton icon="share" title={t('pay.qrCode.share')} onPress={shareQrCode} />
            </CardSection>
            <BankAccountRows account={account} />
            <CopyAmountRow cents={transfer.amountCents} />
            <CopyRow label={t('pay.reference')} text={transfer.reference} />
        </ListCard>
    );
}

const useStyles = makeStyles(({spacing}) => ({qrSection: {paddingBottom: spacing.xs}}));
