"""The router of every domain."""

from behalfly.announcements.router import router as announcements_router
from behalfly.applications.router import router as applications_router
from behalfly.attendance.router import router as attendance_router
from behalfly.auth.router import router as auth_router
from behalfly.calendar_feed.router import router as calendar_feed_router
from behalfly.chat.router import router as chat_router
from behalfly.documents.router import router as documents_router
from behalfly.health.router import router as health_router
from behalfly.home.router import router as home_router
from behalfly.notifications.router import router as notifications_router
from behalfly.password_reset.router import router as password_reset_router
from behalfly.planner.router import router as planner_router
from behalfly.preferences.router import router as preferences_router
from behalfly.profile.router import router as profile_router
from behalfly.progress.router import router as progress_router
from behalfly.realtime.router import router as realtime_router
from behalfly.schedule.router import router as schedule_router
from behalfly.spreadsheets.router import router as spreadsheets_router

# Routes are matched in order, so the domain with the highest request rate comes first.
ROUTERS = [
    chat_router,
    announcements_router,
    applications_router,
    attendance_router,
    auth_router,
    calendar_feed_router,
    documents_router,
    health_router,
    home_router,
    notifications_router,
    password_reset_router,
    planner_router,
    preferences_router,
    profile_router,
    progress_router,
    realtime_router,
    schedule_router,
    spreadsheets_router,
]
