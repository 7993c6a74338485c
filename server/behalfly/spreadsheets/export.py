import asyncio

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.models import Application, StatusChange
from behalfly.core.csv_format import format_csv
from behalfly.core.dates import select_local_date
from behalfly.spreadsheets.schemas import EXPORT_HEADERS
from behalfly.users.models import User


async def export_applications(session: AsyncSession, client: User) -> bytes:
    last_change_at = (
        select(func.max(StatusChange.at))
        .where(StatusChange.application_id == Application.id)
        .scalar_subquery()
    )
    result = await session.execute(
        select(
            Application.company,
            Application.role_title,
            func.initcap(Application.status),
            Application.applied_at,
            select_local_date(last_change_at, client.timezone),
            Application.job_url,
            Application.salary_note,
            Application.notes,
        )
        .where(Application.client_id == client.id)
        .order_by(Application.filter_date.desc(), Application.company, Application.role_title)
    )
    return await asyncio.to_thread(format_csv, [EXPORT_HEADERS, *result])
