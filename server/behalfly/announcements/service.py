from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.announcements.events import AnnouncementUpdated
from behalfly.announcements.models import Announcement
from behalfly.announcements.schemas import AnnouncementCreate, AnnouncementRead
from behalfly.core.dates import get_now
from behalfly.core.errors import InvalidFieldError, NotFoundError
from behalfly.core.pagination import Page, PageParams, SortKey, fetch_page
from behalfly.notifications.outbox import Push, cancel_notifications, enqueue_push
from behalfly.realtime.publishing import publish_to_all
from behalfly.users.models import Role, User

SORT_KEYS: list[SortKey] = [Announcement.starts_at, Announcement.created_at, Announcement.id]


@dataclass(frozen=True)
class BannerContent:
    announcements: list[AnnouncementRead]
    # The instants at which `announcements` changes without a write.
    transition_times: list[datetime]


def is_active_at(instant: datetime) -> ColumnElement[bool]:
    return and_(Announcement.starts_at <= instant, Announcement.ends_at > instant)


def build_push_key(announcement: Announcement) -> str:
    return f"announcement:{announcement.id}"


# Built once, because every home screen executes it.
SELECT_UNEXPIRED = (
    select(Announcement)
    .where(Announcement.ends_at > bindparam("now"))
    .order_by(*(key.desc() for key in SORT_KEYS))
)


async def get_banner_content(session: AsyncSession) -> BannerContent:
    """Return the active announcements, newest first. A scheduled one reveals only its start."""
    now = get_now()
    result = await session.scalars(SELECT_UNEXPIRED, {"now": now})
    rows = result.all()
    return BannerContent(
        announcements=[
            AnnouncementRead.model_validate(row) for row in rows if row.starts_at <= now
        ],
        transition_times=[row.ends_at if row.starts_at <= now else row.starts_at for row in rows],
    )


async def list_announcements(
    session: AsyncSession, user: User, params: PageParams
) -> Page[AnnouncementRead]:
    statement = select(Announcement)
    if user.role != Role.ADMIN:
        statement = statement.where(is_active_at(get_now()))
    rows, next_cursor = await fetch_page(
        session, statement, params, keys=SORT_KEYS, descending=True
    )
    items = [AnnouncementRead.model_validate(row[0]) for row in rows]
    return Page[AnnouncementRead](items=items, next_cursor=next_cursor)


async def create_announcement(
    session: AsyncSession, admin: User, body: AnnouncementCreate
) -> AnnouncementRead:
    now = get_now()
    starts_at = body.starts_at or now
    if body.ends_at <= starts_at:
        raise InvalidFieldError("endsAt", f"Must be after startsAt={starts_at.isoformat()}")

    values = {"text": body.text, "starts_at": starts_at, "ends_at": body.ends_at}
    result = await session.scalars(
        insert(Announcement)
        .values(id=body.id, created_by=admin.id, **values)
        .on_conflict_do_update(index_elements=[Announcement.id], set_=values)
        .returning(Announcement)
    )
    announcement = result.one()
    await enqueue_start_pushes(session)
    await publish_to_all(session, AnnouncementUpdated(announcement_id=announcement.id))
    return AnnouncementRead.model_validate(announcement)


async def end_announcement(session: AsyncSession, announcement_id: UUID) -> AnnouncementRead:
    """End an active announcement, or cancel a scheduled one. One that has ended is unchanged."""
    announcement = await session.get(Announcement, announcement_id, with_for_update=True)
    if announcement is None:
        raise NotFoundError(f"Announcement not found: announcement_id={announcement_id}")

    now = get_now()
    announcement.starts_at = min(announcement.starts_at, now)
    announcement.ends_at = min(announcement.ends_at, now)
    await cancel_notifications(session, build_push_key(announcement))
    await publish_to_all(session, AnnouncementUpdated(announcement_id=announcement.id))
    return AnnouncementRead.model_validate(announcement)


async def enqueue_start_pushes(session: AsyncSession) -> None:
    """Queue the push of each announcement that has started, once.

    The worker runs this periodically, so a user who joins before the start gets the push too.
    """
    started_announcements = await session.scalars(
        update(Announcement)
        .where(is_active_at(get_now()), ~Announcement.is_push_queued)
        .values(is_push_queued=True)
        .returning(Announcement)
    )
    for announcement in started_announcements.all():
        await enqueue_push(
            session,
            select(User.id).where(User.is_active, User.id != announcement.created_by),
            Push(title="Announcement", body=announcement.text, data={"type": "announcement"}),
            key=build_push_key(announcement),
        )
