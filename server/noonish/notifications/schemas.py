from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from noonish.notifications.kinds import NotificationCategory, NotificationKind
from noonish.schemas import ApiModel

DeviceTokenText = Annotated[str, StringConstraints(to_lower=True, pattern=r"^[0-9a-fA-F]{64,200}$")]


class NotificationContent(ApiModel):
    """A notification in the recipient's language."""

    id: UUID = Field(description="The same while it is upcoming, once it is due, and in a push message")
    kind: NotificationKind
    category: NotificationCategory | None
    title: str
    body: str
    due_at: datetime
    data: dict[str, str] = Field(description="link, groupId, and the arguments of the category's actions")


class LunchStatus(ApiModel):
    """The state of the poll or order that the caller takes part in, for the lock screen."""

    title: str
    body: str
    link: str
    deadline: datetime | None = Field(description="Set while the poll or order is open")
    expires_at: datetime


class NotificationFeed(ApiModel):
    notifications: list[NotificationContent] = Field(description="The due ones that still apply, and the upcoming ones")
    status: LunchStatus | None
    has_push_relay: bool = Field(description="The server pushes due notifications to registered device tokens")


class ReminderInput(ApiModel):
    user_id: UUID
    kind: Literal["deadline_reminder", "order_update", "payment_waiting"] = Field(
        description="Asks for items, for an arrival check, or for a requested payment"
    )
    order_id: UUID | None = Field(None, description="Required unless kind is payment_waiting")
