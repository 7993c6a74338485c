import asyncio

import pytest
import time_machine


@pytest.mark.parametrize("target", [0, 1.5, 2**31])
async def test_invalid_target_returns_422_with_the_field(client_api, target):
    body = {"title": "Coffee chats", "target": target, "periodEnd": "2090-06-30"}

    response = await client_api.post("/goals", json=body)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "target")


async def test_simultaneous_increments_all_count(create_goal, client_api):
    path = f"/goals/{(await create_goal())['id']}"

    await asyncio.gather(
        *(client_api.post(f"{path}/progress", json={"delta": 1}) for _ in range(8))
    )

    assert (await client_api.get(path)).json()["current"] == 8


async def test_count_does_not_drop_below_zero(create_goal, client_api):
    goal = await create_goal()

    response = await client_api.post(f"/goals/{goal['id']}/progress", json={"delta": -1})

    assert response.json()["current"] == 0


async def test_changing_the_target_keeps_the_count(create_goal, client_api):
    goal = await create_goal(current=2)

    response = await client_api.patch(f"/goals/{goal['id']}", json={"target": 10})

    assert response.json() == goal | {"target": 10}


async def test_list_omits_other_clients_goals(create_goal, other_client_api):
    await create_goal()

    assert (await other_client_api.get("/goals")).json()["items"] == []


@pytest.mark.parametrize(
    ("timezone", "expected_count"),
    [("America/Los_Angeles", 1), ("Asia/Kolkata", 1), ("Pacific/Auckland", 0)],
)
async def test_goal_is_active_through_its_last_day_in_the_clients_time_zone(
    create_goal, client_api, timezone, expected_count
):
    await create_goal(periodEnd="2024-06-30")
    await client_api.patch("/me", json={"timezone": timezone})

    with time_machine.travel("2024-06-30T18:29:00+00:00"):
        goals = (await client_api.get("/home")).json()["goals"]

    assert len(goals) == expected_count
