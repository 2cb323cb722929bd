"""Reading and removing the content that a report refers to."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, delete, null, select, update

from noonish.groups.access import GroupContext, build_not_found_error
from noonish.groups.models import Membership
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
            # A note that was rewritten since the report stays, because it can name an allergy.
            statement = update(OrderItem).filter_by(id=report.target_id, note=report.reported_text)
            await context.session.execute(statement.values(note=None))
        case ReportTargetType.RESTAURANT:
            await archive_restaurant(context, report.target_id)


def _select_target(group_id: UUID, target_type: ReportTargetType, target_id: UUID) -> Select[*tuple[Any, ...]]:
    statements: dict[ReportTargetType, Select[*tuple[Any, ...]]] = {
        ReportTargetType.MESSAGE: select(OrderMessage.text, OrderMessage.user_id).filter_by(id=target_id).join(Order),
        ReportTargetType.NOTE: select(OrderItem.note, OrderItem.user_id).filter_by(id=target_id).join(Order),
        ReportTargetType.MEMBER: select(User.display_name, User.id)
        .filter_by(id=target_id)
        .join(Membership)
        .where(Membership.joined_at.is_not(None)),
        ReportTargetType.RESTAURANT: select(Restaurant.name, null()).filter_by(id=target_id),
    }
    return statements[target_type].filter_by(group_id=group_id)
