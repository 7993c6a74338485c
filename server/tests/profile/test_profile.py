import asyncio

import pytest


async def test_profile_of_a_team_member_lists_the_assigned_clients(
    client, recruiter, recruiter_api
):
    assert (await recruiter_api.get("/me")).json() == {
        "id": str(recruiter.id),
        "name": "Priya Nair",
        "email": recruiter.email,
        "role": "team",
        "teamType": "recruiter",
        "timezone": "UTC",
        "region": "US",
        "deletionRequestedAt": None,
        "clientIds": [str(client.id)],
    }


async def test_clients_profile_lists_only_their_own_id(client, client_api, other_client):
    assert (await client_api.get("/me")).json()["clientIds"] == [str(client.id)]


async def test_update_changes_only_the_given_field(client_api):
    await client_api.patch("/me", json={"timezone": "Asia/Calcutta"})
    await client_api.patch("/me", json={"region": "GB-SCT"})

    profile = (await client_api.get("/me")).json()

    assert (profile["timezone"], profile["region"]) == ("Asia/Calcutta", "GB-SCT")


async def test_update_cannot_change_the_role(client_api):
    assert (await client_api.patch("/me", json={"role": "admin"})).json()["role"] == "client"


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Olympus"), ("timezone", "../UTC"), ("timezone", None), ("region", "gb")],
)
async def test_invalid_update_names_the_field(client_api, field, value):
    response = await client_api.patch("/me", json={field: value})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == field


async def test_time_zone_that_postgresql_lacks_is_refused(client_api, monkeypatch):
    monkeypatch.setattr("behalfly.core.fields.get_timezone_names", lambda: {"Mars/Olympus"})

    response = await client_api.patch("/me", json={"timezone": "Mars/Olympus"})

    assert response.json()["fields"][0]["field"] == "timezone"


async def test_response_is_not_cacheable(client_api):
    assert (await client_api.get("/me")).headers["Cache-Control"] == "no-store"


async def test_deletion_request_is_recorded(client_api):
    await client_api.post("/me/deletion-request")

    assert (await client_api.get("/me")).json()["deletionRequestedAt"] is not None


async def test_repeated_deletion_request_mails_an_admin_once(
    client, client_api, admin, deliver_mail
):
    await asyncio.gather(*(client_api.post("/me/deletion-request") for _ in range(3)))

    [mail] = [mail for mail in await deliver_mail() if mail.to == admin.email]
    assert f"delete-user --email={client.email}" in mail.text
