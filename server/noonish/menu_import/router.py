from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, UploadFile

from noonish.auth.dependencies import CurrentUser
from noonish.dependencies import AppServices, Session
from noonish.errors import ApiError, ErrorCode
from noonish.limits import MAX_URL_LENGTH
from noonish.menu_import.schemas import ImportedMenu
from noonish.menu_import.service import MenuImporter
from noonish.rate_limits import RateLimit

router = APIRouter(tags=["restaurants"])

IMPORTS_PER_USER = RateLimit("menu_imports_per_user", 30, timedelta(hours=1))


async def get_menu_importer(request: Request) -> MenuImporter:
    importer: MenuImporter = request.app.state.menu_importer
    return importer


@router.post("/menus/import")
async def import_menu(
    services: AppServices,
    session: Session,
    user: CurrentUser,
    importer: Annotated[MenuImporter, Depends(get_menu_importer)],
    url: Annotated[str | None, Form(max_length=MAX_URL_LENGTH)] = None,
    photo: UploadFile | None = None,
) -> ImportedMenu:
    """Suggest the menu items at url or in photo. Neither the source nor the result is stored."""
    user_id = user.id
    # Returns the database connection to the pool for the duration of the import.
    await session.commit()
    await IMPORTS_PER_USER.record_hit(services, user_id)
    if url and not photo:
        return await importer.import_website(url.strip())
    if photo and not url:
        return await importer.import_photo(photo)
    raise ApiError(ErrorCode.INVALID_REQUEST, "exactly one of url and photo is required")
