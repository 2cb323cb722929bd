from contextlib import contextmanager

from sqlalchemy import Engine, event, select

from noonish.notifications.models import Notification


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
