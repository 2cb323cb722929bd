"""The outcome of reading one document, which a worker process sends to the API process."""

from pydantic import BaseModel

from noonish.errors import ApiError, ErrorCode
from noonish.menu_import.schemas import ImportedMenu, ImportedMenuItem


class ExtractionResult(BaseModel):
    items: list[ImportedMenuItem]
    menu_links: list[str] = []
    needs_javascript: bool = False

    def require_menu(self) -> ImportedMenu:
        if self.items:
            return ImportedMenu(items=self.items)
        if self.needs_javascript:
            raise ApiError(ErrorCode.MENU_NEEDS_JAVASCRIPT, "the page builds its content with JavaScript")
        raise ApiError(ErrorCode.MENU_NOT_FOUND, "the document contains no dishes with prices")


class ExtractionFailure(BaseModel):
    code: ErrorCode
    detail: str
