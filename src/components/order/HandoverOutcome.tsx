import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, OrderHandover} from '../../definitions/api';
import {isUnsettled} from '../../entities/order';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUserNames} from '../../hooks/useUserNames';
import {Banner} from '../feedback/Banner';

/** Tells the member who offered the closed `handover` whether its recipient took over. Empty for others. */
export function HandoverOutcome({order, handover}: {order: Order; handover: OrderHandover}): ReactElement | null {
    const {t} = useTranslation('order');
    const {getName} = useUserNames(order.users);
    const userId = useCurrentUser().id;
    const [isDismissed, setIsDismissed] = useState(false);
    const {offeredById, recipientId} = handover;
    if (isDismissed || offeredById !== userId || recipientId === userId || !isUnsettled(order.status)) {
        return null;
    }
    const isAccepted = order.ordererId === recipientId;
    return (
        <Banner
            tone={isAccepted ? 'positive' : 'warning'}
            title={t(isAccepted ? 'handover.accepted' : 'handover.notAccepted', {name: getName(recipientId)})}
            message={order.ordererId === userId ? t('handover.stillOrderer') : undefined}
            onDismiss={() => setIsDismissed(true)}
        />
    );
}
