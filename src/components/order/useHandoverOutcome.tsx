import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, OrderHandover} from '../../definitions/api';
import {isUnsettled} from '../../entities/order';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useLastDefined} from '../../hooks/useLastDefined';
import {useUserNames} from '../../hooks/useUserNames';
import {Banner} from '../feedback/Banner';

/** The banner that tells the sender of the last hand-over, once it is closed, whether its recipient took over. */
export function useHandoverOutcome(order: Order): ReactElement | null {
    const {t} = useTranslation('order');
    const {getName} = useUserNames(order.users);
    const userId = useCurrentUser().id;
    const handover = useLastDefined(order.handover);
    const [dismissedHandover, setDismissedHandover] = useState<OrderHandover>();
    if (order.handover || !handover || handover === dismissedHandover) {
        return null;
    }
    const {offeredById, recipientId} = handover;
    if (offeredById !== userId || recipientId === userId || !isUnsettled(order.status)) {
        return null;
    }
    const isAccepted = order.ordererId === recipientId;
    return (
        <Banner
            tone={isAccepted ? 'positive' : 'warning'}
            title={t(isAccepted ? 'handover.accepted' : 'handover.notAccepted', {name: getName(recipientId)})}
            message={order.ordererId === userId ? t('handover.stillOrderer') : undefined}
            onDismiss={() => setDismissedHandover(handover)}
        />
    );
}
