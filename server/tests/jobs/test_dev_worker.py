import sys

import psycopg
import pytest

from behalfly.core.database import open_transaction
from behalfly.notifications.outbox import enqueue_mail
from dev.accounts import create_test_user
from dev.databases import create_temporary_database
from dev.processes import ChildProcess, wait_until


@pytest.fixture(scope="module")
def worker_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
async def worker_output(worker_database_url, tmp_path_factory, pytestconfig):
    """Run the dev worker until it has handled one queued mail."""
    async with open_transaction(worker_database_url) as session:
        user = await create_test_user(session, email="zoe@example.com")
        await enqueue_mail(session, user, subject="Your code", text="Use 123456")
    async with ChildProcess(
        "worker",
        [sys.executable, "-m", "dev.worker"],
        tmp_path_factory.mktemp("worker"),
        {"DATABASE_URL": worker_database_url, "PYTHONPATH": str(pytestconfig.rootpath)},
    ) as worker:
        await wait_until(
            lambda: "Mail to" in worker.read_log() or not worker.is_running, "the worker prints"
        )
    return worker.read_log()


def test_dev_worker_prints_queued_mail(worker_output):
    assert "Mail to zoe@example.com: Your code\n\nUse 123456" in worker_output


@pytest.mark.usefixtures("worker_output")
def test_broker_tables_are_outside_the_migrated_schema(worker_database_url):
    with psycopg.connect(worker_database_url) as connection:
        schemas = connection.execute(
            "SELECT DISTINCT schemaname FROM pg_tables WHERE tablename ~ '^kombu_'"
        ).fetchall()

    assert schemas == [("broker",)]
