from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine


async def test_company_and_role_are_enough(create_application):
    application = await create_application(company=" Fernway ", roleTitle="Staff Designer")

    assert application["company"] == "Fernway"
    assert application["status"] == "planned"
    assert application["appliedAt"] is None


@pytest.mark.parametrize("status", ["planned", "offer", "withdrawn"])
async def test_creation_writes_the_first_status_change(create_application, recruiter, status):
    [change] = (await create_application(status=status))["statusChanges"]

    assert (change["from"], change["to"], change["byUserId"]) == (None, status, str(recruiter.id))


@pytest.mark.parametrize(
    ("timezone", "hour"), [("America/Los_Angeles", 23), ("Pacific/Auckland", 0)]
)
async def test_application_near_midnight_counts_on_the_clients_local_day(
    client_api, create_application, list_companies, timezone, hour
):
    await client_api.patch("/me", json={"timezone": timezone})

    with time_machine.travel(
        datetime(2026, 3, 10, hour, 30, tzinfo=ZoneInfo(timezone)).timestamp()
    ):
        await create_application(company="Planned")
        await create_application(company="Sent", status="applied")

    assert await list_companies(**{"from": "2026-03-10", "to": "2026-03-10"}) == ["Sent", "Planned"]
    assert await list_companies(sentFrom="2026-03-10", sentTo="2026-03-10") == ["Sent"]


async def test_job_url_of_1500_characters_is_stored_whole(create_application, get_application):
    job_url = "https://example.com/" + "".join(chr(0x4E00 + index) for index in range(1480))

    application = await create_application(jobUrl=job_url)

    assert (await get_application(application))["jobUrl"] == job_url


async def test_names_that_expand_under_normalization_are_accepted(post_application):
    response = await post_application(company="\ufdfa" * 200, roleTitle="\ufdfa" * 200)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("company", "  "),
        ("company", 7),
        ("roleTitle", "x" * 201),
        ("notes", "a\x00b"),
        ("jobUrl", "javascript:alert(1)"),
        ("appliedAt", "2026-02-30"),
        ("appliedAt", "2099-01-01"),
        ("status", "hired"),
    ],
)
async def test_invalid_field_returns_422_with_its_name(post_application, field, value):
    response = await post_application(**{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [field]
