from fastapi import APIRouter
from sqlalchemy.dialects.postgresql import insert

from noonish.auth.dependencies import CurrentUser
from noonish.dependencies import AppServices, Session
from noonish.schemas import ApiModel
from noonish.usage.models import UsageCounter, UsageEvent

router = APIRouter(tags=["usage"])


class UsageEventInput(ApiModel):
    event: UsageEvent


@router.post("/usage-events", status_code=204)
async def record_usage_event(services: AppServices, session: Session, user: CurrentUser, body: UsageEventInput) -> None:
    # A device can send events until it learns that the user disabled them on another one.
    if not user.analytics_enabled:
        return
    await session.execute(
        insert(UsageCounter)
        .values(date=services.clock().date(), event=body.event, event_count=1)
        .on_conflict_do_update(
            index_elements=[UsageCounter.date, UsageCounter.event], set_={"event_count": UsageCounter.event_count + 1}
        )
    )
