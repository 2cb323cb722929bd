from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from fastapi import Query

from noonish.limits import PAGE_SIZE

RowType = TypeVar("RowType")

Cursor = Annotated[int | None, Query(ge=0, le=2**53, description="nextCursor of the previous page")]

# One row more than a page holds shows whether a next page exists.
PAGE_QUERY_LIMIT = PAGE_SIZE + 1


def split_page(rows: Sequence[RowType], get_cursor: Callable[[RowType], int]) -> tuple[Sequence[RowType], int | None]:
    """Return the rows of one page and the next cursor, from a query limited to PAGE_QUERY_LIMIT."""
    page_rows = rows[:PAGE_SIZE]
    return page_rows, get_cursor(page_rows[-1]) if len(rows) > PAGE_SIZE else None
