"""What an occurrence of the schedule opens: a pre-filled poll, or the order of the fixed restaurant."""

from dataclasses import replace

from noonish.groups.access import GroupContext
from noonish.groups.schedule import Occurrence, get_next_occurrence, mark_occurrence_opened
from noonish.orders.service import create_order, notify_order_opened
from noonish.polls import schemas
from noonish.polls.queries import find_open_poll, list_prefilled_restaurants
from noonish.polls.service import close_due_poll, open_poll
from noonish.restaurants.models import Restaurant
from noonish.restaurants.schemas import RestaurantSummary


async def find_fixed_restaurant(context: GroupContext, occurrence: Occurrence) -> Restaurant | None:
    """Return None also if the restaurant is closed on that weekday, so that the group gets a poll instead."""
    if occurrence.fixed_restaurant_id is None:
        return None
    restaurant = await context.session.get_one(Restaurant, occurrence.fixed_restaurant_id)
    return None if occurrence.date.isoweekday() in restaurant.closed_weekdays else restaurant


async def find_next_occurrence(context: GroupContext) -> Occurrence | None:
    """Return the schedule's next occurrence, with fixed_restaurant_id set only if it will open an order."""
    occurrence = get_next_occurrence(context.group, context.now)
    if occurrence and await find_fixed_restaurant(context, occurrence) is None:
        return replace(occurrence, fixed_restaurant_id=None)
    return occurrence


async def open_occurrence(context: GroupContext, occurrence: Occurrence) -> None:
    mark_occurrence_opened(context.group, occurrence, context.now)
    if restaurant_id := occurrence.fixed_restaurant_id:
        order = await create_order(context, restaurant_id=restaurant_id, orderer_id=None, deadline=occurrence.deadline)
        await notify_order_opened(context, order)
        return
    await close_due_poll(context)
    if await find_open_poll(context) is None:
        await open_poll(context, occurrence.deadline)


async def preview_next_occurrence(context: GroupContext) -> schemas.SchedulePreview:
    occurrence = await find_next_occurrence(context)
    if occurrence is None:
        return schemas.SchedulePreview(next_occurrence=None, restaurants=[])
    if fixed_restaurant := await find_fixed_restaurant(context, occurrence):
        restaurants = [fixed_restaurant]
    else:
        restaurants = list(await list_prefilled_restaurants(context, occurrence.date))
    return schemas.SchedulePreview(
        next_occurrence=schemas.Occurrence.model_validate(occurrence),
        restaurants=[RestaurantSummary.model_validate(restaurant) for restaurant in restaurants],
    )
