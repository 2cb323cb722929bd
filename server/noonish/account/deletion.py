"""Account deletion. A new table with a user column needs a statement in _erase_records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.account.blockers import get_deletion_blockers
from noonish.auth.models import AuthSession, VerificationCode
from noonish.auth.service import get_email_change_purpose
from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext, lock_user_groups
from noonish.groups.memberships import find_membership, get_admin_ids
from noonish.groups.models import DayOptOut, Membership, MembershipStatus, Role
from noonish.ledger.entries import mark_ledger_changed
from noonish.ledger.models import LedgerEntry, PaymentRequest
from noonish.localization import Locale
from noonish.members.service import end_membership
from noonish.notifications.models import DeviceToken, Notification
from noonish.orders.models import (
    Order,
    OrderHandover,
    OrderItem,
    OrderItemChange,
    OrderMessage,
    OrderReceipt,
)
from noonish.orders.own_items import remove_items_from_collecting_orders
from noonish.outbox.models import AcceptedOperation
from noonish.polls.models import PollOption, Vote
from noonish.reports.models import Report
from noonish.restaurants.models import Rating
from noonish.users.models import User

# A row is deleted if one of these columns holds the user's id.
OWNER_COLUMNS = (
    AcceptedOperation.user_id,
    AuthSession.user_id,
    DayOptOut.user_id,
    Membership.user_id,
    # In the lock order of dispatch_notifications.
    Notification.user_id,
    DeviceToken.user_id,
    OrderHandover.offered_by_id,
    OrderHandover.recipient_id,
    OrderItemChange.user_id,
    OrderMessage.user_id,
    OrderReceipt.user_id,
    PaymentRequest.creditor_id,
    PaymentRequest.debtor_id,
    Rating.user_id,
    Report.reported_user_id,
    Vote.user_id,
)


async def delete_account(session: AsyncSession, user: User, now: datetime) -> None:
    """The caller holds the lock of user. With the group locks, no debt can arise between the check and the commit."""
    groups = await lock_user_groups(session, user.id)
    await _require_no_blockers(session, user.id, now)
    for group in groups:
        context = GroupContext(session, group, now, user.id)
        await _leave_group(context, user.id)
        # A former member has items in an order that was reopened after they left.
        await remove_items_from_collecting_orders(context, user.id)
        # The other members' ledger entries contain the name and the notes.
        mark_ledger_changed(context)
    await _erase_records(session, user)
    await _anonymize_user(session, user.id)


async def _require_no_blockers(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    blockers = await get_deletion_blockers(session, user_id, now)
    if blockers.balances:
        raise ApiError(ErrorCode.OPEN_BALANCES, f"the caller's open balance count is {len(blockers.balances)}")
    if blockers.orders:
        raise ApiError(ErrorCode.UNSETTLED_ORDERS, f"the caller's unsettled order count is {len(blockers.orders)}")


async def _leave_group(context: GroupContext, user_id: UUID) -> None:
    membership = await find_membership(context, user_id)
    if membership and membership.is_active:
        await end_membership(context, membership)
        if not await get_admin_ids(context):
            await _promote_earliest_member(context)


async def _promote_earliest_member(context: GroupContext) -> None:
    membership = await context.session.scalar(
        select(Membership)
        .filter_by(group_id=context.group.id, status=MembershipStatus.ACTIVE)
        .order_by(Membership.joined_at, Membership.user_id)
        .limit(1)
    )
    if membership:
        membership.role = Role.ADMIN


async def _erase_records(session: AsyncSession, user: User) -> None:
    """Delete the user's own rows, and clear their text and choices in the rows that other members still need."""
    is_own_code = or_(
        VerificationCode.email == user.email, VerificationCode.purpose == get_email_change_purpose(user.id)
    )
    is_own_entry = or_(LedgerEntry.debtor_id == user.id, LedgerEntry.creditor_id == user.id)
    other_opt_outs = func.array_remove(Order.opted_out_user_ids, user.id)
    for statement in (
        # First, because it waits for a concurrent sign-in, whose session is then deleted too.
        delete(VerificationCode).where(is_own_code),
        *(delete(column.class_).where(column == user.id) for column in OWNER_COLUMNS),
        update(LedgerEntry).where(is_own_entry, LedgerEntry.note.is_not(None)).values(note=None),
        update(Order).filter_by(orderer_id=user.id).values(diff_note=None),
        update(Order).where(Order.opted_out_user_ids.contains([user.id])).values(opted_out_user_ids=other_opt_outs),
        update(OrderItem).filter_by(user_id=user.id).values(note=None),
        update(PollOption).filter_by(volunteer_id=user.id).values(volunteer_id=None),
        update(Report).filter_by(reporter_id=user.id).values(reporter_id=None, comment=None),
    ):
        await session.execute(statement, execution_options={"synchronize_session": False})


async def _anonymize_user(session: AsyncSession, user_id: UUID) -> None:
    """Clear the account's row, which stays because other members' orders and ledgers refer to it."""
    await session.execute(
        update(User)
        .filter_by(id=user_id)
        .values({column.name: None for column in User.__table__.columns if column.nullable})
        .values(locale=Locale.EN, biometric_enabled=False, analytics_enabled=False, crash_reports_enabled=False)
        .values(blocked_user_ids=[], quiet_weekdays=[], push_kinds=[], email_kinds=[])
    )
