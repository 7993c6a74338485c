from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.filters import ApplicationFilters, build_conditions, validate_date_ranges
from behalfly.applications.models import Application
from behalfly.applications.schemas import ApplicationPage, ApplicationSummary
from behalfly.core.pagination import fetch_page

SELECT_SUMMARIES = select(*(getattr(Application, name) for name in ApplicationSummary.model_fields))


async def list_applications(
    session: AsyncSession, client_id: UUID, filters: ApplicationFilters
) -> ApplicationPage:
    """Return a page of the client's applications, most recently changed first."""
    validate_date_ranges(filters)
    conditions = [Application.client_id == client_id, *build_conditions(filters)]

    # Selecting only ids keeps the scan inside the index, however few rows match.
    id_rows, next_cursor = await fetch_page(
        session,
        select(Application.id).where(*conditions),
        filters,
        keys=[Application.updated_at, Application.id],
        descending=True,
    )
    rows = await session.execute(
        SELECT_SUMMARIES.where(Application.id.in_([row.id for row in id_rows])).order_by(
            Application.updated_at.desc(), Application.id.desc()
        )
    )
    items = [ApplicationSummary.model_validate(row) for row in rows.mappings()]

    if filters.cursor is not None:
        total_count = None
    elif next_cursor is None:
        total_count = len(items)
    else:
        total_count = await session.scalar(select(func.count()).where(*conditions))
    return ApplicationPage(items=items, next_cursor=next_cursor, total_count=total_count)
