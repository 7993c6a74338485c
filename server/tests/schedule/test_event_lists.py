from datetime import timedelta

import pytest

from behalfly.core.dates import get_now
from behalfly.schedule.queries import get_next_events


def get_relative_time(minutes):
    return (get_now() + timedelta(minutes=minutes)).isoformat()


async def list_titles(api, **params):
    response = await api.get("/events", params=params)
    return [event["title"] for event in response.json()["items"]]


async def test_range_holds_exactly_the_events_that_overlap_it(book_event, client_api):
    for title, start, end in [
        ("Ends at from", "2090-05-31T23:00:00Z", "2090-06-01T00:00:00Z"),
        ("Longest", "2090-05-25T00:01:00Z", "2090-06-01T00:01:00Z"),
        ("Last minute", "2090-06-30T23:59:00Z", None),
        ("Starts at to", "2090-07-01T00:00:00Z", None),
    ]:
        await book_event(title=title, start=start, end=end)

    june = {"from": "2090-06-01T00:00:00Z", "to": "2090-07-01T00:00:00Z"}

    assert await list_titles(client_api, **june) == ["Longest", "Last minute"]


async def test_reversed_range_returns_422(client_api):
    response = await client_api.get(
        "/events", params={"from": "2090-07-01T00:00:00Z", "to": "2090-06-01T00:00:00Z"}
    )

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "to")


async def test_type_filter_takes_several_types(book_event, client_api):
    for event_type in ("meeting", "interview", "mentorship"):
        await book_event(type=event_type, title=event_type)

    titles = await list_titles(client_api, type=["meeting", "mentorship"])

    assert sorted(titles) == ["meeting", "mentorship"]


@pytest.mark.parametrize(
    ("period", "expected_titles"),
    [("upcoming", ["In progress", "No end", "Later"]), ("past", ["Just ended", "Earlier"])],
)
async def test_event_is_upcoming_until_it_ends(book_event, client_api, period, expected_titles):
    await book_event(title="Earlier", start=get_relative_time(-120))
    await book_event(title="In progress", start=get_relative_time(-90), end=get_relative_time(30))
    await book_event(title="Just ended", start=get_relative_time(-20), end=get_relative_time(-1))
    await book_event(title="No end", start=get_relative_time(-10))
    await book_event(title="Later", start=get_relative_time(60))

    assert await list_titles(client_api, period=period) == expected_titles


async def test_pages_cover_events_with_the_same_start(book_event, client_api):
    expected_ids = sorted([(await book_event())["id"] for _ in range(3)])

    first_page = (await client_api.get("/events", params={"limit": 2})).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    second_page = (await client_api.get("/events", params=params)).json()

    assert [event["id"] for event in first_page["items"] + second_page["items"]] == expected_ids


async def test_schedule_spans_only_the_callers_clients(
    book_event, client, other_client, admin_api, client_api, recruiter_api, create_user, create_api
):
    await book_event(title="First", start="2090-06-05T10:00:00Z")
    await book_event(
        api=admin_api, client=other_client, title="Second", start="2090-06-06T10:00:00Z"
    )
    member = await create_user(role="team", team_type="coach", clients=[client, other_client])

    assert await list_titles(await create_api(member)) == ["First", "Second"]
    assert await list_titles(recruiter_api) == ["First"]
    assert await list_titles(client_api) == ["First"]


async def test_admin_schedule_holds_the_events_that_they_host_or_booked(
    book_event, admin, admin_api
):
    await book_event(title="Hosted", hostId=str(admin.id))
    await book_event(title="Booked", api=admin_api)
    await book_event(title="Unrelated")

    assert sorted(await list_titles(admin_api)) == ["Booked", "Hosted"]


async def test_next_meeting_skips_interviews_and_ended_meetings(book_event, client_api):
    await book_event(start=get_relative_time(-120))
    await book_event(type="interview", start=get_relative_time(30))
    await book_event(type="mentorship", title="Expected", start=get_relative_time(60))
    await book_event(start=get_relative_time(90))

    meeting = (await client_api.get("/home")).json()["nextMeeting"]

    assert meeting["title"] == "Expected"


async def test_next_events_has_each_clients_earliest_event(
    book_event, client, other_client, admin_api, session_factory
):
    await book_event(title="Ended", start=get_relative_time(-120))
    await book_event(title="First", start=get_relative_time(30))
    await book_event(title="Second", start=get_relative_time(60))
    await book_event(api=admin_api, client=other_client, title="Other")

    async with session_factory() as session:
        events = await get_next_events(session, [client.id, other_client.id])

    titles = {client_id: event.title for client_id, event in events.items()}
    assert titles == {client.id: "First", other_client.id: "Other"}
