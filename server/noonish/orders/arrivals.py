"""The arrival check. A member checks their own items, and the orderer any item."""

from noonish.errors import ApiError, ErrorCode
from noonish.orders.access import OrderContext, require_status
from noonish.orders.models import Order, OrderItem, OrderStatus
from noonish.orders.schemas import ItemArrival


def set_arrivals(context: OrderContext, arrivals: list[ItemArrival]) -> None:
    require_status(context.order, [OrderStatus.DELIVERED])
    for arrival in arrivals:
        item = context.get_item(arrival.item_id)
        if item.user_id != context.actor_id:
            context.require_orderer()
        if arrival.arrived_quantity is not None and arrival.arrived_quantity > item.quantity:
            detail = f"arrivedQuantity {arrival.arrived_quantity} exceeds the item's quantity {item.quantity}"
            raise ApiError(ErrorCode.INVALID_REQUEST, detail)
        _set_arrived_quantity(context.order, item, arrival.arrived_quantity)


def confirm_unchecked_items(context: OrderContext) -> None:
    """Mark each unchecked item that the caller may check as fully arrived."""
    require_status(context.order, [OrderStatus.DELIVERED])
    for item in context.order.items:
        if item.arrived_quantity is None and (context.is_orderer or item.user_id == context.actor_id):
            _set_arrived_quantity(context.order, item, item.quantity)


def _set_arrived_quantity(order: Order, item: OrderItem, arrived_quantity: int | None) -> None:
    if item.arrived_quantity != arrived_quantity:
        item.arrived_quantity = arrived_quantity
        order.items_version += 1
