from datetime import UTC, datetime
from urllib.parse import urlsplit

import pytest
from icalendar import Calendar
from sqlalchemy import delete, update

from behalfly.core.dates import get_now
from behalfly.users.models import Assignment, User

SUBSCRIPTION_PATH = "/me/calendar-subscription"


async def enable_feed(api):
    return urlsplit((await api.put(SUBSCRIPTION_PATH)).json()["url"]).path


@pytest.fixture
def read_feed(anonymous_api):
    async def read(path):
        response = await anonymous_api.get(path)
        assert response.headers["content-type"] == "text/calendar; charset=utf-8"
        return Calendar.from_ical(response.content).events

    return read


async def test_subscription_is_off_by_default(client_api):
    assert (await client_api.get(SUBSCRIPTION_PATH)).json() == {"url": None}


async def test_enabling_twice_keeps_the_address(client_api):
    assert await enable_feed(client_api) == await enable_feed(client_api)


async def test_revoked_address_stays_invalid_after_enabling_again(client_api, anonymous_api):
    revoked_path = await enable_feed(client_api)

    await client_api.delete(SUBSCRIPTION_PATH)
    current_path = await enable_feed(client_api)

    assert (await anonymous_api.get(revoked_path)).status_code == 404
    assert (await anonymous_api.get(current_path)).status_code == 200


@pytest.mark.parametrize("signature", ["", "0" * 32, "é"])
async def test_feed_id_without_its_signature_returns_404(client_api, anonymous_api, signature):
    path = await enable_feed(client_api)

    response = await anonymous_api.get(f"{path.removesuffix('.ics')[:-32]}{signature}.ics")

    assert response.status_code == 404


@pytest.mark.parametrize("changes", [{"deactivated_at": get_now()}, {"password_hash": "new"}])
async def test_deactivation_or_a_new_password_voids_the_address(
    client, client_api, anonymous_api, session_factory, changes
):
    path = await enable_feed(client_api)
    async with session_factory.begin() as session:
        await session.execute(update(User).where(User.id == client.id).values(changes))

    assert (await anonymous_api.get(path)).status_code == 404


async def test_moved_event_keeps_its_uid_with_a_higher_sequence(
    book_event, client_api, recruiter_api, read_feed
):
    path = await enable_feed(client_api)
    event = await book_event()
    [original] = await read_feed(path)

    await recruiter_api.patch(f"/events/{event['id']}", json={"start": "2090-06-06T15:00:00Z"})

    [moved] = await read_feed(path)
    assert (moved.uid, moved.sequence) == (original.uid, original.sequence + 1)
    assert moved.start == datetime(2090, 6, 6, 15, tzinfo=UTC)


async def test_cancelled_event_leaves_the_feed(book_event, client_api, recruiter_api, read_feed):
    path = await enable_feed(client_api)
    event = await book_event()

    await recruiter_api.delete(f"/events/{event['id']}")

    assert await read_feed(path) == []


async def test_members_feed_loses_a_client_when_the_assignment_ends(
    book_event, client, coach, coach_api, read_feed, session_factory
):
    path = await enable_feed(coach_api)
    await book_event()
    assert [event.summary for event in await read_feed(path)] == [f"{client.name}: Search review"]

    async with session_factory.begin() as session:
        await session.execute(delete(Assignment).where(Assignment.team_member_id == coach.id))

    assert await read_feed(path) == []


async def test_title_cannot_add_properties_or_control_characters(book_event, client_api, read_feed):
    await book_event(title="Call\x07\r\nEND:VEVENT\rBEGIN:VEVENT")

    [event] = await read_feed(await enable_feed(client_api))

    assert event.summary == "Call\nEND:VEVENT\nBEGIN:VEVENT"
