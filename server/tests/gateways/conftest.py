import pytest

from behalfly.gateways.apns import ApnsGateway
from behalfly.gateways.fcm import FcmGateway
from behalfly.gateways.push import PushAlert
from behalfly.jobs.settings import WorkerSettings
from dev.push_server import run_push_server


@pytest.fixture(scope="session")
async def running_push_server(tmp_path_factory):
    async with run_push_server(tmp_path_factory.mktemp("push-server")) as server:
        yield server


@pytest.fixture
def push_server(running_push_server):
    running_push_server.accepted.clear()
    running_push_server.access_tokens.clear()
    running_push_server.intercept = None
    return running_push_server


@pytest.fixture
def respond_with(push_server):
    def set_response(response):
        async def intercept(push):
            return response

        push_server.intercept = intercept

    return set_response


@pytest.fixture
def worker_settings(push_server, monkeypatch, tmp_path):
    for name, value in push_server.environment.items():
        monkeypatch.setenv(name, value)
    # No test connects to these addresses.
    return WorkerSettings(
        database_url="postgresql://127.0.0.1:0/unused",
        broker_url="redis://127.0.0.1:0",
        smtp_url="smtp://127.0.0.1:0",
        mail_from="team@example.com",
        storage_url=tmp_path.as_uri(),
    )


@pytest.fixture
def apns(worker_settings):
    return ApnsGateway(worker_settings.apns)


@pytest.fixture
def fcm(worker_settings):
    return FcmGateway(worker_settings.fcm)


@pytest.fixture
def alert():
    return PushAlert(
        title="Priya",
        body="Your resume is ready",
        data={"type": "message", "conversationId": "c1"},
        channel_id="messages",
        collapse_id="m1",
        thread_id="c1",
        badge_count=3,
    )
