from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import MemberContext
from noonish.groups.models import Group, Membership, MembershipStatus, Role
from noonish.groups.schedule import get_fixed_weekdays, update_next_open_at, validate_schedule
from noonish.groups.schemas import GroupCreate, GroupUpdate
from noonish.restaurants.service import get_available_restaurant
from noonish.users.models import User
from noonish.users.public_domains import is_public_domain


async def create_group(session: AsyncSession, creator: User, values: GroupCreate, now: datetime) -> Group:
    membership = await session.get(Membership, (values.client_id, creator.id))
    if membership and membership.is_active:
        return await session.get_one(Group, values.client_id)
    group = Group(id=values.client_id, **values.model_dump(exclude={"client_id"}))
    if group.domain_discovery:
        _set_discovery_domain(group, creator, requested_domain=None)
    session.add(group)
    await session.flush()
    session.add(
        Membership(
            group_id=group.id, user_id=creator.id, role=Role.ADMIN, status=MembershipStatus.ACTIVE, joined_at=now
        )
    )
    return group


async def update_group(context: MemberContext, changes: GroupUpdate) -> None:
    context.require_admin()
    await _update_discovery(context, changes)
    group = context.group
    previous_fixed_schedule = (group.fixed_restaurant_id, get_fixed_weekdays(group))
    restaurant_id = changes.fixed_restaurant_id or group.fixed_restaurant_id
    restaurant = await get_available_restaurant(context, restaurant_id) if restaurant_id else None
    changes.apply_to(group, exclude={"domain", "domain_discovery"})
    # A restaurant's closed weekdays can change later. That must not block changes to unrelated settings.
    is_fixed_schedule_changed = previous_fixed_schedule != (group.fixed_restaurant_id, get_fixed_weekdays(group))
    validate_schedule(group, restaurant.closed_weekdays if restaurant and is_fixed_schedule_changed else [])
    group.skipped_dates = [date for date in group.skipped_dates if date >= context.local_date]
    update_next_open_at(group, context.now)


async def _update_discovery(context: MemberContext, changes: GroupUpdate) -> None:
    group = context.group
    was_enabled = group.domain_discovery
    if changes.domain_discovery is not None:
        group.domain_discovery = changes.domain_discovery
    is_domain_changed = changes.domain not in (None, group.domain)
    if is_domain_changed or (group.domain_discovery and not was_enabled):
        _set_discovery_domain(group, await context.session.get_one(User, context.actor_id), changes.domain)


def _set_discovery_domain(group: Group, admin: User, requested_domain: str | None) -> None:
    """Set the domain of the admin's own address, which is the only domain that the admin has proved."""
    domain = admin.company_domain if requested_domain is None else requested_domain
    if domain is None or is_public_domain(domain):
        raise ApiError(ErrorCode.DOMAIN_PUBLIC, "domain belongs to a public mail provider")
    if domain != admin.company_domain:
        raise ApiError(ErrorCode.DOMAIN_MISMATCH, f"domain {domain!r} is not the domain of the caller's email")
    group.domain = domain
