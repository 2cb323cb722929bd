import type {ReactElement, ReactNode} from 'react';

import type {RefreshHandler} from '../../../components/layout/useRefreshControl';
import {OptOutRow} from '../../../components/optOut/OptOutRow';
import {PreviousItemsCard} from '../../../components/order/PreviousItemsCard';
import type {Order} from '../../../definitions/api';
import {listUserItems} from '../../../entities/order';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {selectToday} from '../../../store/selectors';
import {MenuItemControl} from './MenuItemControl';
import {MenuList} from './MenuList';
import {OwnItems} from './OwnItems';

interface OrderMenuProps {
    order: Order;
    notices: ReactNode;
    onRefresh: RefreshHandler;
}

/** Where a member chooses their own dishes while the order is collecting. */
export function OrderMenu({order, notices, onRefresh}: OrderMenuProps): ReactElement {
    const navigator = useNavigator();
    const today = useAppSelector(selectToday);
    const ownItems = listUserItems(order, useCurrentUser().id);
    const hasItems = ownItems.length > 0;
    const optOutRow = today && <OptOutRow today={today} order={order} />;
    return (
        <MenuList
            restaurantId={order.restaurant.id}
            notices={notices}
            header={
                <>
                    <PreviousItemsCard order={order} />
                    {hasItems ? <OwnItems orderId={order.id} items={ownItems} /> : optOutRow}
                </>
            }
            footer={hasItems && optOutRow}
            renderAction={(menuItem, anchorRows) => (
                <MenuItemControl
                    order={order}
                    menuItem={menuItem}
                    items={ownItems.filter(item => item.menuItemId === menuItem.id)}
                    onItemCountChange={anchorRows}
                />
            )}
            onSelect={choice => navigator.showSheet('AddOrderItem', {orderId: order.id, ...choice})}
            onRefresh={onRefresh}
        />
    );
}
