from sqlalchemy import func, or_, select

from noonish.database import inline_enum_values
from noonish.groups.access import GroupContext
from noonish.groups.models import Membership, MembershipStatus
from noonish.groups.opt_outs import get_opted_out_user_ids
from noonish.orders.documents import list_order_documents
from noonish.orders.models import UNSETTLED_STATUSES, Order
from noonish.polls import schemas as poll_schemas
from noonish.polls.models import PollStatus
from noonish.polls.occurrences import find_next_occurrence
from noonish.polls.queries import find_latest_poll
from noonish.restaurants.service import count_restaurants
from noonish.today.schemas import Today, TodayMember
from noonish.users.models import User


async def build_today(context: GroupContext) -> Today:
    group = context.group
    members, pending_member_count = await _get_members(context)
    occurrence = await find_next_occurrence(context)
    is_current_order = or_(Order.date == context.local_date, Order.status.in_(inline_enum_values(UNSETTLED_STATUSES)))
    return Today(
        group_id=group.id,
        revision=group.revision,
        ledger_revision=group.ledger_revision,
        date=context.local_date,
        group_name=group.name,
        delivery_address=group.delivery_address,
        members=members,
        pending_member_count=pending_member_count,
        restaurant_count=await count_restaurants(context),
        order_count=group.order_count,
        opted_out_user_ids=await get_opted_out_user_ids(context),
        next_occurrence=poll_schemas.Occurrence.model_validate(occurrence) if occurrence else None,
        poll=await _find_current_poll(context),
        orders=await list_order_documents(context.session, Order.group_id == group.id, is_current_order),
    )


async def _get_members(context: GroupContext) -> tuple[list[TodayMember], int]:
    """Return the active members and the number of pending members."""
    result = await context.session.execute(
        select(User.id, User.display_name, Membership.role, Membership.status)
        .join(Membership)
        .where(Membership.group_id == context.group.id)
        .where(Membership.status.in_([MembershipStatus.ACTIVE, MembershipStatus.PENDING]))
        .order_by(func.lower(User.display_name), User.id)
    )
    rows = result.all()
    members = [
        TodayMember(id=user_id, display_name=display_name, role=role)
        for user_id, display_name, role, status in rows
        if status == MembershipStatus.ACTIVE
    ]
    return members, len(rows) - len(members)


async def _find_current_poll(context: GroupContext) -> poll_schemas.Poll | None:
    poll = await find_latest_poll(context)
    if poll and (poll.status == PollStatus.OPEN or poll.date == context.local_date):
        return poll_schemas.Poll.model_validate(poll)
    return None
