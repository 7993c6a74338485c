"""The client's conditions for sending an application: no excluded company, and approval."""

from behalfly.applications.models import Application, ApprovalState
from behalfly.applications.schemas import SendBlocker
from behalfly.core.errors import ForbiddenError
from behalfly.preferences.schemas import SearchPreferencesDetail


def get_send_blocker(
    application: Application, preferences: SearchPreferencesDetail
) -> SendBlocker | None:
    if preferences.excludes_company(application.company):
        return SendBlocker.COMPANY_EXCLUDED
    if application.approval is ApprovalState.PENDING:
        return SendBlocker.APPROVAL_PENDING
    if application.approval is ApprovalState.DECLINED:
        return SendBlocker.APPROVAL_DECLINED
    needs_approval = preferences.requires_approval or application.is_approval_explicit
    if needs_approval and application.approval is None:
        return SendBlocker.APPROVAL_REQUIRED
    return None


def require_sendable(application: Application, preferences: SearchPreferencesDetail) -> None:
    if blocker := get_send_blocker(application, preferences):
        raise ForbiddenError(
            blocker, f"Application cannot be sent: company={application.company}, cause={blocker}"
        )


def require_allowed_company(company: str, preferences: SearchPreferencesDetail) -> None:
    if preferences.excludes_company(company):
        raise ForbiddenError(
            SendBlocker.COMPANY_EXCLUDED, f"Client has excluded the company: company={company}"
        )
