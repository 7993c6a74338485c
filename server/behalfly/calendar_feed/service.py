import asyncio
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.calendar_feed.models import CalendarFeed
from behalfly.calendar_feed.rendering import render_calendar
from behalfly.calendar_feed.schemas import CalendarSubscription
from behalfly.calendar_feed.tokens import authenticate_feed_token, create_feed_token
from behalfly.core.dates import get_now
from behalfly.core.settings import Settings
from behalfly.schedule.models import Event
from behalfly.schedule.queries import fetch_events, select_own_schedule
from behalfly.users.models import User

FEED_PATH = "/calendar-feeds/{token}.ics"
FEED_HISTORY = timedelta(days=30)
MAX_FEED_EVENTS = 1_000


async def get_subscription(
    session: AsyncSession, settings: Settings, user: User
) -> CalendarSubscription:
    feed_id = await session.scalar(select(CalendarFeed.id).where(CalendarFeed.user_id == user.id))
    if feed_id is None:
        return CalendarSubscription(url=None)
    path = FEED_PATH.format(token=create_feed_token(settings, user, feed_id))
    return CalendarSubscription(url=settings.public_url + path)


async def enable_subscription(
    session: AsyncSession, settings: Settings, user: User
) -> CalendarSubscription:
    await session.execute(insert(CalendarFeed).values(user_id=user.id).on_conflict_do_nothing())
    return await get_subscription(session, settings, user)


async def revoke_subscription(session: AsyncSession, user: User) -> None:
    await session.execute(delete(CalendarFeed).where(CalendarFeed.user_id == user.id))


async def render_feed(session: AsyncSession, settings: Settings, token: str) -> bytes:
    user = await authenticate_feed_token(session, settings, token)

    # Past the limit, the events nearest to the present are kept.
    now = get_now()
    events = await fetch_events(
        session,
        select_own_schedule(user)
        .where(Event.start > now - FEED_HISTORY)
        .order_by(func.abs(func.extract("epoch", Event.start - now)), Event.id)
        .limit(MAX_FEED_EVENTS),
    )
    # Serializing takes about 0.5 ms per event, which would stall the event loop.
    return await asyncio.to_thread(render_calendar, events, user.id)
