import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, OrderHandover} from '../../definitions/api';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useMinutesLeft} from '../../hooks/useDeadline';
import {useFormatters} from '../../hooks/useFormatters';
import {useUserNames} from '../../hooks/useUserNames';
import {api} from '../../services/api/api';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {CompactButton} from '../buttons/CompactButton';
import {Banner} from '../feedback/Banner';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {useHandoverOutcome} from './useHandoverOutcome';

interface OpenHandoverProps {
    order: Order;
    ordererId: string;
    handover: OrderHandover;
}

/** The open hand-over, which its recipient answers and the orderer or an admin can withdraw, and then its outcome. */
export function HandoverBanner({order}: {order: Order}): ReactElement | null {
    return useHandoverBanner(order);
}

/** `HandoverBanner` with its state in the caller, for a screen that remounts the banner in another list. */
export function useHandoverBanner(order: Order): ReactElement | null {
    const {handover, ordererId} = order;
    const outcome = useHandoverOutcome(order);
    return handover && ordererId ? <OpenHandover order={order} ordererId={ordererId} handover={handover} /> : outcome;
}

function OpenHandover(props: OpenHandoverProps): ReactElement | null {
    const {formatDuration} = useFormatters();
    const userId = useCurrentUser().id;
    const isAdmin = useCurrentGroup().role === 'admin';
    const minutesLeft = useMinutesLeft(props.handover.expiresAt);
    const duration = formatDuration(minutesLeft);
    if (minutesLeft === 0) {
        return null;
    }
    if (props.handover.recipientId === userId) {
        return <IncomingHandover {...props} duration={duration} />;
    }
    return isAdmin || props.ordererId === userId ? <OutgoingHandover {...props} duration={duration} /> : null;
}

function IncomingHandover({
    order,
    ordererId,
    handover,
    duration,
}: OpenHandoverProps & {duration: string}): ReactElement {
    const {t} = useTranslation('order');
    const {getName, getUser} = useUserNames(order.users);
    const [acceptHandover, isAccepting] = useApiMutation(api.endpoints.acceptHandover);
    const [declineHandover, isDeclining] = useApiMutation(api.endpoints.cancelHandover);
    const userId = useCurrentUser().id;
    const payerId = order.paidById ?? (handover.alreadyPaid ? ordererId : null);
    const isOwnOffer = handover.offeredById === handover.recipientId;
    return (
        <Card selected>
            <Row gap="md">
                <Avatar person={getUser(handover.offeredById)} size="lg" />
                <Stack grow gap="none">
                    <AppText role="status" variant="bodyStrong">
                        {isOwnOffer
                            ? t('handover.ownOffer', {name: getName(ordererId)})
                            : t('handover.incoming', {name: getName(handover.offeredById)})}
                    </AppText>
                    <AppText variant="secondary" color="textSecondary">
                        {t('handover.expiry', {duration})}
                    </AppText>
                </Stack>
            </Row>
            {payerId !== null && payerId !== userId && (
                <AppText variant="secondary">{t('handover.incomingPaid', {name: getName(payerId)})}</AppText>
            )}
            <Row wrap>
                <CompactButton
                    grow
                    title={t('handover.decline')}
                    busy={isDeclining}
                    disabled={isAccepting}
                    onPress={() => declineHandover({orderId: order.id})}
                />
                <CompactButton
                    grow
                    tone="positive"
                    icon="check"
                    title={t('handover.accept')}
                    busy={isAccepting}
                    disabled={isDeclining}
                    onPress={() => acceptHandover({orderId: order.id})}
                />
            </Row>
        </Card>
    );
}

function OutgoingHandover({
    order,
    ordererId,
    handover,
    duration,
}: OpenHandoverProps & {duration: string}): ReactElement {
    const {t} = useTranslation('order');
    const {getName} = useUserNames(order.users);
    const isOrderer = useCurrentUser().id === ordererId;
    const [withdrawHandover, isPending] = useApiMutation(api.endpoints.cancelHandover);
    return (
        <Banner
            tone="warning"
            icon="hourglass"
            title={t('handover.outgoing', {name: getName(handover.recipientId)})}
            message={
                isOrderer
                    ? t('handover.ownFallback', {duration})
                    : t('handover.fallback', {duration, name: getName(ordererId)})
            }
            action={{
                label: t('handover.withdraw'),
                busy: isPending,
                onPress: () => withdrawHandover({orderId: order.id}),
            }}
        />
    );
}
