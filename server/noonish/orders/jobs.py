from sqlalchemy import select

from noonish.dependencies import Services
from noonish.groups.access import GroupContext
from noonish.groups.jobs import process_due_groups
from noonish.orders.access import list_orders_by_status
from noonish.orders.handovers import expire_handover_if_due
from noonish.orders.models import UNSETTLED_STATUSES, Order, OrderHandover, OrderStatus
from noonish.orders.transitions import cancel_order, lock_order_if_due


async def lock_due_orders(services: Services) -> None:
    due_group_ids = select(Order.group_id).where(
        Order.status == OrderStatus.COLLECTING, Order.deadline <= services.clock()
    )
    await process_due_groups(services, due_group_ids, _lock_group_orders)


async def cancel_unclaimed_orders(services: Services) -> None:
    """Cancel the locked orders that have no orderer at the end of their date."""
    due_group_ids = select(Order.group_id).where(
        Order.orderer_id.is_(None), Order.status == OrderStatus.LOCKED, Order.date_ends_at <= services.clock()
    )
    await process_due_groups(services, due_group_ids, _cancel_unclaimed_group_orders)


async def expire_handovers(services: Services) -> None:
    due_group_ids = select(Order.group_id).join(OrderHandover).where(OrderHandover.expires_at <= services.clock())
    await process_due_groups(services, due_group_ids, _expire_group_handovers)


async def _lock_group_orders(context: GroupContext) -> None:
    for order in await list_orders_by_status(context, [OrderStatus.COLLECTING]):
        lock_order_if_due(context, order)


async def _cancel_unclaimed_group_orders(context: GroupContext) -> None:
    for order in await list_orders_by_status(context, [OrderStatus.LOCKED]):
        if order.orderer_id is None and order.date_ends_at <= context.now:
            cancel_order(context, order)


async def _expire_group_handovers(context: GroupContext) -> None:
    for order in await list_orders_by_status(context, UNSETTLED_STATUSES):
        expire_handover_if_due(context, order)
