"""Accounts whose password is `TEST_PASSWORD`."""

from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.accounts.assignments import assign_member
from behalfly.accounts.schemas import UserCreate
from behalfly.accounts.service import create_user
from behalfly.auth.passwords import hash_password
from behalfly.users.models import Role, User
from dev.settings import PASSWORD_HASH_ROUNDS, TEST_PASSWORD


async def create_test_user(
    session: AsyncSession, clients: Iterable[User] = (), **fields: Any
) -> User:
    """Create a user from `UserCreate` fields, and assign the user to `clients`."""
    defaults = {"email": f"{uuid4().hex}@example.com", "name": "Maya Chen", "role": Role.CLIENT}
    password_hash = await hash_password(TEST_PASSWORD, PASSWORD_HASH_ROUNDS)
    user = await create_user(session, UserCreate.model_validate(defaults | fields), password_hash)
    for client in clients:
        await assign_member(session, client, user)
    return user
