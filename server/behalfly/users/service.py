from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.users.access import select_accessible_client_ids
from behalfly.users.models import Role, User
from behalfly.users.schemas import UserProfile


async def find_active_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email, User.is_active))


async def load_profile(session: AsyncSession, user: User) -> UserProfile:
    profile = UserProfile.model_validate(user)
    if user.role != Role.ADMIN:
        profile.client_ids = sorted(await session.scalars(select_accessible_client_ids(user)))
    return profile
