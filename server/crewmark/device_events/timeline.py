"""Merges pages from several tables into one page, newest first."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from crewmark.core.pagination import Keyset, Page, PageRequest
from crewmark.core.schemas import Timestamp


def create_keyset(*at_and_id: Any) -> Keyset:
    """Every such keyset reads the same cursor."""
    return Keyset(*at_and_id, value_types=tuple[Timestamp, UUID], descending=True)


CURSOR_CODEC = create_keyset()


def merge_pages(pages: Sequence[Page[Any]], paging: PageRequest) -> dict[str, Any]:
    """Return the `items` and `next_cursor` of the merged page. `pages` all used `paging`."""
    entries = [entry for page in pages for entry in page.items]
    items = sorted(entries, key=lambda entry: (entry.at, entry.id), reverse=True)[: paging.limit]
    has_more = len(entries) > len(items) or any(page.next_cursor for page in pages)
    cursor = CURSOR_CODEC.encode_cursor((items[-1].at, items[-1].id)) if has_more else None
    return {"items": items, "next_cursor": cursor}
