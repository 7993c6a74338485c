"""What the server sends to an app that has had a socket before."""

import asyncio
from contextlib import AsyncExitStack
from uuid import UUID, uuid4

import pytest

from behalfly.accounts.assignments import unassign_member
from behalfly.planner.events import PlannerUpdated
from behalfly.realtime import admission
from behalfly.realtime.checkpoints import create_checkpoint
from behalfly.realtime.frames import FrameLoader
from behalfly.realtime.publishing import publish_to_users
from tests.support.sockets import connect_socket

BUSY_DELAY_MS = 60_000


@pytest.fixture(autouse=True)
def simulate_mass_reconnection(app, monkeypatch):
    monkeypatch.setattr(app.state.hub.refetch_schedule, "reserve_delay_ms", lambda: BUSY_DELAY_MS)


@pytest.fixture
async def tokens(recruiter, sign_in):
    return await sign_in(recruiter)


@pytest.fixture
async def checkpoint_id(recruiter, session_factory):
    async with session_factory.begin() as session:
        return str(await create_checkpoint(session))


@pytest.fixture
async def send_message(client_api):
    conversation_id = (await client_api.get("/conversations")).json()["items"][0]["id"]
    return lambda: client_api.post(
        f"/conversations/{conversation_id}/messages", json={"id": str(uuid4()), "text": "Hi"}
    )


@pytest.fixture
async def wait_for_listener(other_client, open_socket, drain_events):
    socket = await open_socket(other_client)
    return lambda: drain_events(socket, "ready")


@pytest.fixture
async def reconnect(base_url, tokens, wait_for_listener):
    """Open the recruiter's socket once every earlier event has been forwarded, and so missed."""
    async with AsyncExitStack() as stack:

        async def open_with_checkpoint(checkpoint_id):
            await wait_for_listener()
            socket = await stack.enter_async_context(connect_socket(base_url))
            await socket.send_frame(
                type="auth", token=tokens.access_token, checkpointId=checkpoint_id
            )
            return socket

        yield open_with_checkpoint


@pytest.fixture
def run_before_ready(monkeypatch):
    """Run a callback between the checks of an admission and `ready`."""
    run_checks = admission.run_checks

    def install_callback(callback):
        async def check_and_run(*arguments):
            missed_events = await run_checks(*arguments)
            await callback()
            return missed_events

        monkeypatch.setattr(admission, "run_checks", check_and_run)

    return install_callback


async def test_app_with_a_checkpoint_may_delay_its_refetch(reconnect, checkpoint_id):
    socket = await reconnect(checkpoint_id)

    assert (await socket.receive_event("ready"))["refetchDelayMs"] == BUSY_DELAY_MS


@pytest.mark.parametrize("unknown_id", [None, str(UUID(int=1))])
async def test_app_without_a_known_checkpoint_refetches_at_once(reconnect, unknown_id):
    socket = await reconnect(unknown_id)

    assert (await socket.receive_event("ready"))["refetchDelayMs"] == 0


async def test_app_that_missed_too_many_events_refetches_at_once(
    reconnect, checkpoint_id, send_message, monkeypatch
):
    monkeypatch.setattr(admission, "MAX_REPLAYED_EVENT_COUNT", 1)
    for _ in range(2):
        await send_message()

    socket = await reconnect(checkpoint_id)

    assert (await socket.receive_event("ready"))["refetchDelayMs"] == 0


async def test_missed_message_is_replayed_with_its_content(reconnect, checkpoint_id, send_message):
    await send_message()

    socket = await reconnect(checkpoint_id)

    assert (await socket.receive_event("message.new"))["message"]["text"] == "Hi"


async def test_new_checkpoint_follows_the_replay(reconnect, checkpoint_id, send_message):
    await send_message()

    socket = await reconnect(checkpoint_id)

    ready, _, pong = await socket.receive_until("pong")
    assert ready["checkpointId"] is None
    assert pong["checkpointId"] is not None


async def test_message_is_not_replayed_to_a_member_who_has_lost_access(
    client, recruiter, reconnect, checkpoint_id, send_message, session_factory
):
    await send_message()
    async with session_factory.begin() as session:
        await unassign_member(session, client, recruiter)

    socket = await reconnect(checkpoint_id)

    frames = await socket.receive_until("pong")
    assert [frame["type"] for frame in frames] == ["ready", "assignment.updated", "pong"]


async def test_replay_checks_access_to_each_messages_own_conversation(
    client, client_api, reconnect, checkpoint_id, create_user
):
    for conversation in (await client_api.get("/conversations")).json()["items"]:
        body = {"id": str(uuid4()), "text": conversation["section"]}
        await client_api.post(f"/conversations/{conversation['id']}/messages", json=body)
    # A writer replaces the recruiter in Resume Updates.
    await create_user(role="team", team_type="writer", clients=[client])

    socket = await reconnect(checkpoint_id)

    frames = await socket.receive_until("pong")
    assert [frame["message"]["text"] for frame in frames if "message" in frame] == ["general"]


async def test_event_during_admission_makes_the_app_refetch_at_once(
    reconnect, checkpoint_id, send_message, wait_for_listener, run_before_ready
):
    async def deliver_event():
        await send_message()
        await wait_for_listener()

    run_before_ready(deliver_event)

    socket = await reconnect(checkpoint_id)

    assert (await socket.receive_frame())["refetchDelayMs"] == 0


async def test_revocation_during_admission_closes_the_socket(
    reconnect, tokens, anonymous_api, run_before_ready
):
    body = {"refreshToken": tokens.refresh_token}
    run_before_ready(lambda: anonymous_api.post("/auth/logout", json=body))

    socket = await reconnect(None)

    assert await socket.receive_close_code() == 4401


async def test_user_is_not_online_during_admission(app, recruiter, reconnect, run_before_ready):
    connected_ids = asyncio.Future()

    async def record_connected_ids():
        connected_ids.set_result(app.state.hub.get_connected_user_ids())

    run_before_ready(record_connected_ids)

    await reconnect(None)

    assert recruiter.id not in await connected_ids


async def test_pong_before_ready_has_no_checkpoint(app, reconnect, checkpoint_id):
    async with app.state.hub.admission_lock:
        socket = await reconnect(checkpoint_id)
        await socket.send_frame(type="ping")
        pongs = [await socket.receive_frame() for _ in range(2)]

    assert [pong["checkpointId"] for pong in pongs] == [None, None]


async def test_ready_and_later_pongs_have_a_checkpoint(reconnect, checkpoint_id):
    socket = await reconnect(checkpoint_id)
    ready = await socket.receive_event("ready")

    await socket.send_frame(type="ping")

    assert ready["checkpointId"] is not None
    assert (await socket.receive_event("pong"))["checkpointId"] is not None


async def test_checkpoint_does_not_pass_an_event_that_is_being_forwarded(
    app, recruiter, checkpoint_id, open_socket, wait_for_listener, session_factory, monkeypatch
):
    await open_socket(recruiter)
    await wait_for_listener()
    event = PlannerUpdated(client_id=recruiter.id)
    build_frames = FrameLoader.build_frames
    checkpoint_during_forwarding = asyncio.Future()

    async def record_checkpoint(loader, database, events):
        if event.model_dump(mode="json") in events:
            checkpoint_during_forwarding.set_result(app.state.hub.checkpoint_id)
        return await build_frames(loader, database, events)

    monkeypatch.setattr(FrameLoader, "build_frames", record_checkpoint)

    # One transaction makes both notifications arrive in one batch.
    async with session_factory.begin() as session:
        await publish_to_users(session, [recruiter.id], event)
        later_checkpoint_id = await create_checkpoint(session)

    assert await checkpoint_during_forwarding != later_checkpoint_id
