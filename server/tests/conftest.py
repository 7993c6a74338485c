"""Each pytest process has one database and one server. A test is isolated by its own users.

The server runs in the tests' event loop, so `time_machine` moves its clock too.
"""

from pathlib import Path

import httpx
import pytest

from behalfly.app import create_app
from behalfly.auth.sessions import start_session
from behalfly.auth.tokens import decode_access_token, encode_access_token
from behalfly.core.database import create_engine, create_session_factory
from behalfly.gateways import Gateways
from behalfly.gateways.object_storage import ObjectStorage
from dev.accounts import create_test_user
from dev.databases import create_temporary_database
from dev.logs import configure_dev_logging
from dev.serving import bind_free_port, serve_app
from dev.settings import create_dev_settings

pytest_plugins = [
    f"tests.support.{path.stem}"
    for path in sorted(Path(__file__).with_name("support").glob("*.py"))
]


def pytest_sessionstart():
    configure_dev_logging()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return create_dev_settings(database_url, tmp_path_factory.mktemp("storage").as_uri())


@pytest.fixture(scope="session")
def gateways(settings):
    return Gateways(storage=ObjectStorage(settings.storage_url))


@pytest.fixture(scope="session")
def app(settings, gateways):
    return create_app(settings, gateways)


@pytest.fixture(scope="session")
async def base_url(app, settings):
    server_socket, settings.public_url = bind_free_port()
    async with serve_app(app, server_socket):
        yield settings.public_url


@pytest.fixture(scope="session")
async def second_base_url(settings, gateways):
    """Another API instance, which shares only the database and the file store with the first."""
    server_socket, url = bind_free_port()
    async with serve_app(create_app(settings, gateways), server_socket):
        yield url


@pytest.fixture(scope="session")
async def session_factory(database_url):
    engine = create_engine(database_url)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture(scope="session")
def create_user(session_factory):
    async def create(**fields):
        async with session_factory.begin() as session:
            return await create_test_user(session, **fields)

    return create


@pytest.fixture(scope="session")
def sign_in(session_factory, settings):
    async def create_tokens(user):
        async with session_factory.begin() as session:
            return await start_session(session, settings, user.id)

    return create_tokens


@pytest.fixture(scope="session")
async def http_transport():
    async with httpx.AsyncHTTPTransport() as transport:
        yield transport


@pytest.fixture(scope="session")
def create_api(base_url, http_transport, settings, sign_in):
    async def create(user=None, base_url=base_url):
        api = httpx.AsyncClient(base_url=base_url, transport=http_transport, timeout=30)
        if user is None:
            return api
        claims = decode_access_token(settings, (await sign_in(user)).access_token)

        # A token per request stays valid when a test moves the clock.
        def add_access_token(request):
            request.headers["Authorization"] = f"Bearer {encode_access_token(settings, claims)}"
            return request

        api.auth = add_access_token
        return api

    return create


@pytest.fixture
async def client(create_user):
    return await create_user(name="Maya Chen")


@pytest.fixture
async def other_client(create_user):
    return await create_user(name="Jonas Adler")


@pytest.fixture
async def recruiter(create_user, client):
    return await create_user(
        name="Priya Nair", role="team", team_type="recruiter", clients=[client]
    )


@pytest.fixture
async def writer(create_user, client):
    return await create_user(name="Tom Becker", role="team", team_type="writer", clients=[client])


@pytest.fixture
async def coach(create_user, client):
    return await create_user(name="Daniel Okoro", role="team", team_type="coach", clients=[client])


@pytest.fixture
async def unassigned_member(create_user):
    return await create_user(name="Sam Reid", role="team", team_type="recruiter")


@pytest.fixture
async def admin(create_user):
    return await create_user(name="Helen Ward", role="admin")


@pytest.fixture
async def anonymous_api(create_api):
    return await create_api()


@pytest.fixture
async def client_api(create_api, client):
    return await create_api(client)


@pytest.fixture
async def other_client_api(create_api, other_client):
    return await create_api(other_client)


@pytest.fixture
async def recruiter_api(create_api, recruiter):
    return await create_api(recruiter)


@pytest.fixture
async def writer_api(create_api, writer):
    return await create_api(writer)


@pytest.fixture
async def coach_api(create_api, coach):
    return await create_api(coach)


@pytest.fixture
async def unassigned_member_api(create_api, unassigned_member):
    return await create_api(unassigned_member)


@pytest.fixture
async def admin_api(create_api, admin):
    return await create_api(admin)
