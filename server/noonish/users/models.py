from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base, build_enum_type
from noonish.localization import Locale
from noonish.notifications.kinds import NotificationKind
from noonish.users.pay_links import PayLinkProvider, build_pay_link_url
from noonish.users.public_domains import is_public_domain


class Theme(StrEnum):
    LIGHT = auto()
    DARK = auto()
    RETRO = auto()


class WalletProvider(StrEnum):
    WERO = auto()
    BIZUM = auto()
    SATISPAY = auto()
    BANCOMAT_PAY = auto()


class User(Base):
    """An account. A deleted account keeps its row, without email and display_name, for other members' ledgers."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Always verified: it is written only after the code sent to it was entered.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    display_name_confirmed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    # None follows the system's light or dark mode.
    theme: Mapped[Theme | None]
    biometric_enabled: Mapped[bool] = mapped_column(default=False)
    analytics_enabled: Mapped[bool] = mapped_column(default=False)
    crash_reports_enabled: Mapped[bool] = mapped_column(default=False)
    blocked_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    quiet_weekdays: Mapped[list[int]] = mapped_column(default=list)
    push_kinds: Mapped[list[NotificationKind]] = mapped_column(
        ARRAY(build_enum_type(NotificationKind)), default=lambda: list(NotificationKind)
    )
    email_kinds: Mapped[list[NotificationKind]] = mapped_column(
        ARRAY(build_enum_type(NotificationKind)),
        default=lambda: [NotificationKind.PAYMENT_WAITING, NotificationKind.MEMBERSHIP],
    )

    iban: Mapped[str | None]
    account_holder: Mapped[str | None]
    pay_link_provider: Mapped[PayLinkProvider | None]
    pay_link_handle: Mapped[str | None]
    wallet_provider: Mapped[WalletProvider | None]
    wallet_alias: Mapped[str | None]

    @property
    def is_deleted(self) -> bool:
        return self.email is None

    @property
    def company_domain(self) -> str | None:
        """The domain of email, or None for a public mail provider."""
        if self.email is None:
            return None
        domain = self.email.rpartition("@")[2]
        return None if is_public_domain(domain) else domain

    @property
    def pay_link_url(self) -> str | None:
        if self.pay_link_provider and self.pay_link_handle:
            return build_pay_link_url(self.pay_link_provider, self.pay_link_handle)
        return None
