from typing import Any
from uuid import UUID

from fastapi import APIRouter

from behalfly.accounts.assignments import assign_member, unassign_member
from behalfly.auth.schemas import SessionTokens
from behalfly.auth.sessions import revoke_user_sessions, start_session
from behalfly.core.database import DatabaseSession
from behalfly.core.settings import AppSettings
from behalfly.users.models import User
from dev.accounts import create_test_user
from dev.settings import TEST_PASSWORD

router = APIRouter()


class SignedInAccount(SessionTokens):
    password: str = TEST_PASSWORD


@router.post("/users", status_code=201)
async def create_account(
    fields: dict[str, Any], session: DatabaseSession, settings: AppSettings
) -> SignedInAccount:
    """Create a signed-in user from optional `UserCreate` fields and `clientIds`."""
    client_ids = fields.pop("clientIds", [])
    clients = [await session.get_one(User, UUID(client_id)) for client_id in client_ids]
    user = await create_test_user(session, clients, **fields)
    return SignedInAccount.model_validate(await start_session(session, settings, user.id))


@router.delete("/users/{user_id}/sessions", status_code=204)
async def delete_sessions(user_id: UUID, session: DatabaseSession) -> None:
    await revoke_user_sessions(session, user_id)


@router.put("/clients/{client_id}/members/{member_id}", status_code=204)
async def create_assignment(client_id: UUID, member_id: UUID, session: DatabaseSession) -> None:
    client = await session.get_one(User, client_id)
    await assign_member(session, client, await session.get_one(User, member_id))


@router.delete("/clients/{client_id}/members/{member_id}", status_code=204)
async def delete_assignment(client_id: UUID, member_id: UUID, session: DatabaseSession) -> None:
    client = await session.get_one(User, client_id)
    await unassign_member(session, client, await session.get_one(User, member_id))
