"""Creation, deactivation and deletion of accounts."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.accounts.schemas import UserCreate
from behalfly.core.errors import ConflictError
from behalfly.users.models import User


async def create_user(session: AsyncSession, fields: UserCreate, password_hash: str | None) -> User:
    user = await session.scalar(
        insert(User)
        .values(**fields.model_dump(by_alias=False), password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_in_use", f"User already exists: email={fields.email}")
    return user
