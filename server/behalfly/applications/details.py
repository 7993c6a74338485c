"""Reads of one application."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from behalfly.applications.corrections import list_corrections
from behalfly.applications.models import Application, StatusChange
from behalfly.applications.schemas import (
    ApplicationDetail,
    ApplicationSummary,
    CorrectionEntry,
    StatusChangeEntry,
    Submission,
)
from behalfly.applications.send_rules import get_send_blocker
from behalfly.applications.statuses import CLOSED_STATUSES, ApplicationStatus, get_next_statuses
from behalfly.core.errors import NotFoundError
from behalfly.documents.models import Document
from behalfly.preferences.service import get_preferences
from behalfly.users.access import require_client_access
from behalfly.users.models import User

_SELECT_WITH_SUBMISSION = (
    select(Application)
    .where(Application.id == bindparam("application_id"))
    .options(
        joinedload(Application.sent_by),
        joinedload(Application.resume).joinedload(Document.file),
        joinedload(Application.cover_letter).joinedload(Document.file),
        joinedload(Application.confirmation),
    )
    .execution_options(populate_existing=True)
)


async def require_application_access(
    session: AsyncSession, user: User, application_id: UUID
) -> User:
    """Return the application's client. Raise 404 if it is unknown, 403 if `user` has no access."""
    client_id = await session.scalar(
        select(Application.client_id).where(Application.id == application_id)
    )
    if client_id is None:
        raise NotFoundError(f"Application not found: application_id={application_id}")
    return await require_client_access(session, user, client_id)


async def list_status_changes(
    session: AsyncSession, application: Application
) -> Sequence[StatusChange]:
    changes = await session.scalars(
        select(StatusChange)
        .where(
            StatusChange.application_id == application.id,
            # Excludes a change that was committed after `application` was read.
            StatusChange.application_version <= application.version,
        )
        .options(joinedload(StatusChange.by_user, innerjoin=True))
        .order_by(StatusChange.application_version)
    )
    return changes.all()


def find_revertible_change(changes: Sequence[StatusChange]) -> StatusChange | None:
    """Return the latest change that is still in effect, unless it is the creation."""
    for change in reversed(changes[1:]):
        if not change.is_revert and not change.is_reverted:
            return change
    return None


async def build_detail(session: AsyncSession, application_id: UUID) -> ApplicationDetail:
    result = await session.scalars(_SELECT_WITH_SUBMISSION, {"application_id": application_id})
    application = result.one()
    changes = await list_status_changes(session, application)
    revertible_change = find_revertible_change(changes)
    corrections = await list_corrections(session, application_id)
    blocker = None
    if application.status is ApplicationStatus.PLANNED:
        preferences = await get_preferences(session, application.client_id)
        blocker = get_send_blocker(application, preferences)
    return ApplicationDetail(
        **dict(ApplicationSummary.model_validate(application)),
        submission=Submission.model_validate(application),
        status_changes=[StatusChangeEntry.model_validate(change) for change in changes],
        corrections=[CorrectionEntry.model_validate(each) for each in corrections],
        next_statuses=list(CLOSED_STATUSES if blocker else get_next_statuses(application.status)),
        send_blocker=blocker,
        revertible_change_id=revertible_change.id if revertible_change else None,
    )
