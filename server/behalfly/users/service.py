from sqlalchemy import select
from sqlalchemy.exc import DataError
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now, select_local_date
from behalfly.core.errors import InvalidFieldError
from behalfly.users.access import select_accessible_client_ids
from behalfly.users.models import Role, User
from behalfly.users.schemas import UserProfile


async def find_active_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email, User.is_active))


async def load_profile(session: AsyncSession, user: User) -> UserProfile:
    profile = UserProfile.model_validate(user)
    if user.role == Role.CLIENT:
        profile.client_ids = [user.id]
    elif user.role == Role.TEAM:
        profile.client_ids = sorted(await session.scalars(select_accessible_client_ids(user)))
    return profile


async def require_database_timezone(session: AsyncSession, timezone: str) -> None:
    """Refuse a zone that is newer than PostgreSQL's data: it would fail queries across users."""
    try:
        await session.execute(select(select_local_date(get_now(), timezone)))
    except DataError as error:
        raise InvalidFieldError(
            "timezone", f"Time zone is unknown to PostgreSQL: name={timezone}"
        ) from error
