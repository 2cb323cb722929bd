import type {Order, OrderStatus} from '../definitions/api';
import {isUnplaced, isUnsettled} from './order';

/** In the order of the overflow menu. */
const ORDER_COMMANDS = [
    'extend',
    'reopen',
    'markDelivered',
    'checkArrival',
    'addMemberItem',
    'editFees',
    'copyText',
    'callRestaurant',
    'offerHandover',
    'viewRestaurant',
    'cancel',
] as const;

export type OrderCommand = (typeof ORDER_COMMANDS)[number];

interface Viewer {
    isOrderer: boolean;
    isAdmin: boolean;
    isActiveMember: boolean;
}

/** What `viewer` can do with `order` besides its next step. The server enforces the same rules. */
export function listOrderCommands(order: Order, status: OrderStatus, viewer: Viewer): OrderCommand[] {
    const {isOrderer, isAdmin, isActiveMember} = viewer;
    const canEdit = isOrderer && isUnsettled(status);
    const isAllowed: Record<OrderCommand, boolean> = {
        extend: isOrderer && status === 'collecting',
        reopen: isOrderer && status === 'locked',
        markDelivered: isOrderer && status === 'locked' && order.items.length > 0,
        checkArrival: status === 'delivered',
        addMemberItem: canEdit && isActiveMember,
        editFees: canEdit,
        copyText: canEdit && order.items.length > 0,
        callRestaurant: order.restaurant.phone !== null,
        offerHandover:
            (isOrderer || isAdmin) &&
            isActiveMember &&
            isUnsettled(status) &&
            order.ordererId !== null &&
            !order.handover,
        viewRestaurant: isActiveMember,
        cancel: canEdit || (isAdmin && isUnplaced(status)),
    };
    return ORDER_COMMANDS.filter(command => isAllowed[command]);
}
