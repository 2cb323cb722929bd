"""What an occurrence of the schedule opens: a pre-filled poll, or the order of the fixed restaurant."""

from dataclasses import replace

from noonish.groups.access import GroupContext
from noonish.groups.schedule import Occurrence, get_next_occurrence
from noonish.orders.service import create_order, notify_order_opened
from noonish.polls import schemas
from noonish.polls.models import PollStatus
from noonish.polls.queries import find_latest_poll, list_prefilled_restaurants
from noonish.polls.service import close_poll_if_due, open_poll
from noonish.restaurants.models import Restaurant
from noonish.restaurants.schemas import RestaurantSummary


async def open_occurrence(context: GroupContext, occurrence: Occurrence) -> None:
    if latest_poll := await find_latest_poll(context):
        await close_poll_if_due(context, latest_poll)
        if latest_poll.date == occurrence.date or latest_poll.status == PollStatus.OPEN:
            return  # An admin's poll has already started this lunch.
    if restaurant := await _find_fixed_restaurant(context, occurrence):
        order = await create_order(context, restaurant_id=restaurant.id, orderer_id=None, deadline=occurrence.deadline)
        await notify_order_opened(context, order)
    else:
        await open_poll(context, occurrence.deadline)


async def preview_next_occurrence(context: GroupContext) -> schemas.SchedulePreview:
    occurrence = get_next_occurrence(context.group, context.now)
    if occurrence is None:
        return schemas.SchedulePreview(next_occurrence=None, restaurants=[])
    if fixed_restaurant := await _find_fixed_restaurant(context, occurrence):
        restaurants = [fixed_restaurant]
    else:
        occurrence = replace(occurrence, fixed_restaurant_id=None)
        restaurants = list(await list_prefilled_restaurants(context, occurrence.date))
    return schemas.SchedulePreview(
        next_occurrence=schemas.Occurrence.model_validate(occurrence),
        restaurants=[RestaurantSummary.model_validate(restaurant) for restaurant in restaurants],
    )


async def _find_fixed_restaurant(context: GroupContext, occurrence: Occurrence) -> Restaurant | None:
    """Return None also if the restaurant is closed on that weekday, so that the group gets a poll instead."""
    if occurrence.fixed_restaurant_id is None:
        return None
    restaurant = await context.session.get_one(Restaurant, occurrence.fixed_restaurant_id)
    return None if occurrence.date.isoweekday() in restaurant.closed_weekdays else restaurant
