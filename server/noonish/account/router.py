from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Response

from noonish.account import blockers, deletion, export, schemas
from noonish.auth.dependencies import CurrentUser, LockedUser
from noonish.auth.router import clear_browser_session
from noonish.dependencies import AppServices, Session
from noonish.rate_limits import RateLimit

router = APIRouter(tags=["account"])

EXPORTS_PER_USER = RateLimit("exports_per_user", 10, timedelta(hours=1))


@router.get("/me/export")
async def export_user_data(services: AppServices, session: Session, user: CurrentUser) -> schemas.DataExport:
    await EXPORTS_PER_USER.record_hit(services, user.id)
    return await export.export_user_data(session, user)


@router.get("/me/export/receipts/{receipt_id}")
async def export_receipt(session: Session, user: CurrentUser, receipt_id: UUID) -> schemas.ExportedPhoto:
    content = await export.get_own_receipt_content(session, user.id, receipt_id)
    return schemas.ExportedPhoto(jpeg_base64=b64encode(content).decode())


@router.get("/me/deletion-blockers")
async def get_deletion_blockers(services: AppServices, session: Session, user: CurrentUser) -> schemas.DeletionBlockers:
    return await blockers.get_deletion_blockers(session, user.id, services.clock())


@router.delete("/me", status_code=204)
async def delete_account(services: AppServices, session: Session, user: LockedUser, response: Response) -> None:
    await deletion.delete_account(session, user, services.clock())
    clear_browser_session(response)
