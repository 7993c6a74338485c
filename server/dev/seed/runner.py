from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.database import create_engine
from behalfly.gateways import Gateways
from behalfly.gateways.object_storage import ObjectStorage
from behalfly.users.models import User
from dev.seed.accounts import seed_accounts
from dev.seed.domains import DOMAIN_SEEDERS


async def seed_domains(session: AsyncSession, storage_url: str) -> None:
    context = await seed_accounts(session, Gateways(storage=ObjectStorage(storage_url)))
    for seed_domain in DOMAIN_SEEDERS:
        await seed_domain(context)
        await session.flush()


async def seed_database(database_url: str, storage_url: str) -> None:
    """Seed every domain in one transaction, unless the database already has a user."""
    engine = create_engine(database_url)
    try:
        # The session joins the connection's transaction, which a service's commit does not end.
        async with (
            engine.begin() as connection,
            AsyncSession(connection, expire_on_commit=False) as session,
        ):
            if not await session.scalar(select(exists(User.id))):
                await seed_domains(session, storage_url)
    finally:
        await engine.dispose()
