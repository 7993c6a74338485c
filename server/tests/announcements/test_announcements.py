from datetime import UTC, datetime

import pytest
import time_machine

NOON = datetime(2025, 3, 12, 12, tzinfo=UTC)


async def get_banner_texts(api, path="/home"):
    return [announcement["text"] for announcement in (await api.get(path)).json()["announcements"]]


async def test_banner_has_active_announcements_newest_first(post_announcement, client_api):
    await post_announcement("Newer", start_hours=-1)
    await post_announcement("Older", start_hours=-2)
    await post_announcement("Scheduled", start_hours=1)
    await post_announcement("Ended", start_hours=-3, end_hours=-2)

    assert await get_banner_texts(client_api) == ["Newer", "Older"]


async def test_team_home_has_the_banner(post_announcement, recruiter_api):
    await post_announcement("Workshop")

    assert await get_banner_texts(recruiter_api, "/team-home") == ["Workshop"]


@pytest.mark.parametrize(("boundary", "expected"), [("startsAt", ["Workshop"]), ("endsAt", [])])
async def test_period_includes_its_start_and_excludes_its_end(
    post_announcement, client_api, boundary, expected
):
    announcement = (await post_announcement("Workshop", start_hours=1, end_hours=2)).json()

    with time_machine.travel(datetime.fromisoformat(announcement[boundary]), tick=False):
        assert await get_banner_texts(client_api) == expected


@pytest.mark.parametrize(
    ("start_hours", "expected"), [(1, "2025-03-12T13:00:00Z"), (-1, "2025-03-12T14:00:00Z")]
)
async def test_home_is_stale_at_the_next_start_or_end(
    post_announcement, client_api, start_hours, expected
):
    with time_machine.travel(NOON, tick=False):
        await post_announcement(start_hours=start_hours, end_hours=2)
        response = await client_api.get("/home")

    assert response.json()["staleAt"] == expected


async def test_admin_lists_announcements_in_every_state(post_announcement, admin_api):
    await post_announcement(start_hours=1)
    await post_announcement(start_hours=-1)
    await post_announcement(start_hours=-3, end_hours=-2)

    response = await admin_api.get("/announcements")

    assert [item["state"] for item in response.json()["items"]] == ["scheduled", "active", "ended"]


async def test_client_cannot_list_a_scheduled_announcement(post_announcement, client_api):
    await post_announcement(start_hours=1)

    assert (await client_api.get("/announcements")).json()["items"] == []


async def test_team_member_cannot_post(post_announcement, recruiter_api):
    assert (await post_announcement(api=recruiter_api)).status_code == 403


@pytest.mark.parametrize(("emoji_count", "status_code"), [(280, 201), (281, 422)])
async def test_length_limit_counts_code_points(post_announcement, emoji_count, status_code):
    assert (await post_announcement("🎉" * emoji_count)).status_code == status_code


async def test_end_before_start_names_the_field(post_announcement):
    response = await post_announcement(start_hours=2, end_hours=1)

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "endsAt"


async def test_ending_early_removes_it_from_the_banner(post_announcement, admin_api, client_api):
    announcement = (await post_announcement()).json()

    await admin_api.post(f"/announcements/{announcement['id']}/end")

    assert await get_banner_texts(client_api) == []


async def test_ending_a_scheduled_announcement_cancels_it(post_announcement, admin_api):
    announcement = (await post_announcement(start_hours=1)).json()

    response = await admin_api.post(f"/announcements/{announcement['id']}/end")

    assert response.json()["state"] == "cancelled"


async def test_posting_reaches_open_apps(post_announcement, open_socket, client):
    socket = await open_socket(client)

    announcement = (await post_announcement()).json()

    event = await socket.receive_event("announcement.updated")
    assert event["announcementId"] == announcement["id"]
