"""The record of edits to an application after it was sent, which the client can see."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from behalfly.applications.models import Application, CorrectedField, Correction
from behalfly.documents.models import Document
from behalfly.files.models import StoredFile
from behalfly.users.models import User


async def record_corrections(
    session: AsyncSession, application: Application, user: User, field_names: Collection[str]
) -> None:
    """Record the current values of `field_names`, which the caller is about to change."""
    for field in CorrectedField:
        # A confirmation normally arrives after sending, so the first one corrects nothing.
        is_first_confirmation = (
            field is CorrectedField.CONFIRMATION and not application.confirmation_id
        )
        if field not in field_names or is_first_confirmation:
            continue
        correction = Correction(
            application_id=application.id,
            application_version=application.version,
            field=field,
            previous_value=await _format_value(session, application, field),
            by_user_id=user.id,
            at=application.updated_at,
        )
        session.add(correction)


async def list_corrections(session: AsyncSession, application_id: UUID) -> Sequence[Correction]:
    corrections = await session.scalars(
        select(Correction)
        .where(Correction.application_id == application_id)
        .options(joinedload(Correction.by_user, innerjoin=True))
        .order_by(Correction.application_version, Correction.field)
    )
    return corrections.all()


async def _format_value(
    session: AsyncSession, application: Application, field: CorrectedField
) -> str | None:
    value = getattr(application, field)
    if value is None:
        return None
    if field is CorrectedField.CONFIRMATION:
        return (await session.get_one(StoredFile, value)).name
    if field in (CorrectedField.RESUME, CorrectedField.COVER_LETTER):
        document = await session.get_one(Document, value)
        return f"{document.title}, version {document.version}"
    return str(value)
