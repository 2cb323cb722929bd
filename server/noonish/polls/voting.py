"""A member's votes and volunteering in the open poll."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext, MemberContext, build_not_found_error
from noonish.groups.models import VoteMode
from noonish.groups.opt_outs import remove_day_opt_out
from noonish.polls.models import Poll, PollOption, Vote
from noonish.polls.queries import find_open_poll


async def add_vote(context: MemberContext, option_id: UUID) -> None:
    poll, _ = await _get_open_option(context, option_id)
    if poll.vote_mode == VoteMode.SINGLE:
        option_ids = select(PollOption.id).filter_by(poll_id=poll.id)
        await context.session.execute(
            delete(Vote).where(Vote.user_id == context.actor_id, Vote.option_id.in_(option_ids)),
            execution_options={"synchronize_session": False},
        )
    await context.session.execute(
        insert(Vote).values(option_id=option_id, user_id=context.actor_id).on_conflict_do_nothing()
    )
    await remove_day_opt_out(context, context.actor_id)


async def remove_vote(context: MemberContext, option_id: UUID) -> None:
    await _get_open_option(context, option_id)
    await context.session.execute(delete(Vote).filter_by(option_id=option_id, user_id=context.actor_id))


async def add_volunteer(context: MemberContext, option_id: UUID) -> None:
    _, option = await _get_open_option(context, option_id)
    if option.volunteer_id not in (None, context.actor_id):
        raise ApiError(ErrorCode.ORDERER_ALREADY_SET, f"option {option_id} already has a volunteer")
    option.volunteer_id = context.actor_id
    await remove_day_opt_out(context, context.actor_id)


async def remove_volunteer(context: MemberContext, option_id: UUID) -> None:
    _, option = await _get_open_option(context, option_id)
    if option.volunteer_id not in (None, context.actor_id):
        raise ApiError(ErrorCode.FORBIDDEN, f"the caller is not the volunteer of option {option_id}")
    option.volunteer_id = None


async def withdraw_from_open_poll(context: GroupContext, user_id: UUID) -> None:
    """Remove the member's votes and volunteering, so that closing the poll does not make them an orderer."""
    poll = await find_open_poll(context)
    if poll is None:
        return
    for option in poll.options:
        option.votes = [vote for vote in option.votes if vote.user_id != user_id]
        if option.volunteer_id == user_id:
            option.volunteer_id = None


async def _get_open_option(context: GroupContext, option_id: UUID) -> tuple[Poll, PollOption]:
    statement = (
        select(Poll, PollOption).join(PollOption).where(PollOption.id == option_id, Poll.group_id == context.group.id)
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise build_not_found_error()
    poll, option = row
    if not poll.is_open(context.now):
        raise ApiError(ErrorCode.POLL_CLOSED, f"poll {poll.id} is closed")
    return poll, option
