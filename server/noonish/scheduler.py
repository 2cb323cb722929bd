"""Periodic jobs. Each is idempotent, so any number of processes can run them and a restart catches up."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from noonish.cleanup import delete_expired_rows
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


def create_scheduler(services: Services) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job, interval_seconds in JOB_INTERVAL_SECONDS.items():
        scheduler.add_job(job, "interval", seconds=interval_seconds, args=[services])
    return scheduler
