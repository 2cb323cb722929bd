import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Amount} from '../../../components/Amount';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {TextButton} from '../../../components/buttons/TextButton';
import {Icon} from '../../../components/Icon';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {PaymentDetails, PaymentRequest} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import type {UserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';
import {PaymentMethods} from './PaymentMethods';

interface UnconfirmedPaymentProps {
    request: PaymentRequest;
    names: UserNames;
    details: PaymentDetails | null;
}

/** The payment methods stay available for a user who reported the payment before making it. */
export function UnconfirmedPayment({request, names, details}: UnconfirmedPaymentProps): ReactElement {
    const {t} = useTranslation('ledger');
    const [areMethodsVisible, setAreMethodsVisible] = useState(false);
    return (
        <>
            <PaymentSummary request={request} names={names} />
            {details && !areMethodsVisible && (
                <TextButton
                    icon="qr-code"
                    title={t('pay.waiting.showMethods')}
                    onPress={() => setAreMethodsVisible(true)}
                />
            )}
            {details && areMethodsVisible && (
                <PaymentMethods
                    name={names.getName(request.creditorId)}
                    details={details}
                    amountCents={request.amountCents}
                />
            )}
            <WithdrawButton request={request} />
        </>
    );
}

function WithdrawButton({request: {id: requestId, amountCents}}: {request: PaymentRequest}): ReactElement {
    const {t} = useTranslation('ledger');
    const [setStatus, isPending] = useApiMutation(api.endpoints.setPaymentRequestStatus);
    return (
        <TextButton
            icon="undo-2"
            title={t('pay.waiting.withdraw')}
            busy={isPending}
            onPress={() => setStatus({requestId, paymentStatusInput: {status: 'withdrawn', amountCents}})}
        />
    );
}

function PaymentSummary({request, names}: Omit<UnconfirmedPaymentProps, 'details'>): ReactElement {
    const {t} = useTranslation('ledger');
    const name = names.getName(request.creditorId);
    return (
        <Stack gap="xxl" padding="lg" align="center" justify="center" style={styles.container}>
            <Card padding="xxl" align="center">
                <Row gap="lg">
                    <Avatar person={names.getUser(request.debtorId)} size="xl" />
                    <Icon name="move-right" size="lg" color="textSecondary" />
                    <Avatar person={names.getUser(request.creditorId)} size="xl" />
                </Row>
                <Amount variant="amountHero" cents={request.amountCents} />
                <Badge tone="warning" icon="clock" text={t('requests.unconfirmed')} />
            </Card>
            <Stack gap="sm">
                <AppText role="heading" variant="title" align="center">
                    {t('pay.waiting.title', {name})}
                </AppText>
                <AppText color="textSecondary" align="center">
                    {t('pay.waiting.message', {name})}
                </AppText>
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
