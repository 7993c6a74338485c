from typing import TypedDict
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.job_urls import normalize_job_url
from behalfly.applications.listing import SELECT_SUMMARIES
from behalfly.applications.models import Application
from behalfly.applications.schemas import ApplicationSummary
from behalfly.core.errors import ConflictError
from behalfly.preferences.normalization import fold_text, normalize_company, normalize_role

# Unicode normalization can lengthen text, and an index entry holds 2,704 bytes at most.
MAX_SEARCH_TEXT_LENGTH = 500


class LookupKeys(TypedDict):
    """The `Application` columns that the duplicate check and the search compare."""

    company_role_key: UUID
    posting_key: UUID | None
    search_text: str


def compute_lookup_keys(company: str, role_title: str, job_url: str | None) -> LookupKeys:
    company_role = f"{normalize_company(company)}\n{normalize_role(role_title)}"
    return LookupKeys(
        company_role_key=uuid5(NAMESPACE_URL, company_role),
        posting_key=uuid5(NAMESPACE_URL, normalize_job_url(job_url)) if job_url else None,
        search_text=fold_text(f"{company} {role_title}")[:MAX_SEARCH_TEXT_LENGTH],
    )


async def find_duplicate(
    session: AsyncSession, client_id: UUID, keys: LookupKeys, edited: Application | None = None
) -> ApplicationSummary | None:
    """Return the client's application with the same posting, or else the same company and role.

    A key that `edited` already has is skipped, so an accepted duplicate stays editable.
    """
    for name in ("posting_key", "company_role_key"):
        if keys[name] is None or (edited and getattr(edited, name) == keys[name]):
            continue
        result = await session.execute(
            SELECT_SUMMARIES.filter_by(client_id=client_id, **{name: keys[name]}).limit(1)
        )
        if row := result.first():
            return ApplicationSummary.model_validate(row)
    return None


async def require_no_duplicate(
    session: AsyncSession, client_id: UUID, keys: LookupKeys, edited: Application | None = None
) -> None:
    if duplicate := await find_duplicate(session, client_id, keys, edited):
        raise ConflictError(
            "duplicate_application",
            f"Client already has this posting or role: application_id={duplicate.id}",
            existing=duplicate,
        )
