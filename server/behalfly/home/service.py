"""The home screen of each role, assembled from the other domains."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.announcements.service import get_banner_content
from behalfly.applications.summaries import (
    count_by_status,
    count_sent_today,
    get_activity_by_client,
)
from behalfly.core.dates import get_day_start, get_today
from behalfly.home.attention import get_attention_items
from behalfly.home.clients import is_active_client_of
from behalfly.home.schemas import ClientHome, TeamHome
from behalfly.planner.queries import list_active_goals
from behalfly.preferences.service import has_preferences
from behalfly.schedule.queries import get_next_meeting
from behalfly.users.models import User

# One more than the app shows, so that it can tell whether there are others.
ATTENTION_PREVIEW_LIMIT = 4


def get_next_midnight(user: User) -> datetime:
    return get_day_start(get_today(user.timezone) + timedelta(days=1), user.timezone)


async def get_client_home(session: AsyncSession, client: User) -> ClientHome:
    banner = await get_banner_content(session)
    activities = await get_activity_by_client(session, [client.id])
    next_meeting = await get_next_meeting(session, client.id)
    transition_times = [get_next_midnight(client), *banner.transition_times]
    if next_meeting:
        transition_times.append(next_meeting.effective_end)
    return ClientHome(
        announcements=banner.announcements,
        application_counts=await count_by_status(session, client.id),
        sent_this_week=activities[client.id].sent_this_week,
        next_meeting=next_meeting,
        goals=await list_active_goals(session, client),
        has_preferences=await has_preferences(session, client.id),
        stale_at=min(transition_times),
    )


async def get_team_home(session: AsyncSession, member: User) -> TeamHome:
    banner = await get_banner_content(session)
    client_counts = await session.scalars(select(func.count()).where(is_active_client_of(member)))
    return TeamHome(
        announcements=banner.announcements,
        client_count=client_counts.one(),
        sent_today=await count_sent_today(session, member),
        attention_items=await get_attention_items(session, member, ATTENTION_PREVIEW_LIMIT),
        stale_at=min([get_next_midnight(member), *banner.transition_times]),
    )
