import asyncio
from itertools import pairwise

import pytest


def list_transitions(application):
    return [(change["from"], change["to"]) for change in application["statusChanges"]]


async def test_forward_move_may_skip_stages(create_application, change_status):
    application = await change_status(await create_application(status="applied"), "interview")

    assert list_transitions(application) == [(None, "applied"), ("applied", "interview")]


@pytest.mark.parametrize(("status", "to"), [("interview", "applied"), ("offer", "rejected")])
async def test_invalid_transition_returns_403(create_application, post_status_change, status, to):
    response = await post_status_change(await create_application(status=status), to)

    assert (response.status_code, response.json()["code"]) == (403, "invalid_status_transition")


async def test_move_from_planned_sets_an_empty_applied_date(create_application, change_status):
    application = await change_status(await create_application(), "screening")

    assert application["appliedAt"] is not None


async def test_move_from_planned_keeps_a_given_applied_date(create_application, change_status):
    application = await change_status(await create_application(appliedAt="2026-03-02"), "applied")

    assert application["appliedAt"] == "2026-03-02"


async def test_closing_a_planned_application_does_not_count_as_sending(
    create_application, change_status, list_companies
):
    await change_status(await create_application(), "withdrawn")

    assert await list_companies(sentByTeam=True) == []


async def test_simultaneous_changes_leave_a_consistent_history(
    create_application, post_status_change, get_application
):
    application = await create_application(status="applied")

    responses = await asyncio.gather(
        *(post_status_change(application, to) for to in ["screening", "interview"] * 2)
    )

    stored = await get_application(application)
    transitions = list_transitions(stored)
    assert len(transitions) == 1 + sum(response.status_code == 201 for response in responses)
    assert all(earlier[1] == later[0] for earlier, later in pairwise(transitions))
    assert stored["status"] == transitions[-1][1] == "interview"


async def test_change_reaches_the_clients_socket(
    create_application, change_status, open_socket, client
):
    application = await create_application(status="applied")
    socket = await open_socket(client)

    await change_status(application, "interview")

    assert (await socket.receive_event("application.updated"))["applicationId"] == application["id"]


async def test_change_does_not_reach_another_client(
    create_application, open_socket, drain_events, other_client
):
    socket = await open_socket(other_client)

    await create_application()

    assert await drain_events(socket, "application.updated") == []


async def test_only_screening_interview_and_offer_send_a_push(
    create_application, change_status, get_queued_pushes, client
):
    await change_status(await create_application(), "rejected")
    application = await create_application()

    for status in ["applied", "screening", "interview", "offer"]:
        await change_status(application, status)

    expected_data = {"type": "application", "applicationId": application["id"]}
    assert [push.data for push in await get_queued_pushes(client)] == [expected_data] * 3


async def test_revert_restores_the_status_and_is_recorded(
    create_application, change_status, post_revert
):
    application = await change_status(await create_application(status="applied"), "offer")

    reverted = (await post_revert(application)).json()

    assert reverted["status"] == "applied"
    assert [
        (change["to"], change["isReverted"], change["isRevert"])
        for change in reverted["statusChanges"]
    ] == [("applied", False, False), ("offer", True, False), ("applied", False, True)]


async def test_repeated_revert_does_not_revert_an_earlier_change(
    create_application, change_status, post_revert, get_application
):
    application = await change_status(await create_application(), "applied")
    application = await change_status(application, "interview")
    await post_revert(application)

    response = await post_revert(application)

    assert response.status_code == 409
    assert (await get_application(application))["status"] == "applied"


async def test_creation_cannot_be_reverted(create_application, post_revert):
    application = await create_application(status="applied")

    response = await post_revert(application, application["statusChanges"][0]["id"])

    assert (response.status_code, response.json()["code"]) == (409, "status_change_not_revertible")


@pytest.mark.parametrize("applied_at", [None, "2026-03-02"])
async def test_revert_to_planned_restores_the_unsent_state(
    create_application, change_status, post_revert, applied_at
):
    planned = await create_application(appliedAt=applied_at)

    reverted = (await post_revert(await change_status(planned, "applied"))).json()

    assert reverted["appliedAt"] == applied_at
    assert reverted["submission"] == planned["submission"]


async def test_revert_cancels_the_queued_push(
    create_application, change_status, post_revert, get_queued_pushes, client
):
    await post_revert(await change_status(await create_application(status="applied"), "offer"))

    assert await get_queued_pushes(client) == []


async def test_interview_still_counts_after_a_rejection(
    create_application, change_status, list_companies
):
    await change_status(await create_application(company="Fernway", status="interview"), "rejected")
    await change_status(await create_application(status="applied"), "rejected")

    assert await list_companies(reached="interview") == ["Fernway"]


async def test_reverted_interview_no_longer_counts(
    create_application, change_status, post_revert, list_companies
):
    await post_revert(await change_status(await create_application(status="applied"), "interview"))

    assert await list_companies(reached="screening") == []
