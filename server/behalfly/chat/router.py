from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Request, Response

from behalfly.auth.dependencies import CurrentClaims, CurrentUser
from behalfly.chat import attachments, conversations, editing, history, sending, unread
from behalfly.chat.schemas import (
    MAX_SEQUENCE,
    ConversationDetail,
    ConversationFilters,
    ConversationPage,
    MessageChanges,
    MessageCreate,
    MessageDetail,
    MessagePage,
    MessageUpdate,
    ReadMarkUpdate,
    UploadedAttachment,
)
from behalfly.core.database import AutocommitSession, DatabaseSession
from behalfly.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from behalfly.files.dependencies import Storage
from behalfly.files.downloads import FileDownload, stream_file
from behalfly.files.uploads import MAX_UPLOAD_BODY_BYTES, build_upload_openapi

router = APIRouter(tags=["chat"])


class SerializedJson(Response):
    """A body that PostgreSQL has serialized."""

    media_type = "application/json"


@router.post(
    "/conversations/{conversation_id}/messages", status_code=201, response_model=MessageDetail
)
async def send_message(
    conversation_id: UUID,
    body: MessageCreate,
    request: Request,
    session: AutocommitSession,
    claims: CurrentClaims,
) -> Response:
    """Repeating a request returns the message that is already stored under its `id`."""
    max_per_minute = request.app.state.settings.max_messages_per_minute
    message_json = await sending.send_message(
        session, claims, conversation_id, body, max_per_minute
    )
    return SerializedJson(message_json, status_code=201)


@router.get("/conversations/{conversation_id}/messages", response_model=MessagePage)
async def list_messages(
    conversation_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    cursor: Annotated[int, Query(ge=1, le=MAX_SEQUENCE)] = MAX_SEQUENCE,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    return SerializedJson(
        await history.get_message_page_json(session, user, conversation_id, cursor, limit)
    )


@router.get("/conversations/{conversation_id}/message-changes", response_model=MessageChanges)
async def list_message_changes(
    conversation_id: UUID,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0, le=MAX_SEQUENCE)],
    session: DatabaseSession,
    user: CurrentUser,
) -> Response:
    return SerializedJson(
        await history.get_message_changes_json(session, user, conversation_id, after_revision)
    )


@router.get("/conversations")
async def list_conversations(
    filters: Annotated[ConversationFilters, Query()], session: DatabaseSession, user: CurrentUser
) -> ConversationPage:
    return await conversations.list_conversations(session, user, filters)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, session: DatabaseSession, user: CurrentUser
) -> ConversationDetail:
    return await conversations.get_conversation(session, user, conversation_id)


@router.put("/conversations/{conversation_id}/read-mark", status_code=204)
async def advance_read_mark(
    conversation_id: UUID,
    body: Annotated[ReadMarkUpdate, Body(default_factory=ReadMarkUpdate)],
    session: DatabaseSession,
    user: CurrentUser,
) -> None:
    await unread.advance_read_mark(session, user, conversation_id, body.last_read_sequence)


@router.post(
    "/conversations/{conversation_id}/attachments",
    status_code=201,
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra=build_upload_openapi(),
)
async def upload_attachment(
    conversation_id: UUID,
    request: Request,
    session: DatabaseSession,
    storage: Storage,
    user: CurrentUser,
) -> UploadedAttachment:
    return await attachments.upload_attachment(session, storage, user, conversation_id, request)


@router.patch("/messages/{message_id}", response_model=MessageDetail)
async def edit_message(
    message_id: UUID, body: MessageUpdate, session: DatabaseSession, user: CurrentUser
) -> Response:
    return SerializedJson(await editing.edit_message(session, user, message_id, body.text))


@router.delete("/messages/{message_id}", response_model=MessageDetail)
async def delete_message(message_id: UUID, session: DatabaseSession, user: CurrentUser) -> Response:
    return SerializedJson(await editing.delete_message(session, user, message_id))


@router.get("/messages/{message_id}/attachment", response_class=FileDownload)
async def download_attachment(
    message_id: UUID, session: DatabaseSession, storage: Storage, user: CurrentUser
) -> FileDownload:
    stored_file = await attachments.get_attachment(session, user, message_id)
    return await stream_file(session, storage, stored_file)
