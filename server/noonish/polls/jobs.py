from sqlalchemy import select

from noonish.dependencies import Services
from noonish.groups.access import GroupContext
from noonish.groups.jobs import process_due_groups
from noonish.groups.models import Group
from noonish.groups.schedule import get_next_occurrence, update_next_open_at
from noonish.polls.models import Poll, PollStatus
from noonish.polls.occurrences import open_occurrence
from noonish.polls.queries import find_latest_poll
from noonish.polls.service import close_poll_if_due


async def open_due_polls(services: Services) -> None:
    due_group_ids = select(Group.id).where(Group.next_open_at <= services.clock())
    await process_due_groups(services, due_group_ids, _open_due_occurrence)


async def close_due_polls(services: Services) -> None:
    due_group_ids = select(Poll.group_id).where(Poll.status == PollStatus.OPEN, Poll.deadline <= services.clock())
    await process_due_groups(services, due_group_ids, _close_due_poll)


async def _open_due_occurrence(context: GroupContext) -> None:
    occurrence = get_next_occurrence(context.group, context.now)
    if occurrence and occurrence.opens_at <= context.now:
        await open_occurrence(context, occurrence)
        context.group.last_opened_date = occurrence.date
    update_next_open_at(context.group, context.now)


async def _close_due_poll(context: GroupContext) -> None:
    if poll := await find_latest_poll(context):
        await close_poll_if_due(context, poll)
