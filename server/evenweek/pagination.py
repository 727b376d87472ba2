from collections.abc import Callable
from typing import TypeVar

from sqlmodel import Field

from evenweek.schemas import ApiModel, Page, RecordId

ItemT = TypeVar("ItemT")


class PageQuery(ApiModel):
    cursor: RecordId | None = None
    limit: int = Field(default=200, ge=1, le=200)


def build_page(items: list[ItemT], limit: int, get_cursor: Callable[[ItemT], str]) -> Page[ItemT]:
    """Return the first `limit` of `items`. A further item means that there is a next page."""
    next_cursor = get_cursor(items[limit - 1]) if len(items) > limit else None
    return Page(items=items[:limit], next_cursor=next_cursor)
