from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.groups.access import MemberContext
from noonish.restaurants import schemas
from noonish.restaurants.models import MenuItem, Rating, Restaurant


def select_restaurant_group_id(restaurant_id: UUID) -> ScalarSelect[UUID]:
    return select(Restaurant.group_id).where(Restaurant.id == restaurant_id).scalar_subquery()


def select_average_rating() -> ScalarSelect[Any]:
    """Build a subquery for the enclosing query's Restaurant."""
    return select(func.avg(Rating.stars)).where(Rating.restaurant_id == Restaurant.id).scalar_subquery()


def _select_list_items() -> Select[*tuple[Any, ...]]:
    return select(
        *Restaurant.__table__.columns,
        select(func.count()).where(MenuItem.restaurant_id == Restaurant.id, MenuItem.active).label("menu_item_count"),
        select_average_rating().label("average_rating"),
        select(func.count()).where(Rating.restaurant_id == Restaurant.id).label("rating_count"),
    )


async def list_restaurants(context: MemberContext) -> list[schemas.RestaurantListItem]:
    rows = await context.session.execute(
        _select_list_items()
        .where(Restaurant.group_id == context.group.id, ~Restaurant.archived)
        .order_by(func.lower(Restaurant.name), Restaurant.id)
    )
    return [schemas.RestaurantListItem.model_validate(row) for row in rows]


async def list_menu_items(session: AsyncSession, restaurant_id: UUID) -> Sequence[MenuItem]:
    statement = select(MenuItem).filter_by(restaurant_id=restaurant_id, active=True).order_by(MenuItem.sort_index)
    return (await session.scalars(statement)).all()


async def get_restaurant_details(context: MemberContext, restaurant_id: UUID) -> schemas.Restaurant:
    session = context.session
    row = (await session.execute(_select_list_items().where(Restaurant.id == restaurant_id))).one()
    own_rating = await session.get(Rating, (restaurant_id, context.actor_id))
    return schemas.Restaurant(
        **dict(schemas.RestaurantListItem.model_validate(row)),
        menu_items=[schemas.MenuItem.model_validate(item) for item in await list_menu_items(session, restaurant_id)],
        own_rating=own_rating.stars if own_rating else None,
    )
