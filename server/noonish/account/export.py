"""Collects everything stored about a user. A new table with a user column needs a statement here."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import and_, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.account.schemas import DataExport, ExportedLedgerEntry, ExportedOrderItem, ExportedReceipt
from noonish.account.statements import GROUP_NAME, RESTAURANT_NAME, Statement, select_balances, select_orders
from noonish.auth.models import AuthSession
from noonish.groups.access import build_not_found_error
from noonish.groups.models import DayOptOut, Group, Membership
from noonish.ledger.models import LedgerEntry, PaymentRequest
from noonish.notifications.models import DeviceToken, Notification
from noonish.orders.models import Order, OrderHandover, OrderItem, OrderItemChange, OrderMessage, OrderReceipt
from noonish.outbox.models import AcceptedOperation
from noonish.polls.models import Poll, PollOption, Vote
from noonish.reports.models import Report
from noonish.restaurants.models import Rating, Restaurant
from noonish.settlement.models import OrderShare
from noonish.users.models import User

COUNTERPART_NAME = User.display_name.label("counterpart_name")


async def export_user_data(session: AsyncSession, user: User) -> DataExport:
    statements = {
        **_select_account_records(user),
        **_select_poll_records(user.id),
        **_select_participant_records(user.id),
        **_select_orderer_records(user.id),
        **_select_payment_records(user.id),
        **_select_feedback_records(user.id),
    }
    [profile] = await _fetch_records(session, select(User.__table__).where(User.id == user.id))
    item_rows = await session.execute(_select_order_items(user.id))
    entry_rows = await session.execute(_select_ledger_entries(user.id))
    receipt_rows = await session.execute(_select_receipts(user.id))
    return DataExport(
        profile=profile,
        order_items=[ExportedOrderItem.model_validate(row) for row in item_rows],
        ledger_entries=[ExportedLedgerEntry.model_validate(row) for row in entry_rows],
        receipts=[ExportedReceipt.model_validate(row) for row in receipt_rows],
        other_records={name: await _fetch_records(session, statement) for name, statement in statements.items()},
    )


async def get_own_receipt_content(session: AsyncSession, user_id: UUID, receipt_id: UUID) -> bytes:
    content = await session.scalar(select(OrderReceipt.jpeg_content).filter_by(id=receipt_id, user_id=user_id))
    if content is None:
        raise build_not_found_error()
    return content


async def _fetch_records(session: AsyncSession, statement: Statement) -> list[dict[str, Any]]:
    result = await session.execute(statement)
    keys = list(map(to_camel, result.keys()))
    return [dict(zip(keys, row, strict=True)) for row in result]


def _select_order_items(user_id: UUID) -> Statement:
    return (
        select_orders(OrderItem.name, OrderItem.dish_number, OrderItem.note)
        .add_columns(OrderItem.quantity, OrderItem.arrived_quantity, OrderItem.unit_price_cents)
        .join(Order.items.and_(OrderItem.user_id == user_id))
        .order_by(OrderItem.sequence_number)
    )


def _select_receipts(user_id: UUID) -> Statement:
    statement = select_orders(OrderReceipt.id, OrderReceipt.created_at)
    return statement.join(Order.receipts.and_(OrderReceipt.user_id == user_id))


def _select_counterparts(model: type[LedgerEntry | PaymentRequest], user_id: UUID) -> Statement:
    return (
        select(GROUP_NAME, COUNTERPART_NAME)
        .join_from(model, Group)
        .join(User, User.id == case((model.creditor_id == user_id, model.debtor_id), else_=model.creditor_id))
        .where(or_(model.creditor_id == user_id, model.debtor_id == user_id))
        .add_columns((case((model.creditor_id == user_id, 1), else_=-1) * model.amount_cents).label("amount_cents"))
    )


def _select_ledger_entries(user_id: UUID) -> Statement:
    # Limiting the groups lets PostgreSQL use the indexes that start with group_id.
    group_ids = select(Membership.group_id).filter_by(user_id=user_id)
    return (
        _select_counterparts(LedgerEntry, user_id)
        .add_columns(LedgerEntry.created_at, LedgerEntry.kind, LedgerEntry.note, LedgerEntry.order_id)
        .where(LedgerEntry.group_id.in_(group_ids))
        .order_by(LedgerEntry.id)
    )


def _select_account_records(user: User) -> dict[str, Statement]:
    return {
        "memberships": select(GROUP_NAME, Membership.role, Membership.status)
        .add_columns(Membership.joined_at, Membership.removed_by_admin)
        .join_from(Membership, Group)
        .where(Membership.user_id == user.id),
        "blocked-members": select(User.id, User.display_name).where(User.id.in_(user.blocked_user_ids)),
        "sessions": select(AuthSession.expires_at).filter_by(user_id=user.id),
        "push-devices": select(DeviceToken.token, DeviceToken.expires_at).filter_by(user_id=user.id),
        "synced-changes": select(AcceptedOperation.client_id, AcceptedOperation.expires_at).filter_by(user_id=user.id),
        "notifications": select(GROUP_NAME, Notification.event, Notification.amount_cents, Notification.created_at)
        .join_from(Notification, Group)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at),
    }


def _select_poll_records(user_id: UUID) -> dict[str, Statement]:
    options = (
        select(Poll.date, GROUP_NAME, RESTAURANT_NAME)
        .join_from(Poll, Group)
        .join(Poll.options)
        .join(PollOption.restaurant)
        .order_by(Poll.sequence_number, PollOption.sort_index)
    )
    return {
        "votes": options.join(PollOption.votes.and_(Vote.user_id == user_id)),
        "volunteering": options.where(PollOption.volunteer_id == user_id),
        "day-opt-outs": select(DayOptOut.date, GROUP_NAME).filter_by(user_id=user_id).join(Group),
    }


def _select_participant_records(user_id: UUID) -> dict[str, Statement]:
    is_own_item = OrderItemChange.user_id == user_id
    return {
        "shares": select_orders(OrderShare.items_cents, OrderShare.fees_cents, OrderShare.discount_cents)
        .add_columns(OrderShare.difference_cents, OrderShare.total_cents)
        .join(OrderShare, and_(OrderShare.order_id == Order.id, OrderShare.user_id == user_id)),
        "messages": select_orders(OrderMessage.text, OrderMessage.created_at)
        .join(Order.messages.and_(OrderMessage.user_id == user_id))
        .order_by(OrderMessage.sequence_number),
        "item-changes": select_orders(OrderItemChange.kind, OrderItemChange.item_name, OrderItemChange.unit_price_cents)
        .add_columns(is_own_item.label("is_own_item"))
        .join(Order.item_changes.and_(or_(is_own_item, OrderItemChange.actor_id == user_id))),
        "order-opt-outs": select_orders().where(Order.opted_out_user_ids.contains([user_id])),
    }


def _select_orderer_records(user_id: UUID) -> dict[str, Statement]:
    is_recipient = OrderHandover.recipient_id == user_id
    return {
        "orders-as-orderer": select_orders(Order.mode, Order.pickup_time, Order.deadline, Order.split_mode)
        .add_columns(Order.delivery_fee_cents, Order.service_fee_cents, Order.tip_cents, Order.discount_cents)
        .add_columns(Order.receipt_total_cents, Order.diff_mode, Order.diff_note)
        .where(or_(Order.orderer_id == user_id, Order.paid_by_id == user_id)),
        "handovers": select_orders(OrderHandover.already_paid, OrderHandover.expires_at)
        .add_columns(is_recipient.label("is_recipient"))
        .join(Order.handover.and_(or_(is_recipient, OrderHandover.offered_by_id == user_id))),
    }


def _select_payment_records(user_id: UUID) -> dict[str, Statement]:
    return {
        "balances": select_balances(user_id).add_columns(COUNTERPART_NAME),
        "payment-requests": _select_counterparts(PaymentRequest, user_id)
        .add_columns(PaymentRequest.status, PaymentRequest.was_rejected, PaymentRequest.updated_at)
        .order_by(PaymentRequest.updated_at),
    }


def _select_feedback_records(user_id: UUID) -> dict[str, Statement]:
    reports = select(GROUP_NAME, Report.target_type, Report.reason, Report.resolution).join_from(Report, Group)
    return {
        "ratings": select(GROUP_NAME, RESTAURANT_NAME, Rating.stars)
        .join_from(Rating, Restaurant)
        .join(Group, Group.id == Restaurant.group_id)
        .where(Rating.user_id == user_id),
        "reports-sent": reports.add_columns(Report.comment, Report.created_at).where(Report.reporter_id == user_id),
        # Without comment and created_at, which can identify the reporter.
        "reports-received": reports.add_columns(Report.reported_text).where(Report.reported_user_id == user_id),
    }
