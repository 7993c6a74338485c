from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.attendance.models import Office
from behalfly.attendance.schemas import OfficeSummary
from behalfly.core.errors import ConflictError
from behalfly.core.pagination import Page, PageParams, fetch_page


async def list_offices(session: AsyncSession, params: PageParams) -> Page[OfficeSummary]:
    rows, next_cursor = await fetch_page(session, select(Office), params, keys=[Office.name])
    return Page(
        items=[OfficeSummary.model_validate(row[0]) for row in rows], next_cursor=next_cursor
    )


async def find_office(session: AsyncSession, name: str) -> Office | None:
    return await session.scalar(select(Office).where(func.lower(Office.name) == func.lower(name)))


async def create_office(session: AsyncSession, name: str) -> None:
    if await find_office(session, name):
        raise ConflictError("duplicate_office", f"Office already exists: name={name!r}")
    session.add(Office(name=name))
