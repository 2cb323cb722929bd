"""Periodic jobs. Each is idempotent, so any number of processes can run them and a restart catches up."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from noonish.cleanup import delete_expired_rows
from noonish.database import DatabaseUnavailableError
from noonish.dependencies import Services
from noonish.notifications.jobs import enqueue_due_reminders, send_due_emails, send_due_pushes
from noonish.orders.jobs import cancel_unclaimed_orders, expire_handovers, lock_due_orders
from noonish.polls.jobs import close_due_polls, open_due_polls

JOB_INTERVAL_SECONDS = {
    close_due_polls: 2,
    open_due_polls: 2,
    lock_due_orders: 2,
    send_due_pushes: 2,
    send_due_emails: 2,
    enqueue_due_reminders: 5,
    expire_handovers: 5,
    cancel_unclaimed_orders: 30,
    delete_expired_rows: 600,
}
# Longer than the timeouts of the mailer and the relay.
JOB_SHUTDOWN_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


@asynccontextmanager
async def run_scheduler(services: Services) -> AsyncIterator[None]:
    """Run the jobs during the block, and then wait for the running ones, which APScheduler would cancel."""
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_tracked_job(job: Callable[[Services], Awaitable[None]]) -> None:
        task = asyncio.create_task(_run_job(job, services))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job, interval_seconds in JOB_INTERVAL_SECONDS.items():
        scheduler.add_job(run_tracked_job, "interval", seconds=interval_seconds, args=[job], name=job.__name__)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=JOB_SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()


async def _run_job(job: Callable[[Services], Awaitable[None]], services: Services) -> None:
    try:
        await job(services)
    except (DatabaseUnavailableError, PoolTimeoutError):
        logger.warning("database_unavailable", job=job.__name__)
