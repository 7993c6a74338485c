"""Deletion from the development seed, which has records in every domain."""

import pytest
from sqlalchemy import func, select

from behalfly.accounts.service import delete_user, get_user_by_email
from behalfly.core.database import create_engine, create_session_factory
from behalfly.core.discovery import import_domain_modules
from behalfly.core.models import Base
from behalfly.files.cleanup import delete_unused_files
from behalfly.files.models import StoredFile
from behalfly.gateways.object_storage import ObjectStorage
from dev.databases import create_temporary_database
from dev.seed.runner import seed_database

EXPIRING_TABLES = {"notification_outbox", "rate_limit_windows", "realtime_event_log"}


@pytest.fixture(scope="module")
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("seed_storage")


@pytest.fixture(scope="module")
async def seed_sessions(storage_directory):
    import_domain_modules("models")
    with create_temporary_database() as database_url:
        await seed_database(database_url, storage_directory.as_uri())
        engine = create_engine(database_url)
        yield create_session_factory(engine)
        await engine.dispose()


async def count_rows_by_table(session):
    return {
        name: await session.scalar(select(func.count()).select_from(table))
        for name, table in Base.metadata.tables.items()
        if name != "realtime_event_log"
    }


async def list_tables_containing(session, text):
    return {
        name
        for name, table in Base.metadata.tables.items()
        if text in str([tuple(row) for row in await session.execute(select(table))])
    }


async def test_deleted_client_is_in_no_permanent_table(seed_sessions):
    async with seed_sessions() as session:
        maya = await get_user_by_email(session, "maya@example.com")
        assert {"applications", "messages"} <= await list_tables_containing(session, str(maya.id))

        await delete_user(session, maya)

        assert await list_tables_containing(session, str(maya.id)) <= EXPIRING_TABLES


async def test_only_the_deleted_clients_files_are_removed(seed_sessions, storage_directory):
    async with seed_sessions.begin() as session:
        jonas = await get_user_by_email(session, "jonas@example.com")
        files = (await session.scalars(select(StoredFile))).all()
        expected_keys = {file.storage_key for file in files if file.client_id != jonas.id}
        assert len(expected_keys) < len(files)
        await delete_user(session, jonas)

    await delete_unused_files(seed_sessions, ObjectStorage(storage_directory.as_uri()))

    assert {path.name for path in storage_directory.iterdir()} == expected_keys


@pytest.mark.parametrize("email", ["priya@example.com", "tom@example.com", "daniel@example.com"])
async def test_deleting_a_team_member_keeps_the_clients_history(seed_sessions, email):
    async with seed_sessions() as session:
        counts_before = await count_rows_by_table(session)

        await delete_user(session, await get_user_by_email(session, email))

        counts_after = await count_rows_by_table(session)

    assert dict(counts_before.items() - counts_after.items()).keys() == {"assignments"}


async def test_deleted_team_member_cannot_sign_in(run_command, recruiter, log_in):
    await run_command("delete-user", "--email", recruiter.email, "--yes")

    assert (await log_in(recruiter.email)).status_code == 401


async def test_email_of_a_deleted_team_member_can_be_reused(run_command, recruiter, create_user):
    await run_command("delete-user", "--email", recruiter.email, "--yes")

    assert (await create_user(email=recruiter.email)).id != recruiter.id


async def test_declined_confirmation_deletes_nothing(run_command, client, log_in):
    await run_command("delete-user", "--email", client.email, input="n\n")

    assert (await log_in(client.email)).status_code == 200
