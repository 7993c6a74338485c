from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, defer, joinedload

from behalfly.core.errors import ConflictError, NotFoundError
from behalfly.core.pagination import Page, fetch_page
from behalfly.documents.events import DocumentCreated
from behalfly.documents.models import Document, DocumentKind
from behalfly.documents.schemas import DocumentCreate, DocumentFilters, DocumentSummary
from behalfly.files.models import StoredFile
from behalfly.notifications.outbox import Push, enqueue_push
from behalfly.realtime.publishing import publish_to_client
from behalfly.users.access import require_client_access
from behalfly.users.models import User

KIND_NAMES = {
    DocumentKind.RESUME: "Resume",
    DocumentKind.COVER_LETTER: "Cover letter",
    DocumentKind.PROFILE: "Profile rewrite",
}


async def list_documents(
    session: AsyncSession, user: User, client_id: UUID, filters: DocumentFilters
) -> Page[DocumentSummary]:
    await require_client_access(session, user, client_id)
    statement = (
        _select_documents().options(defer(Document.notes)).where(Document.client_id == client_id)
    )
    if filters.kind:
        statement = statement.where(Document.kind == filters.kind)
    if filters.title:
        statement = statement.where(Document.title == filters.title)
    if filters.latest:
        statement = statement.where(~_has_next_version())
    rows, next_cursor = await fetch_page(
        session, statement, filters, keys=[Document.created_at, Document.id], descending=True
    )
    return Page(
        items=[DocumentSummary.model_validate(row[0]) for row in rows], next_cursor=next_cursor
    )


async def get_document(session: AsyncSession, user: User, document_id: UUID) -> Document:
    document = await session.scalar(_select_documents().where(Document.id == document_id))
    if document is None:
        raise NotFoundError(f"Document not found: document_id={document_id}")
    await require_client_access(session, user, document.client_id)
    return document


async def create_document(
    session: AsyncSession, author: User, client_id: UUID, fields: DocumentCreate, file: StoredFile
) -> Document:
    title, version = await _allocate_version(
        session, client_id, fields.kind, fields.title or KIND_NAMES[fields.kind]
    )
    if stored := await session.scalar(_select_documents().where(Document.id == fields.id)):
        if (stored.client_id, stored.created_by) != (client_id, author.id):
            raise ConflictError("id_in_use", f"Another document has this id: id={fields.id}")
        return stored
    document = Document(
        id=fields.id,
        client_id=client_id,
        kind=fields.kind,
        title=title,
        version=version,
        notes=fields.notes,
        file=file,
        author=author,
    )
    session.add(document)
    await session.flush()
    await publish_to_client(
        session, client_id, DocumentCreated(client_id=client_id, document_id=document.id)
    )
    await enqueue_push(session, [client_id], _build_push(document))
    return document


def _select_documents() -> Select[Document]:
    return select(Document).options(joinedload(Document.file), joinedload(Document.author))


def _has_next_version() -> ColumnElement[bool]:
    successor = aliased(Document)
    return exists().where(
        successor.client_id == Document.client_id,
        successor.kind == Document.kind,
        successor.title == Document.title,
        successor.version > Document.version,
    )


async def _allocate_version(
    session: AsyncSession, client_id: UUID, kind: DocumentKind, title: str
) -> tuple[str, int]:
    """Return the title and next version of the history that matches `title` in any letter case."""
    # Locking the client's row serializes simultaneous uploads until this transaction ends.
    await session.execute(
        select(User.id).where(User.id == client_id).with_for_update(key_share=True)
    )
    latest = await session.scalar(
        select(Document)
        .where(
            Document.client_id == client_id,
            Document.kind == kind,
            func.lower(Document.title) == func.lower(title),
        )
        .order_by(Document.version.desc())
        .limit(1)
    )
    return (latest.title, latest.version + 1) if latest else (title, 1)


def _build_push(document: Document) -> Push:
    return Push(
        title=f"New {KIND_NAMES[document.kind].lower()}",
        body=f"{document.author.name} added “{document.title}”, version {document.version}.",
        data={"type": "document", "documentId": str(document.id)},
        client_id=document.client_id,
    )
