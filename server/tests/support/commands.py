import asyncio

import pytest
from click.testing import CliRunner

from behalfly.cli import run_cli


@pytest.fixture(scope="session")
def run_command(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url, "PASSWORD_HASH_ROUNDS": "4"})

    # A command starts an event loop of its own, so it needs another thread.
    async def run(*arguments, **options):
        return await asyncio.to_thread(
            runner.invoke, run_cli, arguments, catch_exceptions=False, **options
        )

    return run
