import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete

from behalfly.users.models import Assignment


def get_invalid_fields(response):
    assert response.status_code == 422
    return [error["field"] for error in response.json()["fields"]]


async def create_application_id(api, client):
    body = {"company": "Northwind", "roleTitle": "Designer"}
    return (await api.post(f"/clients/{client.id}/applications", json=body)).json()["id"]


async def test_client_reads_a_booked_event_in_utc(book_event, client_api, coach):
    event = await book_event(start="2090-06-05T10:00:00+05:30", hostId=str(coach.id))

    stored = (await client_api.get(f"/events/{event['id']}")).json()

    assert (stored["start"], stored["hostName"]) == ("2090-06-05T04:30:00Z", coach.name)


async def test_join_url_without_a_scheme_gets_https(book_event):
    event = await book_event(joinUrl="meet.example.com/abc")

    assert event["joinUrl"] == "https://meet.example.com/abc"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("end", "2090-06-05T09:59:00Z"),
        ("end", "2090-06-05T10:00:00Z"),
        ("end", "2090-06-12T10:01:00Z"),
        ("start", "2090-06-05T10:00:00"),
        ("joinUrl", "javascript:alert(1)"),
        ("title", "  "),
    ],
)
async def test_invalid_value_returns_422_with_the_field(post_event, field, value):
    assert get_invalid_fields(await post_event(**{field: value})) == [field]


async def test_host_must_be_on_the_clients_team(post_event, unassigned_member, client):
    for host_id in (unassigned_member.id, client.id, uuid4()):
        assert get_invalid_fields(await post_event(hostId=str(host_id))) == ["hostId"]


async def test_application_must_belong_to_the_client(post_event, admin_api, other_client):
    application_id = await create_application_id(admin_api, other_client)

    assert get_invalid_fields(await post_event(applicationId=application_id)) == ["applicationId"]


async def test_interview_is_listed_for_its_application(book_event, recruiter_api, client):
    application_id = await create_application_id(recruiter_api, client)
    interview = await book_event(type="interview", applicationId=application_id)
    await book_event()

    response = await recruiter_api.get(
        f"/clients/{client.id}/events", params={"applicationId": application_id}
    )

    assert response.json()["items"] == [interview]


async def test_moving_the_start_past_the_stored_end_returns_422(book_event, recruiter_api):
    event = await book_event(end="2090-06-05T11:00:00Z")

    response = await recruiter_api.patch(
        f"/events/{event['id']}", json={"start": "2090-06-05T12:00:00Z"}
    )

    assert get_invalid_fields(response) == ["end"]


async def test_simultaneous_edits_cannot_put_the_end_before_the_start(book_event, recruiter_api):
    path = f"/events/{(await book_event(end='2090-06-05T14:00:00Z'))['id']}"

    responses = await asyncio.gather(
        recruiter_api.patch(path, json={"start": "2090-06-05T13:00:00Z"}),
        recruiter_api.patch(path, json={"end": "2090-06-05T11:00:00Z"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_edit_keeps_omitted_fields_and_clears_null_ones(book_event, recruiter_api):
    event = await book_event(end="2090-06-05T11:00:00Z", joinUrl="https://meet.example.com/a")

    edited = (await recruiter_api.patch(f"/events/{event['id']}", json={"joinUrl": None})).json()

    assert (edited["end"], edited["joinUrl"]) == (event["end"], None)


async def test_event_stays_editable_after_its_host_is_unassigned(
    book_event, recruiter_api, coach, session_factory
):
    event = await book_event(hostId=str(coach.id))
    async with session_factory.begin() as session:
        await session.execute(delete(Assignment).where(Assignment.team_member_id == coach.id))

    response = await recruiter_api.patch(
        f"/events/{event['id']}", json={"title": "Handover", "hostId": str(coach.id)}
    )

    assert response.status_code == 200


async def test_cancelled_event_is_not_found(book_event, recruiter_api, client_api):
    path = f"/events/{(await book_event())['id']}"

    await recruiter_api.delete(path)

    assert (await client_api.get(path)).status_code == 404


async def test_booking_moving_and_cancelling_reach_the_clients_socket(
    book_event, recruiter_api, client, open_socket
):
    socket = await open_socket(client)

    event = await book_event()
    await recruiter_api.patch(f"/events/{event['id']}", json={"start": "2090-06-06T10:00:00Z"})
    await recruiter_api.delete(f"/events/{event['id']}")

    frames = [await socket.receive_event("event.updated") for _ in range(3)]
    assert [frame["eventId"] for frame in frames] == [event["id"]] * 3


async def test_repeated_id_books_one_event_with_the_latest_values(book_event, client_api):
    event = await book_event()

    retried = await book_event(id=event["id"], title="Edited before the retry")

    assert retried["title"] == "Edited before the retry"
    assert (await client_api.get("/events")).json()["items"] == [retried]


async def test_id_of_another_clients_event_is_refused(
    book_event, post_event, admin_api, other_client
):
    event = await book_event(api=admin_api, client=other_client)

    assert (await post_event(id=event["id"])).status_code == 403
    assert (await post_event(api=admin_api, id=event["id"])).status_code == 409
