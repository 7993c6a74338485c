"""Application statuses and the transitions between them."""

from enum import StrEnum


class ApplicationStatus(StrEnum):
    PLANNED = "planned"
    APPLIED = "applied"
    SCREENING = "screening"
    INTERVIEW = "interview"
    OFFER = "offer"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


STAGES = (
    ApplicationStatus.PLANNED,
    ApplicationStatus.APPLIED,
    ApplicationStatus.SCREENING,
    ApplicationStatus.INTERVIEW,
    ApplicationStatus.OFFER,
)
SENT_STAGES = STAGES[1:]
CLOSED_STATUSES = (ApplicationStatus.REJECTED, ApplicationStatus.WITHDRAWN)


def get_next_statuses(status: ApplicationStatus) -> tuple[ApplicationStatus, ...]:
    """Return the statuses that `status` may move to. A forward move may skip stages."""
    if status is ApplicationStatus.OFFER:
        return ()
    if status in CLOSED_STATUSES:
        return tuple(closed for closed in CLOSED_STATUSES if closed is not status)
    return STAGES[STAGES.index(status) + 1 :] + CLOSED_STATUSES


def get_initial_stage(status: ApplicationStatus, *, has_applied_date: bool) -> ApplicationStatus:
    """Return the stage that an application created in `status` has reached."""
    if status in STAGES:
        return status
    return ApplicationStatus.APPLIED if has_applied_date else ApplicationStatus.PLANNED
