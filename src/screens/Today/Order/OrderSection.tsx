import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {OptOutRow} from '../../../components/optOut/OptOutRow';
import {HandoverBanner} from '../../../components/order/HandoverBanner';
import {ItemChangeNotices} from '../../../components/order/ItemChangeNotices';
import {PreviousItemsCard} from '../../../components/order/PreviousItemsCard';
import {UnreadMessageCard} from '../../../components/order/UnreadMessageCard';
import type {Order, Today} from '../../../definitions/api';
import {isUnplaced, listUserItems} from '../../../entities/order';
import {hasOptedOut} from '../../../entities/orderMember';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useOrderStatus} from '../../../hooks/useOrderStatus';
import {ArrivalCard} from './ArrivalCard';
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
    const {t} = useTranslation('today');
    const userId = useCurrentUser().id;
    const status = useOrderStatus(order);
    const hasItems = listUserItems(order, userId).length > 0;
    const isOptedOut = hasOptedOut(today, userId, order);
    const isCancelled = status === 'cancelled';
    const isBesideMenu = isInDetailColumn && status === 'collecting';
    const isBesideMemberList = isInDetailColumn && !isBesideMenu;
    return (
        <>
            <OrderCard order={order} status={status} />
            {!isInDetailColumn && (
                <>
                    <HandoverBanner order={order} />
                    <OrderNotice order={order} status={status} />
                    <UnreadMessageCard order={order} />
                    <ItemChangeNotices order={order} />
                    {!hasItems && !isOptedOut && <PreviousItemsCard order={order} />}
                </>
            )}
            {hasItems && !isCancelled && !isBesideMenu && <OwnItemsCard order={order} />}
            {status === 'delivered' && <ArrivalCard order={order} />}
            {status === 'collecting' && <OptOutRow />}
            {isOptedOut && order.ordererId === userId && isUnplaced(status) && (
                <Banner
                    tone="warning"
                    title={t('notices.optedOutOrderer.title')}
                    message={t('notices.optedOutOrderer.message')}
                />
            )}
            {!isCancelled && !isBesideMemberList && <OtherItemsCard order={order} />}
        </>
    );
}
