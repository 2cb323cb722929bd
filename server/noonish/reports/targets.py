"""Reading and removing the content that a report refers to."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable, delete, null, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.groups.access import GroupContext, build_not_found_error
from noonish.groups.models import Membership
from noonish.ledger.entries import mark_ledger_changed
from noonish.ledger.models import LedgerEntry
from noonish.orders.models import Order, OrderItem, OrderMessage
from noonish.reports.models import Report, ReportTargetType
from noonish.restaurants.models import Restaurant
from noonish.restaurants.service import archive_restaurant
from noonish.users.models import User


class Target(NamedTuple):
    text: str
    author_id: UUID | None


async def get_target(context: GroupContext, target_type: ReportTargetType, target_id: UUID) -> Target:
    result = await context.session.execute(_select_target(context.group.id, target_type, target_id))
    text, author_id = result.first() or (None, None)
    if text is None:
        raise build_not_found_error()
    return Target(text, author_id)


async def remove_content(context: GroupContext, report: Report) -> None:
    match report.target_type:
        case ReportTargetType.MESSAGE:
            await context.session.execute(delete(OrderMessage).filter_by(id=report.target_id))
        case ReportTargetType.NOTE:
            await _remove_note(context.session, report)
            # The note can be that of a correction, which the ledger's history shows.
            mark_ledger_changed(context)
        case ReportTargetType.RESTAURANT:
            await archive_restaurant(context, report.target_id)


async def _remove_note(session: AsyncSession, report: Report) -> None:
    """A note that was rewritten since the report stays, because it can name an allergy."""
    group_id, target_id, text = report.group_id, report.target_id, report.reported_text
    for statement in (
        update(OrderItem).filter_by(user_id=report.reported_user_id, id=target_id, note=text).values(note=None),
        update(Order).filter_by(group_id=group_id, id=target_id, diff_note=text).values(diff_note=None),
        update(LedgerEntry).filter_by(group_id=group_id, client_id=target_id, note=text).values(note=None),
    ):
        await session.execute(statement)


def _select_target(group_id: UUID, target_type: ReportTargetType, target_id: UUID) -> Executable:
    match target_type:
        case ReportTargetType.MESSAGE:
            messages = select(OrderMessage.text, OrderMessage.user_id).filter_by(id=target_id)
            return messages.join(Order).filter_by(group_id=group_id)
        case ReportTargetType.NOTE:
            return _select_note(group_id, target_id)
        case ReportTargetType.MEMBER:
            users = select(User.display_name, User.id).filter_by(id=target_id)
            return users.join(Membership).filter_by(group_id=group_id).where(Membership.joined_at.is_not(None))
        case ReportTargetType.RESTAURANT:
            return select(Restaurant.name, null()).filter_by(id=target_id, group_id=group_id)


def _select_note(group_id: UUID, target_id: UUID) -> Executable:
    """Select the note of an item, of an order's receipt difference or of a correction."""
    statements = [
        select(OrderItem.note, OrderItem.user_id).filter_by(id=target_id).join(Order),
        select(Order.diff_note, Order.orderer_id).filter_by(id=target_id),
        select(LedgerEntry.note, Order.orderer_id).filter_by(client_id=target_id).join_from(LedgerEntry, Order),
    ]
    return union_all(*(statement.where(Order.group_id == group_id) for statement in statements))
