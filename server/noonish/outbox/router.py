from fastapi import APIRouter

from noonish.groups.access import Authorizer
from noonish.outbox import schemas, service

router = APIRouter(tags=["outbox"])


@router.post("/outbox")
async def submit_operation(authorizer: Authorizer, body: schemas.OutboxRequest) -> schemas.OutboxResult:
    return schemas.OutboxResult(revision=await service.submit_operation(authorizer, body.client_id, body.op))
