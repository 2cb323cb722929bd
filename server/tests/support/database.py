import asyncio
from contextlib import contextmanager

from sqlalchemy import Engine, event, select, text

from noonish.dependencies import get_session
from noonish.notifications.models import Notification

BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)
BLOCK_TIMEOUT_SECONDS = 30


async def get_notified_user_ids(services, notification_event):
    """Return the sorted recipient ids of the stored notifications of notification_event."""
    async with services.database.session_factory() as session:
        user_ids = await session.scalars(select(Notification.user_id).filter_by(event=notification_event))
        return sorted(map(str, user_ids))


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed in the block."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


async def wait_until_blocked(services, connection_count):
    """Wait until connection_count connections are waiting for a lock."""
    async with asyncio.timeout(BLOCK_TIMEOUT_SECONDS), services.database.autocommit_engine.connect() as connection:
        while await connection.scalar(BLOCKED_COUNT_QUERY) < connection_count:
            pass


def disable_commits(app):
    """Roll back each further request, so that all of them start from the same data."""

    async def get_uncommitted_session():
        async with app.state.services.database.session_factory() as session:
            yield session

    app.dependency_overrides[get_session] = get_uncommitted_session
