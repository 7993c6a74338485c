"""The record of what was sent: documents, confirmation, sender and time."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.models import Application, StatusChange
from behalfly.core.dates import to_local_date
from behalfly.core.errors import InvalidFieldError, NotFoundError
from behalfly.documents.models import Document, DocumentKind
from behalfly.documents.service import get_latest_resume_id
from behalfly.files.models import StoredFile
from behalfly.files.service import get_own_upload
from behalfly.users.models import User

_DOCUMENT_KINDS = {"resume_id": DocumentKind.RESUME, "cover_letter_id": DocumentKind.COVER_LETTER}


async def validate_submission_ids(
    session: AsyncSession, user: User, client_id: UUID, values: Mapping[str, Any]
) -> None:
    """Raise 422 if a document or confirmation id in `values` does not belong to the client."""
    for name, kind in _DOCUMENT_KINDS.items():
        if document_id := values.get(name):
            document = await session.get(Document, document_id)
            if document is None or document.client_id != client_id or document.kind != kind:
                raise InvalidFieldError(
                    to_camel(name), f"Client has no such document: id={document_id}, kind={kind}"
                )
    if file_id := values.get("confirmation_id"):
        await get_own_upload(
            session, file_id, uploader_id=user.id, client_id=client_id, field="confirmationId"
        )


async def record_submission(
    session: AsyncSession, application: Application, client: User, change: StatusChange
) -> None:
    if application.resume_id is None:
        application.resume_id = await get_latest_resume_id(session, client.id)
        change.defaulted_resume = True
    if application.applied_at is None:
        application.applied_at = to_local_date(change.at, client.timezone)
        change.defaulted_applied_at = True
    application.sent_at = change.at
    application.sent_by_id = change.by_user_id


def clear_submission(application: Application, reverted_change: StatusChange) -> None:
    if reverted_change.defaulted_resume:
        application.resume_id = None
    if reverted_change.defaulted_applied_at:
        application.applied_at = None
    application.sent_at = None
    application.sent_by_id = None


async def get_confirmation_file(session: AsyncSession, application_id: UUID) -> StoredFile:
    stored_file = await session.scalar(
        select(StoredFile).join(Application.confirmation).where(Application.id == application_id)
    )
    if stored_file is None:
        raise NotFoundError(f"Application has no confirmation: application_id={application_id}")
    return stored_file
