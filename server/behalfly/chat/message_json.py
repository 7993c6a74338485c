"""Serialization of messages in PostgreSQL.

Sending and reading messages are the most frequent requests, and creating Python objects for each
message would be most of their cost. The API passes the JSON text through instead.
"""

from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    FromClause,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.models import Message
from behalfly.chat.schemas import MessageDetail, MessageDocument
from behalfly.core.schemas import Schema
from behalfly.documents.models import Document
from behalfly.files.models import StoredFile
from behalfly.files.schemas import FileInfo
from behalfly.users.models import User


def build_json(
    schema: type[Schema], source: FromClause, **computed_fields: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Build a JSON object with the fields of `schema`, from `source`'s columns of the same name."""
    values = {**source.columns, **computed_fields}
    entries = [
        (literal_column(f"'{field.alias}'", Text), values[name])
        for name, field in schema.model_fields.items()
    ]
    return func.json_build_object(*chain.from_iterable(entries), type_=JSON)


def build_json_array(elements: Select[Any]) -> ColumnElement[Any]:
    return func.array_to_json(func.array(elements.scalar_subquery()), type_=JSON)


def select_related_json(
    schema: type[Schema], table: FromClause, foreign_key: ColumnElement[UUID]
) -> ScalarSelect[Any]:
    return select(build_json(schema, table)).where(table.c.id == foreign_key).scalar_subquery()


def format_instant(instant: ColumnElement[datetime]) -> ColumnElement[str]:
    """Format `instant` as pydantic does in the API's other responses."""
    return func.to_char(func.timezone("UTC", instant), 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')


def build_message_json(messages: FromClause) -> ColumnElement[Any]:
    return build_json(
        MessageDetail,
        messages,
        sender_name=select(User.name).where(User.id == messages.c.sender_id).scalar_subquery(),
        attachment_ref=messages.c.attachment_id,
        attachment=select_related_json(FileInfo, StoredFile.__table__, messages.c.attachment_id),
        document=select_related_json(MessageDocument, Document.__table__, messages.c.document_id),
        sent_at=format_instant(messages.c.sent_at),
        edited_at=format_instant(messages.c.edited_at),
        state=literal_column("'sent'"),
    )


MESSAGE_JSON = build_message_json(Message.__table__)
SELECT_MESSAGE_JSON = select(cast(MESSAGE_JSON, Text))


async def get_message_json(session: AsyncSession, message_id: UUID) -> str:
    return (await session.scalars(SELECT_MESSAGE_JSON.where(Message.id == message_id))).one()
