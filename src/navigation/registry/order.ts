import type {OrderScreenParams} from '../../definitions/screenParams/order';
import {ArrivalScreen} from '../../screens/Order/Arrival/ArrivalScreen';
import {DeadlineSheet} from '../../screens/Order/DeadlineSheet';
import {HandoverSheet} from '../../screens/Order/Handover/HandoverSheet';
import {AddItemSheet} from '../../screens/Order/Items/AddItemSheet';
import {AddMemberItemSheet} from '../../screens/Order/Items/AddMemberItemSheet';
import {EditItemSheet} from '../../screens/Order/Items/EditItemSheet';
import {ItemPriceSheet} from '../../screens/Order/Items/ItemPriceSheet';
import {MemberItemMenuScreen} from '../../screens/Order/Items/MemberItemMenuScreen';
import {OrderMessagesScreen} from '../../screens/Order/Messages/OrderMessagesScreen';
import {OrderHistoryScreen} from '../../screens/Order/History/OrderHistoryScreen';
import {OrderScreen} from '../../screens/Order/OrderScreen';
import {PickupTimeSheet} from '../../screens/Order/PickupTimeSheet';
import {StartOrderScreen} from '../../screens/Order/Start/StartOrderScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const orderScreens: ScreenRegistry<OrderScreenParams> = {
    Order: {getComponent: () => OrderScreen, link: {path: '/orders/:orderId', tab: 'Today'}},
    StartOrder: {getComponent: () => StartOrderScreen},
    Arrival: {getComponent: () => ArrivalScreen, link: {path: '/orders/:orderId/arrival', tab: 'Today'}},
    OrderMessages: {getComponent: () => OrderMessagesScreen, link: {path: '/orders/:orderId/messages', tab: 'Today'}},
    OrderHistory: {getComponent: () => OrderHistoryScreen, link: {path: '/orders', tab: 'Today'}},
    AddOrderItem: {getComponent: () => AddItemSheet},
    EditOrderItem: {getComponent: () => EditItemSheet},
    MemberItemMenu: {getComponent: () => MemberItemMenuScreen},
    AddMemberItem: {getComponent: () => AddMemberItemSheet},
    OrderItemPrice: {getComponent: () => ItemPriceSheet},
    OrderDeadline: {getComponent: () => DeadlineSheet},
    OrderPickupTime: {getComponent: () => PickupTimeSheet},
    OrderHandover: {getComponent: () => HandoverSheet},
};
