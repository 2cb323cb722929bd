import random
from collections.abc import Awaitable, Callable
from uuid import UUID

import structlog
from sqlalchemy import Select

from noonish.dependencies import Services
from noonish.groups.access import GroupContext, lock_group

logger = structlog.get_logger()


async def process_due_groups(
    services: Services, due_group_ids: Select[UUID], process_group: Callable[[GroupContext], Awaitable[None]]
) -> None:
    """Call process_group for each selected group, under its lock and in its own transaction.

    Another process may have done the work since the selection, so process_group checks again what is due.
    """
    async with services.database.autocommit_engine.connect() as connection:
        group_ids = list(await connection.scalars(due_group_ids.distinct()))
    # In the same order, processes would wait for each other's locks instead of sharing the work.
    random.shuffle(group_ids)
    for group_id in group_ids:
        try:
            async with services.database.session_factory.begin() as session:
                group = await lock_group(session, group_id)
                await process_group(GroupContext(session, group, services.clock(), actor_id=None))
        except Exception:
            logger.exception("group_job_failed", job=process_group.__name__, group_id=str(group_id))
