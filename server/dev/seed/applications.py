import re
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from behalfly.applications.duplicates import compute_lookup_keys
from behalfly.applications.models import Application, StatusChange
from behalfly.applications.statuses import STAGES, ApplicationStatus
from behalfly.core.dates import get_day_start, to_local_date
from behalfly.documents.models import Document, DocumentKind
from behalfly.files.content_types import PDF_OR_IMAGE
from behalfly.files.service import store_file
from behalfly.preferences.models import SearchPreferences
from behalfly.users.models import User
from dev.seed.application_data import JONAS_JOBS, MAYA_JOBS, ROSA_JOBS, Job
from dev.seed.context import SeedContext
from dev.seed.pdf import render_pdf


async def seed_applications(context: SeedContext) -> None:
    seed_preferences(context)
    await seed_jobs(context, context.maya, MAYA_JOBS)
    await seed_jobs(context, context.jonas, JONAS_JOBS)
    await seed_jobs(context, context.rosa, ROSA_JOBS)


def seed_preferences(context: SeedContext) -> None:
    maya_preferences = SearchPreferences(
        client_id=context.maya.id,
        target_roles=["Senior Product Designer", "Design Lead"],
        locations=["London", "Cambridge"],
        work_arrangements=["remote", "hybrid"],
        minimum_salary="£85,000",
        excluded_companies=["Carewell Clinics", "Meta"],
        version=1,
    )
    jonas_preferences = SearchPreferences(
        client_id=context.jonas.id,
        target_roles=["Senior Backend Engineer", "Staff Engineer"],
        work_arrangements=["remote"],
        minimum_salary="£100,000",
        version=1,
    )
    rosa_preferences = SearchPreferences(
        client_id=context.rosa.id,
        target_roles=["Data Analyst"],
        locations=["Manchester"],
        version=1,
    )
    context.session.add_all([maya_preferences, jonas_preferences, rosa_preferences])


async def seed_jobs(context: SeedContext, client: User, jobs: Sequence[Job]) -> None:
    result = await context.session.scalars(
        select(Document).filter_by(client_id=client.id).order_by(Document.created_at)
    )
    documents = result.all()
    changes: list[StatusChange] = []
    for index, job in enumerate(jobs):
        history = {
            ApplicationStatus(status): get_change_time(context, client, age_days, index)
            for status, age_days in job.history.items()
        }
        application = build_application(client, job, history)
        if sent_at := history.get(ApplicationStatus.APPLIED):
            application.applied_at = to_local_date(sent_at, client.timezone)
            application.sent_at = sent_at
            application.sent_by_id = context.recruiter.id
            attach_documents(application, [each for each in documents if each.created_at < sent_at])
        if job.has_confirmation:
            application.confirmation_id = await store_confirmation(context, client, job)
        context.session.add(application)
        changes += build_status_changes(application, history, context.recruiter)
    await context.session.flush()
    context.session.add_all(changes)


def get_change_time(context: SeedContext, client: User, age_days: int, job_index: int) -> datetime:
    """Return a past time, in office hours where possible. Earlier jobs get later times."""
    day = to_local_date(context.now, client.timezone) - timedelta(days=age_days)
    closing_time = get_day_start(day, client.timezone) + timedelta(hours=17)
    return min(closing_time, context.now) - timedelta(minutes=2 + 9 * job_index)


def build_application(
    client: User, job: Job, history: dict[ApplicationStatus, datetime]
) -> Application:
    slug = re.sub(r"\W+", "-", f"{job.company} {job.role_title}").lower()
    job_url = f"https://jobs.example.com/{slug}"
    updated_at = max(history.values())
    return Application(
        **compute_lookup_keys(job.company, job.role_title, job_url),
        id=uuid4(),
        client_id=client.id,
        company=job.company,
        role_title=job.role_title,
        job_url=job_url,
        status=list(history)[-1],
        furthest_stage=[status for status in history if status in STAGES][-1],
        notes=job.notes,
        salary_note=job.salary_note,
        created_on=to_local_date(min(history.values()), client.timezone),
        updated_at=updated_at,
        version=len(history),
        approval=job.approval,
        approval_updated_at=updated_at if job.approval else None,
        is_approval_explicit=job.approval is not None,
        decline_reason=job.decline_reason,
    )


def attach_documents(application: Application, documents: Sequence[Document]) -> None:
    for document in documents:
        if document.kind is DocumentKind.RESUME:
            application.resume_id = document.id
        elif document.title == application.company:
            application.cover_letter_id = document.id


async def store_confirmation(context: SeedContext, client: User, job: Job) -> UUID:
    stored_file = await store_file(
        context.session,
        context.gateways.storage,
        render_pdf(job.company, f"Thank you for applying to be our {job.role_title}."),
        name=f"{job.company} confirmation.pdf",
        accepted_types=PDF_OR_IMAGE,
        client_id=client.id,
        uploader_id=context.recruiter.id,
    )
    return stored_file.id


def build_status_changes(
    application: Application, history: dict[ApplicationStatus, datetime], author: User
) -> list[StatusChange]:
    from_statuses = [None, *history]
    return [
        StatusChange(
            application_id=application.id,
            application_version=index + 1,
            from_status=from_statuses[index],
            to_status=to_status,
            by_user_id=author.id,
            at=changed_at,
        )
        for index, (to_status, changed_at) in enumerate(history.items())
    ]
