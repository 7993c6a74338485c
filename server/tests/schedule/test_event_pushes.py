import pytest


@pytest.fixture
def get_push_titles(get_queued_pushes):
    async def get_titles(user):
        return [push.title for push in await get_queued_pushes(user)]

    return get_titles


async def test_booking_push_opens_the_event(book_event, client, get_queued_pushes):
    event = await book_event(type="mock_interview")

    [push] = await get_queued_pushes(client)

    assert push.title == "Mock interview booked"
    assert push.data == {"type": "event", "eventId": event["id"]}


async def test_push_gives_the_start_in_the_recipients_time_zone(
    book_event, create_user, admin_api, get_queued_pushes
):
    client = await create_user(role="client", timezone="Pacific/Auckland")
    await book_event(api=admin_api, client=client, start="2090-06-30T12:30:00Z")

    [push] = await get_queued_pushes(client)

    assert push.body == "Search review, Sat 1 Jul at 00:30"


async def test_host_gets_a_push_unless_they_booked(book_event, recruiter, coach, get_push_titles):
    await book_event(hostId=str(coach.id))
    await book_event(hostId=str(recruiter.id))

    assert await get_push_titles(coach) == ["Meeting booked"]
    assert await get_push_titles(recruiter) == []


async def test_recording_a_past_event_sends_no_push(book_event, client, get_push_titles):
    await book_event(start="2020-06-05T10:00:00Z")

    assert await get_push_titles(client) == []


@pytest.mark.parametrize(
    ("changes", "expected_title"),
    [({"start": "2090-06-06T10:00:00Z"}, "Meeting moved"), ({"title": "Call"}, "Meeting booked")],
)
async def test_only_a_new_time_replaces_the_queued_push(
    book_event, recruiter_api, client, get_push_titles, changes, expected_title
):
    event = await book_event()

    await recruiter_api.patch(f"/events/{event['id']}", json=changes)

    assert await get_push_titles(client) == [expected_title]


async def test_change_of_host_tells_both_hosts(
    book_event, recruiter_api, coach, writer, get_push_titles
):
    event = await book_event(hostId=str(coach.id))

    await recruiter_api.patch(f"/events/{event['id']}", json={"hostId": str(writer.id)})

    assert await get_push_titles(coach) == ["Meeting reassigned"]
    assert await get_push_titles(writer) == ["Meeting booked"]


async def test_cancellation_push_opens_the_schedule(
    book_event, recruiter_api, client, get_queued_pushes
):
    event = await book_event()

    await recruiter_api.delete(f"/events/{event['id']}")

    [push] = await get_queued_pushes(client)
    assert (push.title, push.data) == ("Meeting cancelled", {"type": "schedule"})
