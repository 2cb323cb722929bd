import datetime as dt
from uuid import UUID

from pydantic import Field

from noonish.groups.models import VoteMode
from noonish.polls.models import PollStatus
from noonish.restaurants.schemas import RestaurantSummary
from noonish.schemas import ApiModel, Instant


class PollDeadlineInput(ApiModel):
    deadline: Instant


class PollOptionInput(ApiModel):
    restaurant_id: UUID


class PollOption(ApiModel):
    id: UUID
    restaurant: RestaurantSummary
    voter_ids: list[UUID]
    volunteer_id: UUID | None


class Poll(ApiModel):
    id: UUID
    date: dt.date
    deadline: dt.datetime
    status: PollStatus
    vote_mode: VoteMode
    options: list[PollOption]


class Occurrence(ApiModel):
    """A scheduled lunch: a poll, or an order if fixedRestaurantId is set."""

    date: dt.date
    opens_at: dt.datetime
    deadline: dt.datetime
    fixed_restaurant_id: UUID | None


class SchedulePreview(ApiModel):
    next_occurrence: Occurrence | None
    restaurants: list[RestaurantSummary] = Field(description="The poll's options, or the fixed restaurant")
