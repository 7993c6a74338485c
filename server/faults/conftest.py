"""The fault suite: `python -m pytest faults`. docs/deployment.md lists the programs it needs."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from behalfly.core.database import open_transaction
from behalfly.gateways.errors import StorageUnavailableError
from dev.accounts import create_test_user
from dev.processes import wait_until
from dev.seed.runner import seed_database
from faults.app_client import AppClient
from faults.deployment import Deployment
from faults.workload import Workload

pytest.register_assert_rewrite("faults.invariants")


async def try_to_seed(deployment):
    """Add records of every domain. A new SeaweedFS stalls writes for its first 15 seconds."""
    try:
        await seed_database(deployment.database_url, deployment.environment["STORAGE_URL"])
    except StorageUnavailableError:
        return False
    return True


@pytest.fixture(scope="session")
def deployment_directory():
    # Under root, PostgreSQL and nginx run as another user, who cannot enter pytest's directories.
    with TemporaryDirectory(prefix="behalfly-faults-") as directory:
        Path(directory).chmod(0o711)
        yield Path(directory)


@pytest.fixture(scope="session")
async def deployment(deployment_directory):
    deployment = Deployment(deployment_directory)
    try:
        await deployment.start()
        with pytest.MonkeyPatch.context() as monkeypatch:
            for name, value in deployment.environment.items():
                if name.startswith("AWS_"):
                    monkeypatch.setenv(name, value)
            await wait_until(lambda: try_to_seed(deployment), "the seed is stored")
            yield deployment
    finally:
        await deployment.stop()


@pytest.fixture(autouse=True)
def print_logged_problems(deployment):
    """pytest shows this output when the test has failed."""
    processes = deployment.application_processes
    offsets = [len(process.read_log()) for process in processes]
    yield
    for process, offset in zip(processes, offsets, strict=True):
        for line in process.read_log()[offset:].splitlines():
            if '"info"' not in line:
                print(f"{process.name}: {line}")


@pytest.fixture
def sign_in_pair(deployment):
    async def sign_in(has_push_tokens=True):
        """Return a new client on iOS and their recruiter on Android."""
        async with open_transaction(deployment.database_url) as session:
            client = await create_test_user(session)
            member = await create_test_user(session, [client], role="team", team_type="recruiter")
        pair = AppClient(deployment, client, client.id), AppClient(deployment, member, client.id)
        for app_client, platform in zip(pair, ["ios", "android"], strict=True):
            await app_client.sign_in()
            if has_push_tokens:
                await app_client.register_push_token(platform)
        return pair

    return sign_in


@pytest.fixture
async def workload(sign_in_pair):
    workload = Workload(*await sign_in_pair())
    workload.start()
    try:
        await workload.wait_for_writes(include_attachments=False)
        yield workload
    finally:
        await workload.close()
