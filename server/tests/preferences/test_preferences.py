import pytest


@pytest.fixture
def path(client):
    return f"/clients/{client.id}/preferences"


async def test_team_reads_what_the_client_saved(client_api, recruiter_api, path):
    values = {
        "targetRoles": ["Product Designer"],
        "locations": ["London", "São Paulo"],
        "workArrangements": ["remote", "hybrid"],
        "minimumSalary": "£85,000",
        "excludedCompanies": ["Acme, Inc."],
    }

    await client_api.patch(path, json=values)

    assert (await recruiter_api.get(path)).json().items() >= values.items()


async def test_stale_edit_does_not_remove_an_exclusion(client_api, recruiter_api, path):
    await client_api.patch(path, json={"excludedCompanies": ["Acme"], "version": 0})

    response = await recruiter_api.patch(path, json={"excludedCompanies": [], "version": 0})

    assert response.status_code == 409
    assert response.json()["current"]["excludedCompanies"] == ["Acme"]


async def test_edit_reaches_the_teams_socket(client_api, client, recruiter, open_socket, path):
    socket = await open_socket(recruiter)

    await client_api.patch(path, json={"locations": ["Leeds"]})

    assert (await socket.receive_event("preferences.updated"))["clientId"] == str(client.id)


async def test_team_cannot_end_the_approval_requirement(
    set_approval_requirement, recruiter_api, path
):
    await set_approval_requirement(True)

    response = await recruiter_api.patch(path, json={"requiresApproval": False})

    assert response.json()["requiresApproval"] is True


async def test_saved_preferences_show_on_home(client_api, path):
    await client_api.patch(path, json={"locations": ["London"]})

    assert (await client_api.get("/home")).json()["hasPreferences"]


async def test_approval_requirement_alone_does_not_count_as_preferences(
    set_approval_requirement, client_api
):
    await set_approval_requirement(True)

    assert not (await client_api.get("/home")).json()["hasPreferences"]
