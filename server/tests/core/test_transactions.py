import httpx
import pytest
from sqlalchemy import select, text, update

from behalfly.app import create_app
from behalfly.core.database import DatabaseSession
from behalfly.core.errors import ConflictError
from behalfly.users.models import User
from dev.serving import bind_free_port, serve_app


async def rename_and_fail(email: str, session: DatabaseSession):
    await session.execute(update(User).filter_by(email=email).values(name="Renamed"))
    raise ConflictError("conflict", "Raised after a write")


async def violate_constraint_at_commit(session: DatabaseSession):
    await session.execute(text("CREATE TEMPORARY TABLE numbers (n int UNIQUE INITIALLY DEFERRED)"))
    await session.execute(text("INSERT INTO numbers VALUES (1), (1)"))


@pytest.fixture(scope="module")
async def api(settings, gateways, http_transport):
    app = create_app(settings, gateways)
    app.post("/rename")(rename_and_fail)
    app.post("/violate")(violate_constraint_at_commit)
    server_socket, url = bind_free_port()
    async with serve_app(app, server_socket):
        yield httpx.AsyncClient(base_url=url, transport=http_transport, timeout=30)


async def test_error_rolls_back_on_a_connection_that_served_reads(api, client, session_factory):
    for _ in range(5):
        await api.get("/health")

    response = await api.post("/rename", params={"email": client.email})

    assert response.status_code == 409
    async with session_factory() as session:
        assert await session.scalar(select(User.name).filter_by(id=client.id)) == client.name


async def test_failed_commit_is_not_reported_as_a_success(api):
    assert (await api.post("/violate")).status_code == 500
