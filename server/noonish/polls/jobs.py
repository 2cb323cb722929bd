from sqlalchemy import select

from noonish.dependencies import Services
from noonish.groups.access import GroupContext
from noonish.groups.jobs import process_due_groups
from noonish.groups.models import Group
from noonish.groups.schedule import update_next_open_at
from noonish.polls.models import Poll, PollStatus
from noonish.polls.occurrences import find_next_occurrence, open_occurrence
from noonish.polls.service import close_due_poll


async def open_due_polls(services: Services) -> None:
    due_group_ids = select(Group.id).where(Group.next_open_at <= services.clock())
    await process_due_groups(services, due_group_ids, _open_due_occurrence)


async def close_due_polls(services: Services) -> None:
    due_group_ids = select(Poll.group_id).where(Poll.status == PollStatus.OPEN, Poll.deadline <= services.clock())
    await process_due_groups(services, due_group_ids, close_due_poll)


async def _open_due_occurrence(context: GroupContext) -> None:
    occurrence = await find_next_occurrence(context)
    if occurrence and occurrence.opens_at <= context.now:
        await open_occurrence(context, occurrence)
    else:
        # Another process opened the occurrence, or its deadline passed while no process was running.
        update_next_open_at(context.group, context.now)
