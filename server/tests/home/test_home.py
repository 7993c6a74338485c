from datetime import UTC, datetime, timedelta

import time_machine


async def test_new_client_has_an_empty_home(client_api):
    home = (await client_api.get("/home")).json()

    assert home["applicationCounts"]["total"] == 0
    assert (home["nextMeeting"], home["goals"], home["hasPreferences"]) == (None, [], False)


async def test_home_counts_applications(client_api, create_application):
    await create_application(status="applied")
    await create_application(requestApproval=True)

    home = (await client_api.get("/home")).json()

    counts = home["applicationCounts"]
    assert (counts["total"], counts["awaitingApproval"], home["sentThisWeek"]) == (2, 1, 1)


async def test_home_has_the_earliest_meeting(client_api, book_event, tomorrow):
    await book_event(tomorrow + timedelta(hours=2))
    earliest = await book_event(tomorrow)

    assert (await client_api.get("/home")).json()["nextMeeting"] == earliest


async def test_home_has_the_active_goals(client_api):
    await client_api.post("/goals", json={"title": "Calls", "target": 5, "periodEnd": "2099-12-31"})

    assert [goal["title"] for goal in (await client_api.get("/home")).json()["goals"]] == ["Calls"]


async def test_home_has_the_five_goals_that_end_first(client_api):
    for day in [4, 6, 1, 3, 5, 2]:
        goal = {"title": f"Day {day}", "target": 5, "periodEnd": f"2099-12-0{day}"}
        await client_api.post("/goals", json=goal)

    goals = (await client_api.get("/home")).json()["goals"]

    assert [goal["title"] for goal in goals] == ["Day 1", "Day 2", "Day 3", "Day 4", "Day 5"]


async def test_home_counts_the_week_in_the_clients_time_zone(client_api, create_application):
    await client_api.patch("/me", json={"timezone": "Pacific/Auckland"})
    await create_application(status="applied", appliedAt="2026-03-09")

    with time_machine.travel(datetime(2026, 3, 8, 12, tzinfo=UTC)):
        home = (await client_api.get("/home")).json()

    assert home["sentThisWeek"] == 1


async def test_home_is_stale_when_the_next_meeting_ends(client_api, book_event):
    with time_machine.travel(datetime(2024, 3, 12, 9, tzinfo=UTC)):
        await book_event(datetime(2024, 3, 12, 10, tzinfo=UTC), end="2024-03-12T10:45:00Z")
        home = (await client_api.get("/home")).json()

    assert home["staleAt"] == "2024-03-12T10:45:00Z"


async def test_home_is_stale_at_the_clients_midnight(create_user, create_api):
    api = await create_api(await create_user(timezone="Asia/Kolkata"))

    with time_machine.travel(datetime(2024, 3, 12, 9, tzinfo=UTC)):
        home = (await api.get("/home")).json()

    assert home["staleAt"] == "2024-03-12T18:30:00Z"


async def test_team_home_counts_assigned_clients_only(recruiter_api, other_client):
    assert (await recruiter_api.get("/team-home")).json()["clientCount"] == 1


async def test_team_home_counts_the_callers_own_applications(
    recruiter_api, writer_api, create_application
):
    await create_application(status="applied")

    assert (await recruiter_api.get("/team-home")).json()["sentToday"] == 1
    assert (await writer_api.get("/team-home")).json()["sentToday"] == 0
