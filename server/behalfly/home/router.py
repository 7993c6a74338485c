from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from behalfly.auth.dependencies import ClientUser, StaffUser
from behalfly.core.database import DatabaseSession
from behalfly.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from behalfly.home import attention, clients, service
from behalfly.home.schemas import AttentionItems, ClientFilters, ClientHome, ClientSummary, TeamHome

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_client_home(session: DatabaseSession, client: ClientUser) -> ClientHome:
    return await service.get_client_home(session, client)


@router.get("/team-home")
async def get_team_home(session: DatabaseSession, member: StaffUser) -> TeamHome:
    return await service.get_team_home(session, member)


@router.get("/attention-items")
async def get_attention_items(
    session: DatabaseSession,
    member: StaffUser,
    limit: Annotated[
        int, Query(ge=1, le=MAX_PAGE_SIZE, description="Per kind.")
    ] = DEFAULT_PAGE_SIZE,
) -> AttentionItems:
    return await attention.get_attention_items(session, member, limit)


@router.get("/clients")
async def list_clients(
    filters: Annotated[ClientFilters, Query()], session: DatabaseSession, member: StaffUser
) -> Page[ClientSummary]:
    return await clients.list_clients(session, member, filters)


@router.get("/clients/{client_id}")
async def get_client(client_id: UUID, session: DatabaseSession, member: StaffUser) -> ClientSummary:
    return await clients.get_client(session, member, client_id)
