from datetime import timedelta

import pytest
from sqlalchemy import delete

from behalfly.announcements.models import Announcement
from behalfly.core.dates import get_now


@pytest.fixture(autouse=True)
async def delete_announcements(session_factory):
    """Every user sees an announcement, so creating new users does not isolate these tests."""
    async with session_factory.begin() as session:
        await session.execute(delete(Announcement))


@pytest.fixture
def post_announcement(admin_api):
    async def post(text="Workshop on Friday", start_hours=-1, end_hours=24, api=admin_api):
        now = get_now().replace(microsecond=0)
        return await api.post(
            "/announcements",
            json={
                "text": text,
                "startsAt": (now + timedelta(hours=start_hours)).isoformat(),
                "endsAt": (now + timedelta(hours=end_hours)).isoformat(),
            },
        )

    return post
