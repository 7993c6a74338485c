"""The people of a small London agency."""

from datetime import timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.gateways import Gateways
from behalfly.users.models import Role, TeamType, User
from dev.accounts import create_test_user
from dev.seed.context import SeedContext


async def seed_user(session: AsyncSession, name: str, account_age_days: int, **fields: Any) -> User:
    email = f"{name.split()[0].lower()}@example.com"
    user = await create_test_user(
        session, name=name, email=email, timezone="Europe/London", region="GB", **fields
    )
    user.created_at = get_now() - timedelta(days=account_age_days)
    return user


async def seed_member(
    session: AsyncSession, name: str, team_type: TeamType, clients: list[User]
) -> User:
    return await seed_user(session, name, 400, role=Role.TEAM, team_type=team_type, clients=clients)


async def seed_accounts(session: AsyncSession, gateways: Gateways) -> SeedContext:
    maya = await seed_user(session, "Maya Chen", account_age_days=70)
    jonas = await seed_user(session, "Jonas Adler", account_age_days=84)
    rosa = await seed_user(session, "Rosa Silva", account_age_days=56)
    omar = await seed_user(session, "Omar Karim", account_age_days=0)
    clients = [maya, jonas, rosa, omar]
    return SeedContext(
        session=session,
        gateways=gateways,
        now=get_now(),
        admin=await seed_user(session, "Helen Ward", account_age_days=500, role=Role.ADMIN),
        recruiter=await seed_member(session, "Priya Nair", TeamType.RECRUITER, clients),
        writer=await seed_member(session, "Tom Becker", TeamType.WRITER, clients),
        coach=await seed_member(session, "Daniel Okoro", TeamType.COACH, [maya, jonas, rosa]),
        maya=maya,
        jonas=jonas,
        rosa=rosa,
        new_client=omar,
    )
