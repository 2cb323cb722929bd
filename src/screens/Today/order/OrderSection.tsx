import type {ReactElement} from 'react';

import {OptOutRow} from '../../../components/optOut/OptOutRow';
import {HandoverBanner} from '../../../components/order/HandoverBanner';
import {ItemChangeNotices} from '../../../components/order/ItemChangeNotices';
import {PreviousItemsCard} from '../../../components/order/PreviousItemsCard';
import type {Order, Today} from '../../../definitions/api';
import {listUserItems} from '../../../entities/order';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import {ArrivalCard} from './ArrivalCard';
import {LatestMessageCard} from './LatestMessageCard';
import {OrderCard} from './OrderCard';
import {OrderNotice} from './OrderNotice';
import {OtherItemsCard} from './OtherItemsCard';
import {OwnItemsCard} from './OwnItemsCard';

interface OrderSectionProps {
    today: Today;
    order: Order;
    /** Omits what the Order screen in the second column already shows. */
    isInDetailColumn: boolean;
}

export function OrderSection({today, order, isInDetailColumn}: OrderSectionProps): ReactElement {
    const userId = useCurrentUser().id;
    const status = useOrderStatus(order);
    const hasItems = listUserItems(order, userId).length > 0;
    const isOptedOut = [...today.optedOutUserIds, ...order.optedOutUserIds].includes(userId);
    const isCancelled = status === 'cancelled';
    return (
        <>
            <OrderCard order={order} status={status} />
            {!isInDetailColumn && (
                <>
                    <HandoverBanner order={order} />
                    <OrderNotice order={order} status={status} isOptedOut={isOptedOut} />
                    <ItemChangeNotices order={order} />
                    {!hasItems && !isOptedOut && <PreviousItemsCard order={order} />}
                    {hasItems && !isCancelled && <OwnItemsCard order={order} />}
                </>
            )}
            {status === 'delivered' && <ArrivalCard order={order} />}
            <LatestMessageCard order={order} />
            {status === 'collecting' && <OptOutRow today={today} />}
            {!isCancelled && <OtherItemsCard order={order} />}
        </>
    );
}
