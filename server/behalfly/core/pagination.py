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
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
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
# The rows of a page, and the cursor of the next page.
RowPage = tuple[Sequence[Row[*tuple[Any, ...]]], str | None]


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


class Paginator:
    """Pages through `statement` in the order of `keys`. A frequent list builds one and reuses it.

    `keys` must be non-null and unique together. Their values are appended to each row.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *,
        keys: Sequence[SortKey],
        descending: bool = False,
    ) -> None:
        self.keys = keys
        self.descending = descending
        key_columns = [key.label(f"sort_key_{index}") for index, key in enumerate(keys)]
        self.statement = (
            statement.add_columns(*key_columns)
            .order_by(*(key.desc() if descending else key.asc() for key in keys))
            .limit(bindparam("row_limit", type_=Integer))
        )

    async def fetch_page(
        self, session: AsyncSession, params: PageParams, **bind_values: Any
    ) -> RowPage:
        statement = self.statement
        if params.cursor is not None:
            position = tuple_(*decode_cursor(params.cursor, self.keys))
            row_key = tuple_(*self.keys)
            is_after_cursor = row_key < position if self.descending else row_key > position
            statement = statement.where(is_after_cursor)
        result = await session.execute(statement, {**bind_values, "row_limit": params.limit + 1})
        rows = result.all()
        if len(rows) <= params.limit:
            return rows, None
        page_rows = rows[: params.limit]
        return page_rows, encode_cursor(page_rows[-1][-len(self.keys) :])


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    params: PageParams,
    *,
    keys: Sequence[SortKey],
    descending: bool = False,
) -> RowPage:
    """Fetch one page of a `statement` that was built for this request. See `Paginator`."""
    return await Paginator(statement, keys=keys, descending=descending).fetch_page(session, params)
