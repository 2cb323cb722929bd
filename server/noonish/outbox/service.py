"""Applies the operations that a device queues, each at most once."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from noonish.groups.access import GroupAuthorizer, MemberContext, lock_group
from noonish.groups.opt_outs import add_day_opt_out, remove_day_opt_out
from noonish.orders import own_items
from noonish.orders.item_changes import restore_price_corrections
from noonish.outbox import schemas
from noonish.outbox.models import AcceptedOperation
from noonish.polls import voting

# Far longer than a poll or an order accepts operations.
CLIENT_ID_RETENTION = timedelta(days=30)


async def submit_operation(authorizer: GroupAuthorizer, client_id: UUID, operation: schemas.Operation) -> int:
    """Apply operation unless client_id was accepted before, and return the group's revision.

    Deduplication precedes validation, so that a replay succeeds after the order has been locked.
    """
    group = await lock_group(authorizer.session, operation.group_id)
    inserted_id = await authorizer.session.scalar(
        insert(AcceptedOperation)
        .values(
            user_id=authorizer.user_id,
            group_id=group.id,
            client_id=client_id,
            expires_at=authorizer.clock() + CLIENT_ID_RETENTION,
        )
        .on_conflict_do_nothing()
        .returning(AcceptedOperation.client_id)
    )
    if inserted_id:
        await _apply_operation(await authorizer.authorize_locked(group), client_id, operation)
    return group.revision


async def _apply_operation(context: MemberContext, client_id: UUID, operation: schemas.Operation) -> None:
    match operation:
        case schemas.AddVoteOperation():
            await voting.add_vote(context, operation.option_id)
        case schemas.RemoveVoteOperation():
            await voting.remove_vote(context, operation.option_id)
        case schemas.RestoreVolunteerOperation():
            await voting.add_volunteer(context, operation.option_id)
        case schemas.SetOptOutOperation():
            await _set_opt_out(context, operation)
        case schemas.AddItemOperation():
            await _add_item(context, client_id, operation)
        case schemas.UpdateItemOperation():
            order = await own_items.get_collecting_order(context, operation.order_id)
            await own_items.update_own_item(context, order, operation.item_id, operation)
        case schemas.RemoveItemOperation():
            order = await own_items.get_collecting_order(context, operation.order_id)
            await own_items.remove_own_item(context, order, operation.item_id)


async def _add_item(context: MemberContext, item_id: UUID, operation: schemas.AddItemOperation) -> None:
    order = await own_items.get_collecting_order(context, operation.order_id)
    item = await own_items.create_item(context, order, item_id, context.actor_id, operation)
    # The operation itself holds the last price of a custom item.
    if operation.removed_item_id and item.menu_item_id:
        await restore_price_corrections(context.session, item, operation.removed_item_id)


async def _set_opt_out(context: MemberContext, operation: schemas.SetOptOutOperation) -> None:
    if operation.order_id:
        await _set_order_opt_out(context, operation.order_id, operation.opted_out)
    elif operation.date == context.local_date:
        await _set_day_opt_out(context, operation.opted_out)


async def _set_order_opt_out(context: MemberContext, order_id: UUID, opted_out: bool) -> None:
    order = await own_items.get_collecting_order(context, order_id)
    if opted_out:
        await own_items.add_order_opt_out(context, order)
    else:
        await own_items.remove_opt_outs(context, order, context.actor_id)


async def _set_day_opt_out(context: MemberContext, opted_out: bool) -> None:
    if opted_out:
        await add_day_opt_out(context)
        await voting.withdraw_from_open_poll(context, context.actor_id)
        await own_items.remove_items_from_collecting_orders(context, context.actor_id)
    else:
        await remove_day_opt_out(context, context.actor_id)
