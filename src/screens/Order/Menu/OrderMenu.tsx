import {type ReactElement, type ReactNode, useCallback} from 'react';

import type {RefreshHandler} from '../../../components/layout/useRefreshControl';
import {OptOutRow} from '../../../components/optOut/OptOutRow';
import {PreviousItemsCard} from '../../../components/order/PreviousItemsCard';
import type {MenuItem, Order} from '../../../definitions/api';
import type {DishChoice} from '../../../definitions/screenParams/order';
import {listUserItems} from '../../../entities/order';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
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
    const ownItems = listUserItems(order, useCurrentUser().id);
    const hasItems = ownItems.length > 0;
    const optOutRow = <OptOutRow orderId={order.id} />;
    const {id: orderId, groupId} = order;
    // Both keep their identity when the order changes, so that adding an item renders only its own row's control.
    const renderAction = useCallback(
        (menuItem: MenuItem, anchorRows: () => void) => (
            <MenuItemControl order={{id: orderId, groupId}} menuItem={menuItem} onItemCountChange={anchorRows} />
        ),
        [groupId, orderId],
    );
    const selectDish = useCallback(
        (choice: DishChoice) => navigator.showSheet('AddOrderItem', {orderId, ...choice}),
        [navigator, orderId],
    );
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
            renderAction={renderAction}
            onSelect={selectDish}
            onRefresh={onRefresh}
        />
    );
}
