"""`python -m dev.prepare`: create, migrate and seed the development database."""

import asyncio

from sqlalchemy import select

from behalfly.core.database import open_transaction
from behalfly.migrations.runner import migrate_database
from behalfly.users.models import User
from dev.databases import create_database_if_missing
from dev.seed.runner import seed_database
from dev.settings import DATABASE_URL, STORAGE_URL, TEST_PASSWORD


async def print_test_logins() -> None:
    async with open_transaction(DATABASE_URL) as session:
        users = await session.scalars(
            select(User)
            .where(User.is_active, User.email.endswith("@example.com"))
            .order_by(User.role, User.created_at)
        )
        print(f"Test logins (password: {TEST_PASSWORD})")
        for user in users:
            print(f"  {user.email:<22}{user.name:<15}{user.team_type or user.role}")


if __name__ == "__main__":
    create_database_if_missing(DATABASE_URL)
    migrate_database(DATABASE_URL)
    asyncio.run(seed_database(DATABASE_URL, STORAGE_URL))
    asyncio.run(print_test_logins())
