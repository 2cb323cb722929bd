import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/Amount';
import {Avatar} from '../../components/Avatar';
import {CompactButton} from '../../components/buttons/CompactButton';
import {IconLabel} from '../../components/IconLabel';
import {ListItem} from '../../components/layout/ListItem';
import {Row} from '../../components/layout/Row';
import {SecondaryContent} from '../../components/layout/SecondaryContent';
import {Stack} from '../../components/layout/Stack';
import {RemindButton} from '../../components/notifications/RemindButton';
import type {PaymentRequest} from '../../definitions/api';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatDay} from '../../hooks/useFormatDay';
import {useFormatters} from '../../hooks/useFormatters';
import {useNavigator} from '../../hooks/useNavigator';
import type {UserNames} from '../../hooks/useUserNames';
import {api} from '../../services/api/api';
import {makeStyles} from '../../styles/makeStyles';

export function PaymentRequestRow({request, names}: {request: PaymentRequest; names: UserNames}): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const styles = useStyles();
    const isCreditor = useCurrentUser().id === request.creditorId;
    const isMarkedPaid = request.status === 'marked_paid';
    const userId = isCreditor ? request.debtorId : request.creditorId;
    const name = names.getName(userId);
    return (
        <>
            <ListItem
                leading={<Avatar person={names.getUser(userId)} size="lg" />}
                title={t(
                    `requests.${isMarkedPaid ? 'markedPaid' : 'requested'}.${isCreditor ? 'creditor' : 'debtor'}`,
                    {name},
                )}
                subtitle={<RequestStatus request={request} isCreditor={isCreditor} />}
                trailing={<Amount cents={request.amountCents} color={isCreditor ? 'positive' : 'negative'} />}
                chevron={false}
                onPress={isCreditor ? undefined : () => navigator.showModal('Pay', {userId})}
            />
            {isCreditor && isMarkedPaid && <ConfirmationButtons request={request} name={name} />}
            {isCreditor && !isMarkedPaid && (
                <Stack style={styles.buttons}>
                    <RemindButton recipients={[names.getUser(userId)]} kind="payment_waiting" />
                </Stack>
            )}
        </>
    );
}

function RequestStatus({request, isCreditor}: {request: PaymentRequest; isCreditor: boolean}): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatTime} = useFormatters();
    const formatDay = useFormatDay();
    if (request.status === 'marked_paid') {
        return isCreditor ? (
            <SecondaryContent>{t('requests.question')}</SecondaryContent>
        ) : (
            <IconLabel icon="clock" color="warning" text={t('requests.unconfirmed')} />
        );
    }
    if (request.wasRejected) {
        return <IconLabel icon="triangle-alert" color="warning" text={t('requests.wasRejected')} />;
    }
    const {updatedAt} = request;
    return (
        <SecondaryContent>
            {t('requests.time', {day: formatDay(updatedAt), time: formatTime(updatedAt)})}
        </SecondaryContent>
    );
}

function ConfirmationButtons({
    request: {id: requestId, amountCents},
    name,
}: {
    request: PaymentRequest;
    name: string;
}): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const styles = useStyles();
    const [confirmPayment, isConfirming] = useApiMutation(api.endpoints.setPaymentRequestStatus);
    const [rejectPayment, isRejecting] = useApiMutation(api.endpoints.setPaymentRequestStatus);

    async function setStatus(status: 'confirmed' | 'rejected'): Promise<void> {
        const sendStatus = status === 'confirmed' ? confirmPayment : rejectPayment;
        // With the amount on screen, the server refuses the answer if the payment has changed since.
        if (await sendStatus({requestId, paymentStatusInput: {status, amountCents}})) {
            navigator.showSnackbar({message: t(`requests.${status}`, {name, amount: formatAmount(amountCents)})});
        }
    }

    return (
        <Row wrap style={styles.buttons}>
            <CompactButton
                grow
                title={t('requests.reject')}
                busy={isRejecting}
                disabled={isConfirming}
                onPress={() => setStatus('rejected')}
            />
            <CompactButton
                grow
                tone="positive"
                icon="check"
                title={t('requests.confirm')}
                busy={isConfirming}
                disabled={isRejecting}
                onPress={() => setStatus('confirmed')}
            />
        </Row>
    );
}

const useStyles = makeStyles(({spacing}) => ({
    buttons: {paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.md},
}));
