from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.models import AuthSession
from behalfly.auth.sessions import RevokedSessionError
from behalfly.notifications.models import PushToken
from behalfly.notifications.schemas import PushTokenRegistration


async def register_push_token(
    session: AsyncSession, session_id: UUID, registration: PushTokenRegistration
) -> None:
    """Make the token the only one of `session_id`, and take it from any other session."""
    # The lock orders this call with the session's other registrations and with its revocation.
    if await session.get(AuthSession, session_id, with_for_update=True) is None:
        raise RevokedSessionError(session_id)
    await session.execute(delete(PushToken).where(PushToken.session_id == session_id))
    statement = insert(PushToken).values(session_id=session_id, **registration.model_dump())
    await session.execute(
        statement.on_conflict_do_update(index_elements=["token"], set_=statement.excluded)
    )
