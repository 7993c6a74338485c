import pytest


async def list_due_dates(api, **params):
    return [task["due"] for task in (await api.get("/tasks", params=params)).json()["items"]]


async def test_due_date_range_is_inclusive(create_task, client_api):
    for due in ("2090-05-31", "2090-06-01", "2090-06-30", "2090-07-01"):
        await create_task(due=due)

    due_dates = await list_due_dates(client_api, **{"from": "2090-06-01", "to": "2090-06-30"})

    assert due_dates == ["2090-06-01", "2090-06-30"]


@pytest.mark.parametrize(
    ("period", "expected_dates"),
    [("current", ["2020-06-01", "2090-06-01"]), ("past", ["2020-06-03", "2020-06-02"])],
)
async def test_task_is_current_until_it_is_done_and_its_date_has_passed(
    create_task, client_api, period, expected_dates
):
    await create_task(due="2020-06-01")
    for due in ("2020-06-02", "2020-06-03", "2090-06-01"):
        await create_task(due=due, done=True)

    assert await list_due_dates(client_api, period=period) == expected_dates


async def test_edit_changes_only_the_given_fields(create_task, client_api):
    task = await create_task(kind="follow_up", reminderAt="2090-06-05T09:00:00Z")
    changes = {"done": True, "reminderAt": None}

    await client_api.patch(f"/tasks/{task['id']}", json=changes)

    assert (await client_api.get(f"/tasks/{task['id']}")).json() == task | changes


async def test_deleted_task_leaves_the_list(create_task, client_api):
    task = await create_task()

    await client_api.delete(f"/tasks/{task['id']}")

    assert await list_due_dates(client_api) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("reminderAt", "2090-06-05T09:00:00"), ("due", "2090-02-30"), ("title", None)],
)
async def test_invalid_value_returns_422_with_the_field(create_task, client_api, field, value):
    task = await create_task()

    response = await client_api.patch(f"/tasks/{task['id']}", json={field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)


async def test_list_omits_other_clients_tasks(create_task, other_client_api):
    await create_task()

    assert await list_due_dates(other_client_api) == []


async def test_change_reaches_the_clients_other_devices(create_task, client, open_socket):
    socket = await open_socket(client)

    await create_task()

    assert (await socket.receive_event("planner.updated"))["clientId"] == str(client.id)


async def test_clients_team_and_admins_cannot_read_the_planner(
    create_task, create_goal, recruiter_api, admin_api
):
    paths = [f"/tasks/{(await create_task())['id']}", f"/goals/{(await create_goal())['id']}"]

    responses = [await api.get(path) for api in (recruiter_api, admin_api) for path in paths]

    assert {response.status_code for response in responses} == {403}


async def test_repeated_id_creates_one_task_with_the_latest_values(create_task, client_api):
    task = await create_task()

    await create_task(id=task["id"], due="2090-07-01")

    assert await list_due_dates(client_api) == ["2090-07-01"]


async def test_id_of_another_clients_task_returns_403(create_task, other_client_api):
    response = await other_client_api.post("/tasks", json=await create_task())

    assert response.status_code == 403
