"""Queries on past orders."""

from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, func, literal, or_, select
from sqlalchemy.orm import joinedload

from noonish.groups.access import MemberContext
from noonish.orders import schemas
from noonish.orders.models import PLACED_STATUSES, Order, OrderItem
from noonish.pagination import PAGE_QUERY_LIMIT, split_page
from noonish.restaurants.models import MenuItem
from noonish.restaurants.schemas import RestaurantSummary
from noonish.settlement.queries import build_own_total_column
from noonish.users.models import User
from noonish.users.schemas import UserSummary


def build_order_member_condition(user_id: UUID) -> ColumnElement[bool]:
    """Build the SQL form of `user_id in order.member_ids`."""
    return or_(Order.orderer_id == user_id, Order.paid_by_id == user_id, Order.items.any(user_id=user_id))


async def get_history_page(context: MemberContext, cursor: int | None) -> schemas.OrderHistoryPage:
    """List the group's orders, newest first. A former member gets the placed orders that they are part of."""
    member_count = select(func.count(OrderItem.user_id.distinct())).where(OrderItem.order_id == Order.id)
    statement = (
        select(Order, User.display_name, member_count.scalar_subquery(), build_own_total_column(context.actor_id))
        .outerjoin(User, User.id == Order.orderer_id)
        .where(Order.group_id == context.group.id)
        .order_by(Order.sequence_number.desc())
        .limit(PAGE_QUERY_LIMIT)
        .options(joinedload(Order.restaurant, innerjoin=True))
    )
    if cursor is not None:
        statement = statement.where(Order.sequence_number < literal(cursor, BigInteger))
    if not context.membership.is_active:
        statement = statement.where(Order.status.in_(PLACED_STATUSES), build_order_member_condition(context.actor_id))
    rows, next_cursor = split_page(
        (await context.session.execute(statement)).all(), lambda row: row.Order.sequence_number
    )
    orders = [
        schemas.OrderHistoryItem(
            id=order.id,
            date=order.date,
            status=order.status,
            restaurant=RestaurantSummary.model_validate(order.restaurant),
            orderer=UserSummary(id=order.orderer_id, display_name=orderer_name) if order.orderer_id else None,
            member_count=member_count,
            own_total_cents=own_total_cents,
        )
        for order, orderer_name, member_count, own_total_cents in rows
    ]
    return schemas.OrderHistoryPage(orders=orders, next_cursor=next_cursor)


async def list_previous_items(context: MemberContext, restaurant_id: UUID) -> list[schemas.PreviousItem]:
    """Return the caller's items of their last placed order from the restaurant, as the menu has them now."""
    last_order_id = (
        select(OrderItem.order_id)
        .filter_by(user_id=context.actor_id, restaurant_id=restaurant_id)
        .join(Order)
        .where(Order.status.in_(PLACED_STATUSES))
        .order_by(OrderItem.sequence_number.desc())
        .limit(1)
        .correlate(None)
    )
    rows = await context.session.execute(
        select(
            OrderItem.menu_item_id,
            func.coalesce(MenuItem.name, OrderItem.name).label("name"),
            MenuItem.dish_number,
            func.coalesce(MenuItem.price_cents, OrderItem.unit_price_cents).label("unit_price_cents"),
            OrderItem.quantity,
            OrderItem.note,
        )
        .outerjoin_from(OrderItem, MenuItem)
        .where(OrderItem.order_id == last_order_id.scalar_subquery(), OrderItem.user_id == context.actor_id)
        .where(or_(OrderItem.menu_item_id.is_(None), MenuItem.active))
        .order_by(OrderItem.sequence_number)
    )
    return [schemas.PreviousItem.model_validate(row) for row in rows]
