import sys

from behalfly.core.database import open_transaction
from behalfly.notifications.outbox import enqueue_mail
from dev.accounts import create_test_user
from dev.databases import create_temporary_database
from dev.processes import ChildProcess, wait_until


async def test_dev_worker_prints_queued_mail_with_only_postgresql(tmp_path, pytestconfig):
    with create_temporary_database() as database_url:
        async with open_transaction(database_url) as session:
            user = await create_test_user(session)
            await enqueue_mail(session, user, subject="Your code", text="Use 123456")
        environment = {"DATABASE_URL": database_url, "PYTHONPATH": str(pytestconfig.rootpath)}
        worker = ChildProcess("worker", [sys.executable, "-m", "dev.worker"], tmp_path, environment)

        async with worker:
            await wait_until(
                lambda: "Mail to" in worker.read_log() or not worker.is_running, "the worker prints"
            )

    assert f"Mail to {user.email}: Your code\n\nUse 123456" in worker.read_log()
