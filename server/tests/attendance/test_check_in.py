"""Each test starts at 20:00 in the member's time zone."""

import asyncio
from datetime import timedelta


async def get_current(api):
    return (await api.get("/attendance/current")).json()


async def list_statuses(api):
    return [record["status"] for record in (await api.get("/attendance")).json()["items"]]


async def test_check_in_becomes_the_current_record(member_api, check_in, office):
    record = await check_in()

    assert (record["office"], record["status"]) == (office, "open")
    assert await get_current(member_api) == record


async def test_simultaneous_check_ins_create_one_record(member_api, check_in):
    records = await asyncio.gather(*(check_in() for _ in range(4)))

    assert len({record["id"] for record in records}) == 1
    assert await list_statuses(member_api) == ["open"]


async def test_repeated_check_out_keeps_the_first_time(member_api, check_in, time_machine):
    await check_in()
    first_response = await member_api.post("/attendance/check-out")
    time_machine.shift(timedelta(minutes=5))

    second_response = await member_api.post("/attendance/check-out")

    assert first_response.json()["status"] == "closed"
    assert second_response.json() == first_response.json()


async def test_check_in_after_check_out_starts_a_record(member_api, check_in):
    await check_in()
    await member_api.post("/attendance/check-out")

    await check_in()

    assert await list_statuses(member_api) == ["open", "closed"]


async def test_check_out_without_check_in_returns_409(member_api):
    response = await member_api.post("/attendance/check-out")

    assert (response.status_code, response.json()["code"]) == (409, "not_checked_in")


async def test_unknown_office_returns_422(member_api):
    response = await member_api.post("/attendance/check-in", json={"office": "Atlantis"})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "office")


async def test_open_record_stays_current_across_midnight(member_api, check_in, time_machine):
    record = await check_in()

    time_machine.shift(timedelta(hours=15, minutes=55))

    assert await get_current(member_api) == record


async def test_open_record_expires_after_16_hours(member_api, check_in, time_machine):
    await check_in()

    time_machine.shift(timedelta(hours=16, minutes=1))

    assert await get_current(member_api) is None


async def test_expired_record_does_not_block_a_check_in(member_api, check_in, time_machine):
    await check_in()
    time_machine.shift(timedelta(hours=17))

    await check_in()

    assert await list_statuses(member_api) == ["open", "expired"]


async def test_closed_record_is_current_until_local_midnight(member_api, check_in, time_machine):
    await check_in()
    await member_api.post("/attendance/check-out")

    time_machine.move_to("2027-03-01T23:55:00-08:00")
    assert (await get_current(member_api))["status"] == "closed"
    time_machine.move_to("2027-03-02T00:00:00-08:00")
    assert await get_current(member_api) is None


async def test_list_excludes_other_members(check_in, admin_api):
    await check_in()

    assert await list_statuses(admin_api) == []
