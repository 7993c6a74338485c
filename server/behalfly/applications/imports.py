"""Bulk insertion of a client's earlier applications."""

import asyncio
from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from itertools import compress
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, Text, cast, column, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.duplicates import LookupKeys, compute_lookup_keys
from behalfly.applications.events import ApplicationsImported
from behalfly.applications.models import Application, StatusChange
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
    keys: LookupKeys = field(init=False, repr=False)

    def __post_init__(self) -> None:
        self.keys = compute_lookup_keys(self.company, self.role_title, self.job_url)


class _JobSet:
    """Jobs are equal by posting, or by `name_key` unless they have two different postings."""

    def __init__(self, jobs: Iterable[tuple[UUID, UUID | None]] = ()) -> None:
        self._posting_keys: set[UUID | None] = set()
        self._posting_keys_by_name: dict[Hashable, set[UUID | None]] = defaultdict(set)
        for name_key, posting_key in jobs:
            self.add(name_key, posting_key)

    def add(self, name_key: Hashable, posting_key: UUID | None) -> None:
        self._posting_keys.add(posting_key)
        self._posting_keys_by_name[name_key].add(posting_key)

    def contains(self, name_key: Hashable, posting_key: UUID | None) -> bool:
        if posting_key is None:
            return bool(self._posting_keys_by_name[name_key])
        return posting_key in self._posting_keys or None in self._posting_keys_by_name[name_key]


async def import_applications(
    session: AsyncSession,
    user: User,
    client: User,
    rows: Sequence[ImportedApplication],
    *,
    dry_run: bool = False,
    keep_repeats: bool = False,
) -> list[bool]:
    """Insert the rows that the client does not have yet, and return whether each row is new.

    The rows are history: exclusion and approval do not apply, and none counts as sent by the team.
    With `keep_repeats`, a row is compared only with stored applications, not with earlier rows.
    """
    if not dry_run:
        await lock_client_applications(session, client.id)
    stored_keys = await session.execute(
        select(Application.company_role_key, Application.posting_key).where(
            Application.client_id == client.id
        )
    )
    new_flags = await asyncio.to_thread(_flag_new_rows, rows, stored_keys, keep_repeats)
    if any(new_flags) and not dry_run:
        statement = await asyncio.to_thread(_build_insert, compress(rows, new_flags), user, client)
        await session.execute(statement)
        await publish_to_client(session, client.id, ApplicationsImported(client_id=client.id))
    return new_flags


def _flag_new_rows(
    rows: Sequence[ImportedApplication],
    stored_keys: Iterable[tuple[UUID, UUID | None]],
    keep_repeats: bool,
) -> list[bool]:
    stored_jobs = _JobSet(stored_keys)
    file_jobs = _JobSet()
    new_flags = []
    for row in rows:
        name_key, posting_key = row.keys["company_role_key"], row.keys["posting_key"]
        # Within one file, the same company and role on another date is a second application.
        dated_key = (name_key, row.applied_at)
        is_repeat = not keep_repeats and file_jobs.contains(dated_key, posting_key)
        is_new = not is_repeat and not stored_jobs.contains(name_key, posting_key)
        if is_new:
            file_jobs.add(dated_key, posting_key)
        new_flags.append(is_new)
    return new_flags


def _build_record(row: ImportedApplication, client: User, now: datetime) -> dict[str, Any]:
    updated_at = now
    if changed_on := row.status_date or row.applied_at:
        # Noon falls on the same date for viewers in most other time zones.
        updated_at = min(get_day_start(changed_on, client.timezone) + timedelta(hours=12), now)
    return {
        "id": uuid4(),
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


def _build_insert(rows: Iterable[ImportedApplication], user: User, client: User) -> Insert:
    """Build one statement that inserts `rows` and the first status change of each."""
    now = get_now()
    records = [_build_record(row, client, now) for row in rows]
    columns = [column(name, Application.__table__.c[name].type) for name in records[0]]
    source = (
        func.json_to_recordset(cast(literal(to_json(records).decode(), Text), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    inserted = (
        insert(Application)
        .from_select(list(records[0]), select(source))
        .returning(Application.id, Application.version, Application.status, Application.updated_at)
        .cte()
    )
    return insert(StatusChange).from_select(
        ["application_id", "application_version", "to_status", "at", "id", "by_user_id"],
        select(inserted, func.gen_random_uuid(), literal(user.id)),
    )
