"""Bulk insertion of a client's earlier applications."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, Text, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.duplicates import LookupKeys, compute_lookup_keys
from behalfly.applications.events import ApplicationsImported
from behalfly.applications.import_matching import JobIdentity, flag_new_jobs
from behalfly.applications.job_urls import has_board_id, has_posting_id
from behalfly.applications.models import Application, StatusChange
from behalfly.applications.requisition_ids import extract_requisition_key, remove_requisition_note
from behalfly.applications.statuses import ApplicationStatus, get_initial_stage
from behalfly.applications.writes import lock_client_applications
from behalfly.core.dates import get_day_start, get_now, to_local_date
from behalfly.realtime.publishing import publish_to_client
from behalfly.users.models import User


@dataclass
class ImportedApplication:
    """A row whose values satisfy the field types of `ApplicationCreate`."""

    company: str
    role_title: str
    job_url: str | None
    status: ApplicationStatus
    applied_at: date | None
    notes: str = ""
    salary_note: str | None = None
    status_date: date | None = None
    # The label of the link to `job_url`, if it is a URL too.
    label_url: str | None = None
    keys: LookupKeys = field(init=False, repr=False)
    identity: JobIdentity = field(init=False, repr=False)

    def __post_init__(self) -> None:
        self.keys = compute_lookup_keys(self.company, self.role_title, self.job_url)
        label_keys = self.keys
        if self.label_url:
            label_keys = compute_lookup_keys(self.company, self.role_title, self.label_url)
        self.identity = JobIdentity(
            self.keys["company_role_key"],
            self.keys["posting_key"],
            self.applied_at,
            extract_requisition_key(self.notes),
            has_board_id=self.job_url is not None and has_board_id(self.job_url),
            has_posting_id=self.job_url is not None and has_posting_id(self.job_url),
            label_posting_key=label_keys["posting_key"],
            text_requisition_key=extract_requisition_key(remove_requisition_note(self.notes)),
        )


async def import_applications(
    session: AsyncSession,
    user: User,
    client: User,
    rows: Sequence[ImportedApplication],
    *,
    dry_run: bool = False,
    keep_repeats: bool = False,
    allowed_duplicate_ids: Mapping[int, UUID] | None = None,
) -> list[bool]:
    """Insert the rows that the client does not have yet, and return whether each row is new.

    The rows are history: exclusion and approval do not apply, and none counts as sent by the team.
    With `keep_repeats`, a row is compared only with stored applications, not with earlier rows.
    `allowed_duplicate_ids` holds an application id by row index. Those rows count as new even if
    they match, and are inserted unless that id exists.
    """
    if not dry_run:
        await lock_client_applications(session, client.id)
    stored_rows = await session.execute(
        select(
            Application.company_role_key,
            Application.posting_key,
            Application.applied_at,
            Application.notes,
        ).where(Application.client_id == client.id)
    )
    # A generator, so that the notes are searched in the thread.
    stored_jobs = (
        JobIdentity(company_role_key, posting_key, applied_at, extract_requisition_key(notes))
        for company_role_key, posting_key, applied_at, notes in stored_rows
    )
    new_flags = await asyncio.to_thread(
        flag_new_jobs, [row.identity for row in rows], stored_jobs, keep_repeats=keep_repeats
    )
    new_ids = {index: uuid4() for index, is_new in enumerate(new_flags) if is_new}
    new_ids.update(allowed_duplicate_ids or {})
    if new_ids and not dry_run:
        rows_by_id = {new_id: rows[index] for index, new_id in new_ids.items()}
        statement = await asyncio.to_thread(_build_insert, rows_by_id, user, client)
        await session.execute(statement)
        await publish_to_client(session, client.id, ApplicationsImported(client_id=client.id))
    return [index in new_ids for index in range(len(rows))]


def _build_record(row: ImportedApplication, client: User, now: datetime) -> dict[str, Any]:
    updated_at = now
    if changed_on := row.status_date or row.applied_at:
        # Noon falls on the same date for viewers in most other time zones.
        updated_at = min(get_day_start(changed_on, client.timezone) + timedelta(hours=12), now)
    return {
        "client_id": client.id,
        "company": row.company,
        "role_title": row.role_title,
        "job_url": row.job_url,
        "status": row.status,
        "applied_at": row.applied_at,
        "notes": row.notes,
        "salary_note": row.salary_note,
        "is_imported": True,
        "created_on": to_local_date(now, client.timezone),
        "updated_at": updated_at,
        "furthest_stage": get_initial_stage(row.status, has_applied_date=bool(row.applied_at)),
        **row.keys,
    }


def _build_insert(rows: Mapping[UUID, ImportedApplication], user: User, client: User) -> Insert:
    """Build one statement that inserts `rows` and the first status change of each."""
    now = get_now()
    records = [{"id": row_id, **_build_record(row, client, now)} for row_id, row in rows.items()]
    columns = [column(name, Application.__table__.c[name].type) for name in records[0]]
    source = (
        func.json_to_recordset(cast(literal(to_json(records).decode(), Text), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    inserted = (
        insert(Application)
        .from_select(list(records[0]), select(source))
        .on_conflict_do_nothing(index_elements=[Application.id])
        .returning(Application.id, Application.version, Application.status, Application.updated_at)
        .cte()
    )
    return insert(StatusChange).from_select(
        ["application_id", "application_version", "to_status", "at", "id", "by_user_id"],
        select(inserted, func.gen_random_uuid(), literal(user.id)),
    )
