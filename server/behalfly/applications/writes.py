"""The steps that begin and end every write to an application."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.details import build_detail, require_application_access
from behalfly.applications.events import ApplicationUpdated
from behalfly.applications.models import Application
from behalfly.applications.schemas import ApplicationDetail
from behalfly.core.dates import get_now
from behalfly.core.errors import ConflictError
from behalfly.realtime.publishing import publish_to_client
from behalfly.users.models import User


async def lock_client_applications(session: AsyncSession, client_id: UUID) -> None:
    """Serialize writes to one client's applications until the transaction ends.

    Row locks cannot protect the duplicate check, because it depends on rows that do not exist yet.
    """
    lock_key = func.hashtextextended(f"applications:{client_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def lock_application(
    session: AsyncSession, user: User, application_id: UUID, base_version: int | None = None
) -> tuple[Application, User]:
    """Authorize `user`, take the lock, and return the current application and its client."""
    client = await require_application_access(session, user, application_id)
    await lock_client_applications(session, client.id)
    application = await session.get_one(Application, application_id, populate_existing=True)
    if base_version not in (None, application.version):
        raise ConflictError(
            "stale_version",
            f"Application changed: version={base_version}, current_version={application.version}",
            current=await build_detail(session, application_id),
        )
    return application, client


def mark_changed(application: Application) -> None:
    application.version += 1
    application.updated_at = get_now()


async def finish_write(session: AsyncSession, application: Application) -> ApplicationDetail:
    event = ApplicationUpdated(
        client_id=application.client_id, application_id=application.id, version=application.version
    )
    await publish_to_client(session, application.client_id, event)
    return await build_detail(session, application.id)
