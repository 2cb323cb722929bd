"""What a user may see of groups and their members."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.groups.access import MemberContext, build_not_found_error
from noonish.groups.memberships import find_membership, select_member_count
from noonish.groups.models import Group, Membership, MembershipStatus
from noonish.ledger.models import OPEN_REQUEST_STATUSES, PairBalance, PaymentRequest
from noonish.members.schemas import GroupSummary, Member, MemberProfile
from noonish.orders.history import build_order_member_condition
from noonish.orders.models import Order, OrderStatus
from noonish.users.models import User
from noonish.users.schemas import PaymentDetails


async def list_group_summaries(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[GroupSummary]:
    rows = await session.execute(
        select(Group.id, Group.name, select_member_count().label("member_count"), Membership.status, Membership.role)
        .add_columns(_build_open_amounts_condition(user_id).label("has_open_amounts"))
        .outerjoin(Membership, and_(Membership.group_id == Group.id, Membership.user_id == user_id))
        .where(*conditions)
        .order_by(func.lower(Group.name), Group.id)
    )
    return [GroupSummary.model_validate(row) for row in rows]


async def get_group_summary(session: AsyncSession, user_id: UUID, group_id: UUID) -> GroupSummary:
    [summary] = await list_group_summaries(session, user_id, Group.id == group_id)
    return summary


async def list_own_groups(session: AsyncSession, user_id: UUID) -> list[GroupSummary]:
    """List the user's memberships. A former group is listed while the user has open amounts there."""
    is_listed = or_(Membership.status != MembershipStatus.REMOVED, _build_open_amounts_condition(user_id))
    return await list_group_summaries(session, user_id, Membership.user_id == user_id, is_listed)


async def list_discoverable_groups(session: AsyncSession, user: User) -> list[GroupSummary]:
    if user.company_domain is None:
        return []
    return await list_group_summaries(
        session,
        user.id,
        Group.domain == user.company_domain,
        Group.domain_discovery.is_(True),
        Membership.status.is_distinct_from(MembershipStatus.ACTIVE),
    )


async def list_members(context: MemberContext) -> list[Member]:
    """List the active members, and for an admin the pending ones too."""
    statuses = [MembershipStatus.ACTIVE]
    if context.membership.is_admin:
        statuses.append(MembershipStatus.PENDING)
    rows = await context.session.execute(
        select(User.id, User.display_name, User.email, Membership.role, Membership.status)
        .join(Membership)
        .where(Membership.group_id == context.group.id, Membership.status.in_(statuses))
        .order_by(func.lower(User.display_name), User.id)
    )
    return [
        Member(
            id=user_id,
            display_name=display_name,
            role=role,
            status=status,
            email=email if status == MembershipStatus.PENDING else None,
        )
        for user_id, display_name, email, role, status in rows
    ]


async def get_member_profile(context: MemberContext, user_id: UUID) -> MemberProfile:
    """Active members see each other. A former member and the users in their ledger see each other."""
    membership = await find_membership(context, user_id)
    balance = await context.session.get(PairBalance, (context.actor_id, context.group.id, user_id))
    are_both_active = context.membership.is_active and membership is not None and membership.is_active
    if not are_both_active and balance is None:
        raise build_not_found_error()
    user = await context.session.get_one(User, user_id)
    balance_cents = balance.amount_cents if balance else 0
    return MemberProfile(
        id=user.id,
        display_name=user.display_name,
        role=membership.role if membership and are_both_active else None,
        balance_cents=balance_cents,
        payment_details=PaymentDetails.model_validate(user) if balance_cents < 0 else None,
    )


def _build_open_amounts_condition(user_id: UUID) -> ColumnElement[bool]:
    has_balance = exists().where(
        PairBalance.group_id == Group.id, PairBalance.user_id == user_id, PairBalance.amount_cents != 0
    )
    has_open_request = exists().where(
        PaymentRequest.group_id == Group.id,
        PaymentRequest.status.in_(OPEN_REQUEST_STATUSES),
        or_(PaymentRequest.creditor_id == user_id, PaymentRequest.debtor_id == user_id),
    )
    has_unsettled_order = exists().where(
        Order.group_id == Group.id,
        Order.status.in_([OrderStatus.ORDERED, OrderStatus.DELIVERED]),
        build_order_member_condition(user_id),
    )
    return or_(has_balance, has_open_request, has_unsettled_order)
