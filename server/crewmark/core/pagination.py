"""Keyset pagination: a page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import convert_to_dicts, fetch_rows
from crewmark.core.errors import InvalidInputError
from crewmark.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500
MAX_CURSOR_LENGTH = 2000

ItemT = TypeVar("ItemT", bound=ApiModel)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    cursor: str | None = None


async def parse_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
) -> PageRequest:
    return PageRequest(limit, cursor)


Paging = Annotated[PageRequest, Depends(parse_page_request)]


class Keyset:
    """A unique sort order. `value_types` is the tuple type of the values of `columns`."""

    def __init__(self, *columns: Any, value_types: Any, descending: bool = False) -> None:
        self.columns = columns
        self.descending = descending
        self.adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(value_types)

    def encode_cursor(self, values: tuple[Any, ...]) -> str:
        return urlsafe_b64encode(self.adapter.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self.adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError(
                "invalid_input", "cursor is malformed", fields={"cursor": "invalid"}
            ) from error


async def fetch_page(
    db: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    keyset: Keyset,
    paging: PageRequest,
    item_type: type[ItemT],
) -> Page[ItemT]:
    """Validate each row of `statement` as `item_type`, matching columns to fields by name."""
    if paging.cursor:
        position, boundary = tuple_(*keyset.columns), keyset.decode_cursor(paging.cursor)
        statement = statement.where(
            position < boundary if keyset.descending else position > boundary
        )
    sort_keys = [column.label(f"sort_key_{index}") for index, column in enumerate(keyset.columns)]
    order = [column.desc() if keyset.descending else column for column in keyset.columns]
    rows = await fetch_rows(
        db, statement.add_columns(*sort_keys).order_by(*order).limit(paging.limit + 1)
    )
    next_cursor = None
    if len(rows) > paging.limit:
        rows = rows[: paging.limit]
        next_cursor = keyset.encode_cursor(tuple(rows[-1][-len(sort_keys) :]))
    items = [item_type.model_validate(row) for row in convert_to_dicts(rows)]
    return Page(items=items, next_cursor=next_cursor)
