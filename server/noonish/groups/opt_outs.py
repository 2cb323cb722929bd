"""Opt-outs for the group's current date. An opt-out of a single order is stored on that order."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from noonish.groups.access import GroupContext, MemberContext
from noonish.groups.memberships import select_active_user_ids
from noonish.groups.models import DayOptOut


def _select_opted_out_user_ids(context: GroupContext) -> Select[UUID]:
    return select(DayOptOut.user_id).filter_by(group_id=context.group.id, date=context.local_date)


async def get_opted_out_user_ids(context: GroupContext) -> list[UUID]:
    return sorted(await context.session.scalars(_select_opted_out_user_ids(context)))


async def get_participating_user_ids(context: GroupContext) -> set[UUID]:
    """Return the active members without an opt-out for the current date."""
    statement = select_active_user_ids(context.group.id).except_(_select_opted_out_user_ids(context))
    return set(await context.session.scalars(statement))


async def add_day_opt_out(context: MemberContext) -> None:
    await context.session.execute(
        insert(DayOptOut)
        .values(group_id=context.group.id, date=context.local_date, user_id=context.actor_id)
        .on_conflict_do_nothing()
    )


async def remove_day_opt_out(context: GroupContext, user_id: UUID) -> None:
    await context.session.execute(
        delete(DayOptOut).filter_by(group_id=context.group.id, date=context.local_date, user_id=user_id),
        execution_options={"synchronize_session": False},
    )
