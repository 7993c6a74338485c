from fastapi import APIRouter, Response

from behalfly.auth.dependencies import CurrentUser
from behalfly.calendar_feed import service
from behalfly.calendar_feed.schemas import CalendarSubscription
from behalfly.core.database import DatabaseSession
from behalfly.core.settings import AppSettings

router = APIRouter(tags=["calendar_feed"])


@router.get("/me/calendar-subscription")
async def get_calendar_subscription(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> CalendarSubscription:
    return await service.get_subscription(session, settings, user)


@router.put("/me/calendar-subscription")
async def enable_calendar_subscription(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> CalendarSubscription:
    """Turn the feed on. While it stays on, its address does not change."""
    return await service.enable_subscription(session, settings, user)


@router.delete("/me/calendar-subscription", status_code=204)
async def revoke_calendar_subscription(session: DatabaseSession, user: CurrentUser) -> None:
    await service.revoke_subscription(session, user)


@router.get(
    service.FEED_PATH,
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
async def get_calendar_feed(
    token: str, session: DatabaseSession, settings: AppSettings
) -> Response:
    """Serve the feed. Calendar apps send no credentials, so the token in the path authorizes."""
    return Response(
        await service.render_feed(session, settings, token),
        media_type="text/calendar",
        headers={"Cache-Control": "private, no-cache"},
    )
