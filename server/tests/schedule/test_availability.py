import pytest

BUSY_PERIOD = {"start": "2090-06-05T10:00:00Z", "end": "2090-06-05T11:00:00Z"}


@pytest.fixture
def list_overlaps(recruiter_api, client):
    async def list_for(**params):
        path = f"/clients/{client.id}/event-overlaps"
        return (await recruiter_api.get(path, params=params)).json()

    return list_for


async def test_hosts_are_the_members_with_access(recruiter_api, client, coach, unassigned_member):
    options = (await recruiter_api.get(f"/clients/{client.id}/booking-options")).json()

    host_ids = {host["id"] for host in options["hosts"]}
    assert host_ids & {str(coach.id), str(unassigned_member.id), str(client.id)} == {str(coach.id)}


async def test_clients_event_is_an_overlap(book_event, list_overlaps, client):
    await book_event(**BUSY_PERIOD)

    overlaps = await list_overlaps(start="2090-06-05T10:59:00Z")

    assert overlaps == [{"attendeeName": client.name, **BUSY_PERIOD}]


async def test_hosts_event_is_an_overlap_that_reveals_no_other_client(
    book_event, list_overlaps, admin, admin_api, other_client
):
    await book_event(api=admin_api, client=other_client, hostId=str(admin.id), **BUSY_PERIOD)

    overlaps = await list_overlaps(hostId=str(admin.id), **BUSY_PERIOD)

    assert overlaps == [{"attendeeName": admin.name, **BUSY_PERIOD}]


async def test_adjacent_events_do_not_overlap(book_event, list_overlaps):
    await book_event(**BUSY_PERIOD)

    assert await list_overlaps(start=BUSY_PERIOD["end"]) == []
    assert await list_overlaps(start="2090-06-05T09:30:00Z", end=BUSY_PERIOD["start"]) == []


async def test_moved_event_does_not_overlap_itself(book_event, list_overlaps):
    event = await book_event(**BUSY_PERIOD)

    assert await list_overlaps(excludedEventId=event["id"], **BUSY_PERIOD) == []
