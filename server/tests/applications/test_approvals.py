import pytest
import time_machine

from behalfly.applications.approvals import PUSH_SUPPRESSION_PERIOD
from behalfly.core.dates import get_now


@pytest.fixture
async def proposal(create_application):
    return await create_application(requestApproval=True)


@pytest.fixture
def put_decision(client_api):
    async def put(application, decision, **fields):
        return await client_api.put(
            f"/applications/{application['id']}/approval", json={"decision": decision, **fields}
        )

    return put


@pytest.fixture
def put_request(recruiter_api):
    async def put(application):
        return await recruiter_api.put(f"/applications/{application['id']}/approval-request")

    return put


async def test_pending_application_cannot_move_forward(proposal, post_status_change):
    response = await post_status_change(proposal, "applied")

    assert (response.status_code, response.json()["code"]) == (403, "approval_pending")


async def test_declined_application_cannot_move_forward(proposal, put_decision, post_status_change):
    await put_decision(proposal, "declined", reason="Too far away")

    response = await post_status_change(proposal, "interview")

    assert (response.status_code, response.json()["code"]) == (403, "approval_declined")


async def test_approved_application_can_move_forward(proposal, put_decision, post_status_change):
    await put_decision(proposal, "approved")

    assert (await post_status_change(proposal, "applied")).status_code == 201


async def test_decline_requires_a_reason(proposal, put_decision):
    response = await put_decision(proposal, "declined")

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "reason")


async def test_decision_reaches_the_teams_socket(proposal, put_decision, open_socket, recruiter):
    socket = await open_socket(recruiter)

    await put_decision(proposal, "approved")

    assert (await socket.receive_event("application.updated"))["applicationId"] == proposal["id"]


async def test_decision_is_final_after_sending(proposal, put_decision, change_status):
    await put_decision(proposal, "approved")
    await change_status(proposal, "applied")

    response = await put_decision(proposal, "declined", reason="Changed my mind")

    assert (response.status_code, response.json()["code"]) == (403, "application_not_planned")


async def test_approval_of_a_stale_copy_returns_409(proposal, put_decision, patch_application):
    await patch_application(proposal, company="Another Employer")

    response = await put_decision(proposal, "approved", version=proposal["version"])

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("changes", "expected"),
    [({"roleTitle": "Sales Lead"}, "pending"), ({"notes": "Apply by Friday"}, "approved")],
)
async def test_approval_covers_only_the_job_that_the_client_saw(
    proposal, put_decision, patch_application, changes, expected
):
    await put_decision(proposal, "approved")

    assert (await patch_application(proposal, **changes)).json()["approval"] == expected


async def test_team_can_ask_again_after_a_decline(proposal, put_decision, put_request):
    await put_decision(proposal, "declined", reason="Too far away")

    application = (await put_request(proposal)).json()

    assert (application["approval"], application["declineReason"]) == ("pending", None)


async def test_repeated_request_is_not_a_change(proposal, put_request):
    assert (await put_request(proposal)).json() == proposal


async def test_sent_application_cannot_be_proposed(create_application, put_request):
    assert (await put_request(await create_application(status="applied"))).status_code == 403


async def test_ten_requests_in_a_row_send_one_push(create_application, get_queued_pushes, client):
    for _ in range(10):
        await create_application(requestApproval=True)

    assert [push.data for push in await get_queued_pushes(client)] == [{"type": "approvals"}]


@pytest.mark.usefixtures("proposal")
async def test_later_request_sends_another_push(create_application, get_queued_pushes, client):
    with time_machine.travel(get_now() + PUSH_SUPPRESSION_PERIOD):
        await create_application(requestApproval=True)

    assert len(await get_queued_pushes(client)) == 2


async def test_requirement_makes_new_applications_pending(
    set_approval_requirement, create_application
):
    await set_approval_requirement(True)

    assert (await create_application())["approval"] == "pending"


async def test_requirement_makes_existing_planned_applications_pending(
    set_approval_requirement, create_application, list_companies
):
    await create_application(company="Planned")
    await create_application(status="applied")

    await set_approval_requirement(True)

    assert await list_companies(approval="pending") == ["Planned"]


async def test_requirement_refuses_an_application_created_as_sent(
    set_approval_requirement, post_application
):
    await set_approval_requirement(True)

    response = await post_application(status="applied")

    assert (response.status_code, response.json()["code"]) == (403, "approval_required")


async def test_ending_the_requirement_keeps_only_the_teams_requests(
    set_approval_requirement, create_application, list_companies
):
    await set_approval_requirement(True)
    await create_application(company="Requested", requestApproval=True)
    await create_application()

    await set_approval_requirement(False)

    assert await list_companies(approval="pending") == ["Requested"]


async def test_team_cannot_approve_for_the_client(proposal, recruiter_api):
    response = await recruiter_api.put(
        f"/applications/{proposal['id']}/approval", json={"decision": "approved"}
    )

    assert response.status_code == 403


@pytest.mark.parametrize("status", ["withdrawn", "applied"])
async def test_approval_does_not_carry_over_to_another_job_through_a_revert(
    proposal, put_decision, change_status, patch_application, post_revert, status
):
    await put_decision(proposal, "approved")
    await change_status(proposal, status)

    renamed = (await patch_application(proposal, company="Other Corp")).json()
    reverted = (await post_revert(renamed)).json()

    assert (renamed["approval"], reverted["approval"]) == (None, "pending")


async def test_answered_request_still_suppresses_the_next_push(
    proposal, put_decision, create_application, get_queued_pushes, client
):
    await put_decision(proposal, "approved")

    await create_application(requestApproval=True)

    assert len(await get_queued_pushes(client)) == 1


async def test_exclusion_clears_pending_and_approved_proposals(
    proposal, put_decision, create_application, exclude_companies, list_applications
):
    await put_decision(proposal, "approved")
    await create_application(company="Meta", requestApproval=True)

    await exclude_companies("Meta", proposal["company"])

    assert [item["approval"] for item in (await list_applications())["items"]] == [None, None]


async def test_ending_an_exclusion_does_not_bypass_a_requested_approval(
    proposal, exclude_companies, post_status_change
):
    await exclude_companies(proposal["company"])
    await exclude_companies()

    assert (await post_status_change(proposal, "applied")).json()["code"] == "approval_required"
