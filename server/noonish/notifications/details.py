"""The values from which a stored or an upcoming notification is written."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid5

from noonish.groups.models import Group, get_local_date
from noonish.notifications.kinds import EVENT_DEFINITIONS, NotificationEvent, NotificationKind
from noonish.notifications.models import Channel
from noonish.users.models import User


@dataclass(frozen=True, kw_only=True)
class NotificationDetails:
    event: NotificationEvent
    group: Group
    due_at: datetime
    # None for an upcoming notification.
    row_id: UUID | None = None
    actor_id: UUID | None = None
    actor_name: str | None = None
    # For an order, the poll that created it.
    poll_id: UUID | None = None
    option_id: UUID | None = None
    order_id: UUID | None = None
    deadline: datetime | None = None
    restaurant_id: UUID | None = None
    restaurant_name: str | None = None
    has_previous_items: bool = False
    message_text: str | None = None
    payment_request_id: UUID | None = None
    amount_cents: int | None = None

    @property
    def kind(self) -> NotificationKind:
        return EVENT_DEFINITIONS[self.event].kind

    @property
    def stable_id(self) -> UUID:
        """The id on devices. For a predictable event, it does not depend on whether the row exists yet."""
        if self.event == NotificationEvent.NO_ORDER or (self.event == NotificationEvent.ORDER_OPENED and self.poll_id):
            name = f"poll_result:{self.poll_id}"
        elif self.kind == NotificationKind.POLL_START and self.actor_id is None:
            name = f"occurrence:{get_local_date(self.due_at, self.group.timezone)}"
        elif self.kind == NotificationKind.DEADLINE_REMINDER and self.actor_id is None and self.deadline:
            name = f"deadline:{self.deadline.astimezone(UTC).isoformat()}"
        else:
            name = f"row:{self.row_id}"
        return uuid5(self.group.id, name)

    def is_enabled(self, user: User, channel: Channel) -> bool:
        enabled_kinds = user.email_kinds if channel == Channel.EMAIL else user.push_kinds
        return self.kind in enabled_kinds and not is_quiet_day(user, self.group, self.due_at)


def is_quiet_day(user: User, group: Group, instant: datetime) -> bool:
    return get_local_date(instant, group.timezone).isoweekday() in user.quiet_weekdays
