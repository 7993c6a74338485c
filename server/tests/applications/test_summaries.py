from datetime import UTC, date, datetime

import time_machine

from behalfly.applications.summaries import (
    ClientActivity,
    count_sent_today,
    get_activity_by_client,
    list_approved_unsent,
)
from behalfly.users.access import select_accessible_client_ids


async def test_week_starts_on_monday_in_the_clients_time_zone(
    client_api, client, create_application, session_factory
):
    await client_api.patch("/me", json={"timezone": "Pacific/Auckland"})
    await create_application(status="interview", appliedAt="2026-03-07")
    await create_application(status="applied", appliedAt="2026-03-08")
    await create_application(status="applied", appliedAt="2026-03-09")

    with time_machine.travel(datetime(2026, 3, 8, 12, tzinfo=UTC)):
        async with session_factory() as session:
            activity = await get_activity_by_client(session, [client.id])

    assert activity[client.id] == ClientActivity(
        sent_this_week=1, interview_count=1, offer_count=0, last_sent_on=date(2026, 3, 9)
    )


async def test_sent_today_omits_planned_and_backdated_applications(
    recruiter, create_application, session_factory
):
    with time_machine.travel(datetime(2026, 3, 10, 12, tzinfo=UTC)):
        await create_application()
        await create_application(status="applied")
        await create_application(status="applied", appliedAt="2026-03-09")

        async with session_factory() as session:
            assert await count_sent_today(session, recruiter) == 1


async def test_approved_unsent_omits_pending_and_sent_applications(
    client_api, recruiter, create_application, change_status, session_factory
):
    approved, sent, _pending = [await create_application(requestApproval=True) for _ in range(3)]
    for application in (approved, sent):
        await client_api.put(
            f"/applications/{application['id']}/approval", json={"decision": "approved"}
        )
    await change_status(sent, "applied")

    async with session_factory() as session:
        listed = await list_approved_unsent(session, select_accessible_client_ids(recruiter), 10)

    assert [str(application.id) for application in listed] == [approved["id"]]
