"""What `ready` tells an app that has had a socket before."""

from uuid import UUID, uuid4

import pytest

from behalfly.accounts.assignments import unassign_member
from behalfly.planner.events import PlannerUpdated
from behalfly.realtime import admission
from behalfly.realtime.checkpoints import create_checkpoint
from behalfly.realtime.models import Checkpoint
from behalfly.realtime.publishing import publish_to_users
from dev.processes import wait_until
from tests.support.sockets import connect_socket

BUSY_DELAY_MS = 60_000


@pytest.fixture(autouse=True)
def simulate_mass_reconnection(app, monkeypatch):
    monkeypatch.setattr(app.state.hub.refetch_schedule, "reserve_delay_ms", lambda: BUSY_DELAY_MS)


@pytest.fixture
async def tokens(client, sign_in):
    return await sign_in(client)


@pytest.fixture
async def conversation_path(recruiter_api):
    return f"/conversations/{(await recruiter_api.get('/conversations')).json()['items'][0]['id']}"


@pytest.fixture
async def checkpoint_id(session_factory):
    async with session_factory.begin() as session:
        return str(await create_checkpoint(session))


@pytest.fixture
async def socket(base_url):
    async with connect_socket(base_url) as socket:
        yield socket


@pytest.fixture
def publish_event(session_factory, client):
    async def publish():
        async with session_factory.begin() as session:
            await publish_to_users(session, [client.id], PlannerUpdated(client_id=client.id))

    return publish


@pytest.fixture
def run_before_ready(monkeypatch):
    """Run a callback between the checks of an admission and `ready`."""
    run_checks = admission.run_checks

    def install(callback):
        async def check_and_run(*arguments):
            is_current = await run_checks(*arguments)
            await callback()
            return is_current

        monkeypatch.setattr(admission, "run_checks", check_and_run)

    return install


async def test_app_that_missed_no_event_may_delay_its_refetch(socket, tokens, checkpoint_id):
    await socket.send_frame(type="auth", token=tokens.access_token, checkpointId=checkpoint_id)

    assert (await socket.receive_event("ready"))["refetchDelayMs"] == BUSY_DELAY_MS


async def test_missed_message_is_replayed_with_its_content(
    socket, tokens, conversation_path, recruiter_api, checkpoint_id
):
    await recruiter_api.post(
        f"{conversation_path}/messages", json={"id": str(uuid4()), "text": "Hi"}
    )

    await socket.send_frame(type="auth", token=tokens.access_token, checkpointId=checkpoint_id)

    assert (await socket.receive_event("message.new"))["message"]["text"] == "Hi"


async def test_message_is_not_replayed_to_a_member_who_has_lost_access(
    socket,
    client,
    recruiter,
    client_api,
    conversation_path,
    checkpoint_id,
    sign_in,
    session_factory,
):
    await client_api.post(f"{conversation_path}/messages", json={"id": str(uuid4()), "text": "Hi"})
    async with session_factory.begin() as session:
        await unassign_member(session, client, recruiter)
    token = (await sign_in(recruiter)).access_token

    await socket.send_frame(type="auth", token=token, checkpointId=checkpoint_id)
    ready = await socket.receive_event("ready")
    await socket.send_frame(type="ping")

    assert ready["refetchDelayMs"] == 0
    assert "message.new" not in [frame["type"] for frame in await socket.receive_until("pong")]


async def test_app_that_missed_too_many_events_refetches_at_once(
    socket, tokens, checkpoint_id, publish_event, monkeypatch
):
    monkeypatch.setattr(admission, "MAX_REPLAYED_EVENT_COUNT", 1)
    for _ in range(2):
        await publish_event()

    await socket.send_frame(type="auth", token=tokens.access_token, checkpointId=checkpoint_id)

    assert (await socket.receive_event("ready"))["refetchDelayMs"] == 0


@pytest.mark.parametrize(
    "fields", [{}, {"checkpointId": str(UUID(int=1))}], ids=["none", "unknown"]
)
async def test_app_without_a_valid_checkpoint_refetches_at_once(socket, tokens, fields):
    await socket.send_frame(type="auth", token=tokens.access_token, **fields)

    assert (await socket.receive_event("ready"))["refetchDelayMs"] == 0


async def test_event_during_admission_counts_as_missed(
    app, client, socket, tokens, checkpoint_id, publish_event, run_before_ready
):
    async def deliver_event():
        await publish_event()
        [connection] = app.state.hub.get_connections([client.id])
        await wait_until(lambda: connection.has_dropped_event, "the event is forwarded")

    run_before_ready(deliver_event)

    await socket.send_frame(type="auth", token=tokens.access_token, checkpointId=checkpoint_id)

    assert (await socket.receive_frame())["refetchDelayMs"] == 0


async def test_revocation_during_admission_closes_the_socket(
    socket, tokens, checkpoint_id, anonymous_api, run_before_ready
):
    body = {"refreshToken": tokens.refresh_token}
    run_before_ready(lambda: anonymous_api.post("/auth/logout", json=body))

    await socket.send_frame(type="auth", token=tokens.access_token, checkpointId=checkpoint_id)

    assert await socket.receive_close_code() == 4401


async def test_pong_before_ready_has_no_checkpoint(app, socket, tokens):
    await wait_until(lambda: app.state.hub.checkpoint_id, "the process has a checkpoint")

    async with app.state.hub.admission_lock:
        await socket.send_frame(type="auth", token=tokens.access_token)
        await socket.send_frame(type="ping")
        pongs = [await socket.receive_frame() for _ in range(2)]

    assert [pong["checkpointId"] for pong in pongs] == [None, None]


async def test_pongs_carry_newer_checkpoints(client, open_socket, session_factory):
    socket = await open_socket(client)
    async with session_factory.begin() as session:
        checkpoint = await session.get(Checkpoint, await create_checkpoint(session))

    async def has_newer_checkpoint():
        await socket.send_frame(type="ping")
        pong_id = (await socket.receive_event("pong"))["checkpointId"]
        async with session_factory() as session:
            latest = pong_id and await session.get(Checkpoint, UUID(pong_id))
        return latest and latest.next_transaction_id >= checkpoint.next_transaction_id

    await wait_until(has_newer_checkpoint, "a pong has the checkpoint")
    assert await has_newer_checkpoint()
