from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import update

from behalfly.users.models import User


async def list_items(api, kind):
    return (await api.get("/attention-items")).json()[kind]


@pytest.fixture
async def approved_application(create_application, client_api):
    application = await create_application(company="Fernway", requestApproval=True)
    await client_api.put(
        f"/applications/{application['id']}/approval", json={"decision": "approved"}
    )
    return application


@pytest.fixture
async def established_client(client, session_factory):
    async with session_factory.begin() as session:
        await session.execute(
            update(User)
            .filter_by(id=client.id)
            .values(created_at=datetime(2024, 1, 1, tzinfo=UTC), timezone="Pacific/Auckland")
        )


async def test_approved_application_is_listed(recruiter_api, approved_application):
    [item] = await list_items(recruiter_api, "approvedApplications")

    assert (item["clientName"], item["company"]) == ("Maya Chen", "Fernway")


async def test_sending_removes_the_approved_application(
    recruiter_api, approved_application, change_status
):
    await change_status(approved_application, "applied")

    assert await list_items(recruiter_api, "approvedApplications") == []


async def test_client_message_is_listed(recruiter_api, client_api, send_text):
    await send_text(client_api, "Any news?")

    [item] = await list_items(recruiter_api, "unansweredConversations")
    assert item["preview"] == "Any news?"


async def test_writer_gets_resume_updates_first(writer_api, client_api, send_text):
    await send_text(client_api, "Any news?")
    await send_text(client_api, "Please add my certificate.", section="resume_updates")

    items = await list_items(writer_api, "unansweredConversations")

    assert [item["section"] for item in items] == ["resume_updates", "general"]


async def test_teammates_answer_removes_the_message(
    recruiter_api, writer_api, client_api, send_text
):
    await send_text(client_api, "Any news?")

    await send_text(writer_api, "Tomorrow.")

    assert await list_items(recruiter_api, "unansweredConversations") == []


@pytest.mark.parametrize(
    ("sent_on", "expected"), [("2024-03-06", ["2024-03-06"]), ("2024-03-07", [])]
)
async def test_client_is_inactive_after_7_local_days(
    recruiter_api, established_client, create_application, sent_on, expected
):
    # 13 March has begun in Auckland.
    with time_machine.travel(datetime(2024, 3, 12, 12, tzinfo=UTC)):
        await create_application(status="applied", appliedAt=sent_on)
        items = await list_items(recruiter_api, "inactiveClients")

    assert [item["lastSentOn"] for item in items] == expected


async def test_established_client_without_applications_is_inactive(
    recruiter_api, established_client
):
    [item] = await list_items(recruiter_api, "inactiveClients")

    assert item["lastSentOn"] is None


async def test_new_client_is_not_inactive(recruiter_api):
    assert await list_items(recruiter_api, "inactiveClients") == []


async def test_unassigned_member_sees_no_items(
    unassigned_member_api,
    established_client,
    approved_application,
    client_api,
    send_text,
):
    await send_text(client_api, "Any news?")

    home = (await unassigned_member_api.get("/team-home")).json()

    assert list(home["attentionItems"].values()) == [[], [], []]
