from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import lock_user_groups
from noonish.users.iban import parse_iban
from noonish.users.models import User
from noonish.users.pay_links import parse_pay_link
from noonish.users.schemas import UserSummary, UserUpdate


async def get_user_summaries(session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, UserSummary]:
    rows = await session.execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    return {user_id: UserSummary(id=user_id, display_name=display_name) for user_id, display_name in rows}


async def require_existing_account(session: AsyncSession, user_id: UUID) -> None:
    """Reject a new ledger entry with a deleted account, whose balances have to stay at zero."""
    if (await session.get_one(User, user_id)).is_deleted:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"the account of user {user_id} is deleted")


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> None:
    if changes.display_name:
        # Today contains the name, so each group needs a new revision.
        await lock_user_groups(session, user.id)
        user.display_name_confirmed = True
    changes.apply_to(user)
    _normalize_payment_details(user)


def _normalize_payment_details(user: User) -> None:
    if user.iban:
        user.iban = parse_iban(user.iban)
        if not user.account_holder:
            raise ApiError(ErrorCode.ACCOUNT_HOLDER_REQUIRED, "iban requires accountHolder")
    if user.pay_link_handle:
        user.pay_link_provider, user.pay_link_handle = parse_pay_link(user.pay_link_handle, user.pay_link_provider)
    if user.wallet_alias and not user.wallet_provider:
        raise ApiError(ErrorCode.WALLET_PROVIDER_REQUIRED, "walletAlias requires walletProvider")
