"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from behalfly.core.errors import InvalidFieldError
from behalfly.core.fields import STORABLE_TEXT_PATTERN, Instant
from behalfly.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

# A cursor is caller input, so its values are limited to those that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, StringConstraints(pattern=STORABLE_TEXT_PATTERN)],
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    datetime: Instant,
}

ItemT = TypeVar("ItemT")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageParams(Schema):
    cursor: str | None = Field(default=None, max_length=2048)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageParams, Query()]


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


@cache
def get_cursor_adapter(key_types: tuple[Any, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(CURSOR_VALUE_TYPES.get(key_type, key_type) for key_type in key_types)
    cursor_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(cursor_type)


def decode_cursor(cursor: str, keys: Sequence[SortKey]) -> tuple[Any, ...]:
    key_types: tuple[Any, ...] = tuple(key.type.python_type for key in keys)
    adapter = get_cursor_adapter(key_types)
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "Expected a nextCursor value of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    params: PageParams,
    *,
    keys: Sequence[SortKey],
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement`, ordered by `keys`, and the cursor of the next page.

    `keys` must be non-null and unique together. Their values are appended to each row.
    """
    if params.cursor is not None:
        position = tuple_(*decode_cursor(params.cursor, keys))
        row_key = tuple_(*keys)
        statement = statement.where(row_key < position if descending else row_key > position)
    result = await session.execute(
        statement.add_columns(*(key.label(f"sort_key_{index}") for index, key in enumerate(keys)))
        .order_by(*(key.desc() if descending else key.asc() for key in keys))
        .limit(params.limit + 1)
    )
    rows = result.all()
    if len(rows) <= params.limit:
        return rows, None
    page_rows = rows[: params.limit]
    return page_rows, encode_cursor(page_rows[-1][-len(keys) :])
