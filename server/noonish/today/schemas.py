import datetime as dt
from uuid import UUID

from pydantic import Field

from noonish.groups.models import Role
from noonish.orders.schemas import Order
from noonish.polls.schemas import Occurrence, Poll
from noonish.schemas import ApiModel
from noonish.users.schemas import UserSummary


class TodayMember(UserSummary):
    role: Role


class Today(ApiModel):
    """The live state of a group. It is identical for all active members."""

    group_id: UUID
    revision: int
    ledger_revision: int = Field(description="Changes when a balance or a payment request of the group changes")
    date: dt.date
    group_name: str
    delivery_address: str | None
    members: list[TodayMember]
    pending_member_count: int
    restaurant_count: int
    order_count: int = Field(description="The number of orders that the group has ever started")
    opted_out_user_ids: list[UUID]
    next_occurrence: Occurrence | None
    poll: Poll | None = Field(description="The open poll, or the last poll of date")
    orders: list[Order] = Field(description="The orders of date, and the unsettled orders of earlier dates")
