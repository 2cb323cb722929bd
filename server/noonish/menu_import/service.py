"""Menu imports with a time limit and bounded concurrency."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import httpx
from fastapi import UploadFile

from noonish.errors import ApiError, ErrorCode
from noonish.menu_import.addresses import parse_url
from noonish.menu_import.extraction import is_image
from noonish.menu_import.fetcher import Download, MenuFetcher
from noonish.menu_import.results import ExtractionResult
from noonish.menu_import.schemas import ImportedMenu
from noonish.menu_import.worker import read_document_in_worker

_MAX_WORKER_COUNT = 2
_MAX_FOLLOWED_LINK_COUNT = 3
# A home page often shows a few dishes of the menu that it links to.
_MIN_FULL_MENU_ITEM_COUNT = 12
_RETRY_AFTER_SECONDS = 10


class MenuImporter:
    def __init__(self, fetcher: MenuFetcher, timeout_seconds: float = 30, max_import_count: int = 6) -> None:
        self._fetcher = fetcher
        self._timeout_seconds = timeout_seconds
        self._import_slots = asyncio.Semaphore(max_import_count)
        self._worker_slots = asyncio.Semaphore(_MAX_WORKER_COUNT)

    async def import_photo(self, photo: UploadFile) -> ImportedMenu:
        async with self._limit_import():
            content = await photo.read()
            if not is_image(content):
                raise ApiError(ErrorCode.IMAGE_INVALID, "photo is not a JPEG, PNG or WebP image")
            return (await self._read_document(content)).require_menu()

    async def import_website(self, address: str) -> ImportedMenu:
        async with self._limit_import():
            return (await self._find_menu(await self._fetcher.fetch_address(address))).require_menu()

    @asynccontextmanager
    async def _limit_import(self) -> AsyncIterator[None]:
        if self._import_slots.locked():
            raise ApiError(ErrorCode.SERVER_BUSY, "too many menu imports are running", _RETRY_AFTER_SECONDS)
        try:
            async with self._import_slots, asyncio.timeout(self._timeout_seconds):
                yield
        except TimeoutError as error:
            detail = f"menu import exceeded the limit of {self._timeout_seconds} seconds"
            raise ApiError(ErrorCode.MENU_TIMEOUT, detail) from error

    async def _read_document(self, content: bytes) -> ExtractionResult:
        async with self._worker_slots:
            return await read_document_in_worker(content)

    async def _find_menu(self, download: Download) -> ExtractionResult:
        """Read download and, while no full menu is found, the documents behind its menu links."""
        best_result = await self._read_document(download.content)
        pending_urls = _resolve_links(best_result, download.url)
        visited_urls = {download.url}
        link_errors: list[ApiError] = []
        for _ in range(_MAX_FOLLOWED_LINK_COUNT):
            url = next((url for url in pending_urls if url not in visited_urls), None)
            if url is None or len(best_result.items) >= _MIN_FULL_MENU_ITEM_COUNT:
                break
            visited_urls.add(url)
            try:
                download = await self._fetcher.fetch_url(url)
                result = await self._read_document(download.content)
            except ApiError as error:
                link_errors.append(error)
                continue
            visited_urls.add(download.url)
            pending_urls = _resolve_links(result, download.url) + pending_urls
            best_result = max(best_result, result, key=lambda result: (len(result.items), result.needs_javascript))
        if link_errors and not (best_result.items or best_result.needs_javascript):
            raise link_errors[0]
        return best_result


def _resolve_links(result: ExtractionResult, base_url: httpx.URL) -> list[httpx.URL]:
    urls = []
    for reference in result.menu_links:
        with suppress(ApiError):
            urls.append(parse_url(reference, base_url))
    return urls
