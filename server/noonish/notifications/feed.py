"""Everything that a device shows for one user, across all their groups."""

from datetime import datetime

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.dependencies import Services
from noonish.groups.access import MemberContext
from noonish.groups.models import Group, Membership, MembershipStatus
from noonish.notifications.content import build_content
from noonish.notifications.details import NotificationDetails, is_quiet_day
from noonish.notifications.kinds import NotificationKind
from noonish.notifications.lunch import load_lunch
from noonish.notifications.models import Channel, Notification
from noonish.notifications.queries import list_applicable_notifications
from noonish.notifications.schemas import LunchStatus, NotificationFeed
from noonish.notifications.status import find_status
from noonish.notifications.upcoming import list_upcoming_notifications
from noonish.users.models import User

MAX_STORED_COUNT = 40
# Android schedules at most 50 notifications, and the app needs a few for its own warnings.
MAX_UPCOMING_COUNT = 40


async def build_feed(services: Services, session: AsyncSession, user: User) -> NotificationFeed:
    now = services.clock()
    upcoming: list[NotificationDetails] = []
    statuses: list[LunchStatus] = []
    for context in await _list_member_contexts(session, user, now):
        lunch = await load_lunch(context)
        upcoming += await list_upcoming_notifications(context, lunch)
        if _is_status_enabled(user, context) and (status := find_status(context, lunch, user.locale)):
            statuses.append(status)
    # Read last: an upcoming notification that a job stores in the meantime is in both lists rather than in neither.
    stored = await _list_stored_notifications(session, user, now)
    notifications = _filter_and_sort(upcoming, user)[:MAX_UPCOMING_COUNT] + _filter_and_sort(stored, user)
    contents = {details.stable_id: build_content(details, user.locale) for details in notifications}
    return NotificationFeed(
        notifications=sorted(contents.values(), key=lambda content: content.due_at),
        status=min(statuses, key=lambda status: status.expires_at, default=None),
        has_push_relay=services.push_sender is not None,
    )


async def _list_member_contexts(session: AsyncSession, user: User, now: datetime) -> list[MemberContext]:
    statement = select(Group, Membership).join(Membership).order_by(Group.id)
    rows = await session.execute(
        statement.where(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE)
    )
    return [MemberContext(session, group, now, user.id, membership) for group, membership in rows]


async def _list_stored_notifications(session: AsyncSession, user: User, now: datetime) -> list[NotificationDetails]:
    """Leave out the job's deadline reminders: the upcoming list has them until the deadline, in their current form."""
    is_job_reminder = and_(Notification.kind == NotificationKind.DEADLINE_REMINDER, Notification.actor_id.is_(None))
    condition = and_(Notification.user_id == user.id, ~is_job_reminder)
    notifications = await list_applicable_notifications(session, condition, now, MAX_STORED_COUNT)
    return [notification.details for notification in notifications]


def _filter_and_sort(notifications: list[NotificationDetails], user: User) -> list[NotificationDetails]:
    enabled = [details for details in notifications if details.is_enabled(user, Channel.PUSH)]
    return sorted(enabled, key=lambda details: details.due_at)


def _is_status_enabled(user: User, context: MemberContext) -> bool:
    return NotificationKind.ORDER_UPDATE in user.push_kinds and not is_quiet_day(user, context.group, context.now)
