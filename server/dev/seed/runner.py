from sqlalchemy import exists, select

from behalfly.core.database import open_transaction
from behalfly.gateways import Gateways
from behalfly.gateways.object_storage import ObjectStorage
from behalfly.users.models import User
from dev.seed.accounts import seed_accounts
from dev.seed.domains import DOMAIN_SEEDERS


async def seed_database(database_url: str, storage_url: str) -> None:
    """Seed every domain in one transaction, unless the database already has a user."""
    async with open_transaction(database_url) as session:
        if await session.scalar(select(exists(User.id))):
            return
        context = await seed_accounts(session, Gateways(storage=ObjectStorage(storage_url)))
        for seed_domain in DOMAIN_SEEDERS:
            await seed_domain(context)
            await session.flush()
