import time

import pytest

from behalfly.realtime import pacing


@pytest.fixture
def set_clock(monkeypatch):
    return lambda seconds: monkeypatch.setattr(time, "monotonic", lambda: seconds)


def test_refetches_beyond_a_burst_of_ten_are_spaced(set_clock):
    schedule = pacing.RefetchSchedule()
    set_clock(50)

    assert [schedule.reserve_delay_ms() for _ in range(12)] == [0] * 10 + [61_000, 61_100]


def test_refetch_after_an_idle_interval_is_not_delayed(set_clock):
    schedule = pacing.RefetchSchedule()
    set_clock(50)
    for _ in range(10):
        schedule.reserve_delay_ms()

    set_clock(50.1)

    assert schedule.reserve_delay_ms() == 0


async def test_broadcast_delay_follows_the_number_of_open_sockets(
    app, client, open_socket, monkeypatch
):
    monkeypatch.setattr(pacing.random, "randint", max)
    socket, *_ = [await open_socket(client) for _ in range(3)]

    await socket.send_frame(type="ping")

    pong = await socket.receive_event("pong")
    assert pong["broadcastDelayMs"] == len(app.state.hub.get_connections()) * 20
