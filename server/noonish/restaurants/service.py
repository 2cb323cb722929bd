from collections.abc import Sequence
from uuid import UUID, uuid4

from pydantic import HttpUrl, ValidationError
from sqlalchemy import func, or_, select

from noonish import limits
from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import GroupContext, MemberContext, build_not_found_error
from noonish.restaurants.models import MenuItem, Rating, Restaurant
from noonish.restaurants.queries import list_menu_items
from noonish.restaurants.schemas import MenuItemInput, RestaurantCreate, RestaurantUpdate


async def get_available_restaurant(context: GroupContext, restaurant_id: UUID) -> Restaurant:
    restaurant = await context.session.get(Restaurant, restaurant_id)
    if restaurant is None or restaurant.group_id != context.group.id:
        raise build_not_found_error()
    if restaurant.archived:
        raise ApiError(ErrorCode.RESTAURANT_ARCHIVED, f"restaurant {restaurant_id} is archived")
    return restaurant


async def count_restaurants(context: GroupContext) -> int:
    statement = select(func.count()).where(Restaurant.group_id == context.group.id, ~Restaurant.archived)
    return (await context.session.scalars(statement)).one()


async def create_restaurant(context: GroupContext, values: RestaurantCreate) -> Restaurant:
    """Create the restaurant with the id values.client_id, or update it if an earlier request created it."""
    session = context.session
    if restaurant := await session.get(Restaurant, values.client_id):
        changes = RestaurantUpdate.model_validate(values)
        stored_ids = {item.id for item in await list_menu_items(session, restaurant.id)}
        changes.removed_menu_item_ids = list(stored_ids - {item.id for item in values.menu_items})
        await update_restaurant(context, restaurant.id, changes)
        return restaurant
    await _require_capacity(context)
    fields = values.model_dump(exclude={"client_id", "menu_items"})
    restaurant = Restaurant(id=values.client_id, group_id=context.group.id, **fields)
    restaurant.website = _normalize_website(restaurant.website)
    session.add(restaurant)
    await session.flush()
    await _update_menu(context, restaurant, values.menu_items, removed_ids=[])
    return restaurant


async def update_restaurant(context: GroupContext, restaurant_id: UUID, changes: RestaurantUpdate) -> None:
    restaurant = await get_available_restaurant(context, restaurant_id)
    changes.apply_to(restaurant, exclude={"menu_items", "removed_menu_item_ids"})
    restaurant.website = _normalize_website(restaurant.website)
    if changes.menu_items or changes.removed_menu_item_ids:
        await _update_menu(context, restaurant, changes.menu_items, changes.removed_menu_item_ids)


async def archive_restaurant(context: GroupContext, restaurant_id: UUID) -> None:
    """Hide the restaurant from lists, schedules and new polls. Existing polls and orders keep it."""
    restaurant = await context.session.get_one(Restaurant, restaurant_id)
    restaurant.archived = True
    if context.group.fixed_restaurant_id == restaurant_id:
        context.group.fixed_restaurant_id = None
        context.group.fixed_weekdays = []


async def restore_restaurant(context: GroupContext, restaurant_id: UUID) -> None:
    restaurant = await context.session.get_one(Restaurant, restaurant_id)
    if restaurant.archived:
        await _require_capacity(context)
        restaurant.archived = False


async def rate_restaurant(context: MemberContext, restaurant_id: UUID, stars: int) -> None:
    await context.session.merge(Rating(restaurant_id=restaurant_id, user_id=context.actor_id, stars=stars))


async def copy_restaurant(target_context: GroupContext, source: Restaurant) -> Restaurant:
    """Copy source and its menu to the group of target_context, or return that group's copy or original of source."""
    session = target_context.session
    if source.group_id == target_context.group.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "targetGroupId is the restaurant's own group")
    existing_restaurant = await session.scalar(
        select(Restaurant)
        .filter_by(group_id=target_context.group.id, archived=False)
        .where(or_(Restaurant.shared_from_id == source.id, Restaurant.id == source.shared_from_id))
    )
    if existing_restaurant:
        return existing_restaurant
    values = RestaurantCreate.model_validate(source)
    values.favourite = False
    values.menu_items = [
        MenuItemInput.model_validate(item).model_copy(update={"id": uuid4()})
        for item in await list_menu_items(session, source.id)
    ]
    copy = await create_restaurant(target_context, values)
    copy.shared_from_id = source.id
    return copy


async def _require_capacity(context: GroupContext) -> None:
    require_within_limit(await count_restaurants(context) + 1, limits.MAX_RESTAURANTS, "restaurant")


async def _update_menu(
    context: GroupContext, restaurant: Restaurant, inputs: Sequence[MenuItemInput], removed_ids: Sequence[UUID]
) -> None:
    stored_items = await context.session.scalars(select(MenuItem).filter_by(restaurant_id=restaurant.id))
    items_by_id = {item.id: item for item in stored_items}
    for values in inputs:
        if values.id not in items_by_id:
            items_by_id[values.id] = MenuItem(id=values.id, restaurant_id=restaurant.id, sort_index=len(items_by_id))
        item = items_by_id[values.id]
        item.name = values.name
        item.price_cents = values.price_cents
        item.category = values.category
        item.dish_number = values.dish_number
        item.active = True
    for item_id in items_by_id.keys() & removed_ids:
        items_by_id[item_id].active = False
    require_within_limit(sum(item.active for item in items_by_id.values()), limits.MAX_MENU_ITEMS, "menu item")
    context.session.add_all(items_by_id.values())
    restaurant.menu_revision = context.group.revision


def _normalize_website(text: str | None) -> str | None:
    """Return an http or https URL. The scheme defaults to https."""
    if text is None:
        return None
    try:
        url = HttpUrl(text if "://" in text else f"https://{text}")
    except ValidationError as error:
        raise ApiError(ErrorCode.WEBSITE_INVALID, "website is not an http or https URL") from error
    if url.username or "." not in (url.host or ""):
        raise ApiError(ErrorCode.WEBSITE_INVALID, "website has a user name or no domain name")
    if len(str(url)) > limits.MAX_URL_LENGTH:
        raise ApiError(ErrorCode.WEBSITE_INVALID, f"website exceeds {limits.MAX_URL_LENGTH} characters when encoded")
    return str(url)
