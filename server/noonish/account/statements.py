"""Statements that name the group, restaurant or counterpart of a user's records, across all groups."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select

from noonish.groups.models import Group
from noonish.ledger.models import PairBalance
from noonish.orders.models import Order
from noonish.restaurants.models import Restaurant
from noonish.users.models import User

Statement = Select[*tuple[Any, ...]]

GROUP_NAME = Group.name.label("group_name")
RESTAURANT_NAME = Restaurant.name.label("restaurant_name")


def select_orders(*columns: SQLColumnExpression[Any]) -> Statement:
    """Select the fields of OrderReference and columns, oldest order first."""
    return (
        select(Order.id.label("order_id"), Order.date, GROUP_NAME, RESTAURANT_NAME, Order.status.label("order_status"))
        .add_columns(*columns)
        .join_from(Order, Group)
        .join(Order.restaurant)
        .order_by(Order.date, Order.group_id, Order.sequence_number)
    )


def select_balances(user_id: UUID) -> Statement:
    """Select the balances of user_id, with User joined as the counterpart."""
    return (
        select(GROUP_NAME, PairBalance.amount_cents)
        .join_from(PairBalance, Group)
        .join(User, User.id == PairBalance.counterpart_id)
        .where(PairBalance.user_id == user_id)
        .order_by(Group.name, PairBalance.amount_cents, User.id)
    )
