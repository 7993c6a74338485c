"""The home screen of each role, assembled from the other domains."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Date, DateTime, Select, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.announcements.service import get_banner_content
from behalfly.applications.summaries import (
    count_sent_today,
    select_sent_this_week,
    select_status_groups,
    sum_status_groups,
)
from behalfly.core.dates import get_day_start, get_now, get_today
from behalfly.core.json_rows import select_json_rows
from behalfly.home.attention import get_attention_items
from behalfly.home.clients import is_active_client_of
from behalfly.home.schemas import ClientHome, TeamHome
from behalfly.planner.queries import select_active_goals
from behalfly.preferences.service import has_preferences
from behalfly.schedule.queries import select_next_meeting
from behalfly.schedule.schemas import EventRead
from behalfly.users.models import User

# One more than the app shows, so that it can tell whether there are others.
ATTENTION_PREVIEW_LIMIT = 4
GOAL_PREVIEW_LIMIT = 5


def build_client_home_statement() -> Select[*tuple[Any, ...]]:
    client_id = bindparam("client_id", type_=Uuid)
    now = bindparam("now", type_=DateTime(timezone=True))
    today = bindparam("today", type_=Date)
    goals = select_active_goals(client_id, today).limit(GOAL_PREVIEW_LIMIT)
    return select(
        select_json_rows(select_status_groups(client_id)).label("status_groups"),
        select_sent_this_week(client_id, today).label("sent_this_week"),
        select_json_rows(select_next_meeting(client_id, now)).label("meetings"),
        select_json_rows(goals).label("goals"),
        has_preferences(client_id).label("has_preferences"),
    )


# Built once, because every client's app fetches it at launch and after each reconnection.
SELECT_CLIENT_HOME = build_client_home_statement()


def get_next_midnight(user: User) -> datetime:
    return get_day_start(get_today(user.timezone) + timedelta(days=1), user.timezone)


async def get_client_home(session: AsyncSession, client: User) -> ClientHome:
    banner = await get_banner_content(session)
    result = await session.execute(
        SELECT_CLIENT_HOME,
        {"client_id": client.id, "now": get_now(), "today": get_today(client.timezone)},
    )
    row = result.one()
    next_meeting = EventRead.model_validate(row.meetings[0]) if row.meetings else None
    transition_times = [get_next_midnight(client), *banner.transition_times]
    if next_meeting:
        transition_times.append(next_meeting.effective_end)
    return ClientHome(
        announcements=banner.announcements,
        application_counts=sum_status_groups(row.status_groups),
        sent_this_week=row.sent_this_week,
        next_meeting=next_meeting,
        goals=row.goals,
        has_preferences=row.has_preferences,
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
