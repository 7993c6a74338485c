"""The record of what was sent: documents, confirmation, sender and time."""

from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.corrections import list_corrections
from behalfly.applications.models import Application, CorrectedField, StatusChange
from behalfly.core.dates import get_day_start, to_local_date
from behalfly.core.errors import InvalidFieldError, NotFoundError
from behalfly.documents.models import Document, DocumentKind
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
    if application.applied_at is None:
        application.applied_at = to_local_date(change.at, client.timezone)
        change.defaulted_applied_at = True
    if application.resume_id is None:
        application.resume_id = await find_resume_id(session, client, application.applied_at)
        change.defaulted_resume = True
    application.sent_at = change.at
    application.sent_by_id = change.by_user_id


async def find_resume_id(session: AsyncSession, client: User, day: date) -> UUID | None:
    """Return the client's latest resume version that existed on `day`."""
    day_end = get_day_start(day + timedelta(days=1), client.timezone)
    resume_ids = await session.scalars(
        select(Document.id)
        .filter_by(client_id=client.id, kind=DocumentKind.RESUME)
        .where(Document.created_at < day_end)
        .order_by(Document.created_at.desc())
        .limit(1)
    )
    return resume_ids.first()


async def clear_submission(
    session: AsyncSession, application: Application, reverted_change: StatusChange
) -> None:
    """Undo `record_submission`, except for the values that the team has corrected since."""
    corrected_fields = {
        correction.field
        for correction in await list_corrections(session, application.id)
        if correction.application_version > reverted_change.application_version
    }
    if reverted_change.defaulted_resume and CorrectedField.RESUME not in corrected_fields:
        application.resume_id = None
    if reverted_change.defaulted_applied_at and CorrectedField.APPLIED_AT not in corrected_fields:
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
