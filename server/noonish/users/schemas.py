from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import StrictBool

from noonish import limits
from noonish.localization import Locale
from noonish.notifications.kinds import NotificationKind
from noonish.schemas import (
    ApiModel,
    BlankAsNone,
    IsoWeekdays,
    Name,
    OptionalName,
    OptionalNote,
    PatchModel,
    SingleLine,
    SortedUnique,
    constrain_text,
)
from noonish.users.models import Theme, WalletProvider
from noonish.users.pay_links import PayLinkProvider

AccountHolder = Annotated[str, constrain_text(limits.MAX_ACCOUNT_HOLDER_LENGTH), SingleLine]
NotificationKinds = Annotated[list[NotificationKind], SortedUnique]


class UserSummary(ApiModel):
    """What other members see of a user. displayName is null for a deleted account."""

    id: UUID
    display_name: str | None


class PaymentDetails(ApiModel):
    iban: str | None
    account_holder: str | None
    pay_link_provider: PayLinkProvider | None
    pay_link_handle: str | None
    pay_link_url: str | None
    wallet_provider: WalletProvider | None
    wallet_alias: str | None


class User(PaymentDetails):
    """The caller's own account."""

    id: UUID
    email: str
    display_name: str
    display_name_confirmed: bool
    locale: Locale
    theme: Theme | None
    biometric_enabled: bool
    analytics_enabled: bool
    crash_reports_enabled: bool
    blocked_user_ids: list[UUID]
    quiet_weekdays: list[int]
    push_kinds: list[NotificationKind]
    email_kinds: list[NotificationKind]
    company_domain: str | None


class UserUpdate(PatchModel):
    clearable_fields: ClassVar[set[str]] = {"theme", *PaymentDetails.model_fields}

    display_name: Name | None = None
    locale: Locale | None = None
    theme: Theme | None = None
    biometric_enabled: StrictBool | None = None
    analytics_enabled: StrictBool | None = None
    crash_reports_enabled: StrictBool | None = None
    quiet_weekdays: IsoWeekdays | None = None
    push_kinds: NotificationKinds | None = None
    email_kinds: NotificationKinds | None = None
    iban: OptionalName = None
    account_holder: Annotated[AccountHolder | None, BlankAsNone] = None
    pay_link_provider: PayLinkProvider | None = None
    pay_link_handle: OptionalNote = None
    wallet_provider: WalletProvider | None = None
    wallet_alias: OptionalName = None
