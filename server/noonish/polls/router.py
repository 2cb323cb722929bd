from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import select

from noonish.groups.access import Authorizer, MemberContext
from noonish.groups.schemas import GroupUpdate
from noonish.groups.service import update_group
from noonish.polls import occurrences, schemas, service, voting
from noonish.polls.models import Poll, PollOption

router = APIRouter(tags=["polls"])


async def authorize_poll_write(authorizer: Authorizer, poll_id: UUID) -> MemberContext:
    return await authorizer.authorize_write(select(Poll.group_id).where(Poll.id == poll_id).scalar_subquery())


async def authorize_option_write(authorizer: Authorizer, option_id: UUID) -> MemberContext:
    group_id = select(Poll.group_id).join(PollOption).where(PollOption.id == option_id).scalar_subquery()
    return await authorizer.authorize_write(group_id)


PollWriteContext = Annotated[MemberContext, Depends(authorize_poll_write)]
OptionWriteContext = Annotated[MemberContext, Depends(authorize_option_write)]


@router.post("/groups/{group_id}/schedule/preview")
async def preview_schedule(authorizer: Authorizer, group_id: UUID, body: GroupUpdate) -> schemas.SchedulePreview:
    """Return the next scheduled lunch as it would be with the changes in body, which are not stored."""
    context = await authorizer.authorize_read(group_id)
    context.session.expunge(context.group)
    if body.model_fields_set:
        await update_group(context, body)
    return await occurrences.preview_next_occurrence(context)


@router.post("/groups/{group_id}/polls", status_code=201)
async def start_poll(authorizer: Authorizer, group_id: UUID, body: schemas.PollDeadlineInput) -> schemas.Poll:
    context = await authorizer.authorize_write(group_id)
    return schemas.Poll.model_validate(await service.start_poll(context, body.deadline))


@router.put("/polls/{poll_id}/deadline", status_code=204)
async def set_poll_deadline(context: PollWriteContext, poll_id: UUID, body: schemas.PollDeadlineInput) -> None:
    await service.set_poll_deadline(context, poll_id, body.deadline)


@router.post("/polls/{poll_id}/options", status_code=201)
async def add_poll_option(
    context: PollWriteContext, poll_id: UUID, body: schemas.PollOptionInput
) -> schemas.PollOption:
    return schemas.PollOption.model_validate(await service.add_poll_option(context, poll_id, body.restaurant_id))


@router.post("/polls/{poll_id}/close", status_code=204)
async def close_poll(context: PollWriteContext, poll_id: UUID) -> None:
    context.require_admin()
    await service.close_poll(context, await service.get_open_poll(context, poll_id))


@router.put("/poll-options/{option_id}/volunteer", status_code=204)
async def add_volunteer(context: OptionWriteContext, option_id: UUID) -> None:
    await voting.add_volunteer(context, option_id)


@router.delete("/poll-options/{option_id}/volunteer", status_code=204)
async def remove_volunteer(context: OptionWriteContext, option_id: UUID) -> None:
    await voting.remove_volunteer(context, option_id)
