"""The team's list of clients."""

import re
import unicodedata
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.summaries import get_activity_by_client
from behalfly.chat.unread import count_unread_by_client
from behalfly.core.dates import get_now
from behalfly.core.pagination import Page, fetch_page
from behalfly.home.schemas import ClientFilters, ClientSummary
from behalfly.schedule.queries import get_next_events
from behalfly.users.access import require_client_access, select_accessible_client_ids
from behalfly.users.models import User

NEW_CLIENT_PERIOD = timedelta(days=7)
ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")


def is_active_client_of(member: User) -> ColumnElement[bool]:
    return and_(User.id.in_(select_accessible_client_ids(member)), User.is_active)


def fold_text(text: str) -> str:
    """Transform `text` as the database transforms `User.name` into `User.folded_name`."""
    return ACCENT_PATTERN.sub("", unicodedata.normalize("NFD", text)).lower()


async def list_clients(
    session: AsyncSession, member: User, filters: ClientFilters
) -> Page[ClientSummary]:
    statement = select(User).where(is_active_client_of(member))
    for word in fold_text(filters.search).split():
        statement = statement.where(
            or_(
                User.folded_name.contains(word, autoescape=True),
                User.email.startswith(word, autoescape=True),
            )
        )
    rows, next_cursor = await fetch_page(
        session, statement, filters, keys=[User.folded_name, User.id]
    )
    summaries = await summarize_clients(session, member, [row[0] for row in rows])
    return Page[ClientSummary](items=summaries, next_cursor=next_cursor)


async def get_client(session: AsyncSession, member: User, client_id: UUID) -> ClientSummary:
    client = await require_client_access(session, member, client_id)
    [summary] = await summarize_clients(session, member, [client])
    return summary


async def summarize_clients(
    session: AsyncSession, member: User, clients: Sequence[User]
) -> list[ClientSummary]:
    """Summarize any number of `clients` with three queries."""
    client_ids = [client.id for client in clients]
    activities = await get_activity_by_client(session, client_ids)
    unread_counts = await count_unread_by_client(session, member.id, client_ids)
    next_events = await get_next_events(session, client_ids)
    new_client_cutoff = get_now() - NEW_CLIENT_PERIOD

    def build_summary(client: User) -> ClientSummary:
        activity = activities[client.id]
        return ClientSummary(
            id=client.id,
            client_id=client.id,
            name=client.name,
            email=client.email,
            timezone=client.timezone,
            is_new=client.created_at > new_client_cutoff and activity.last_sent_on is None,
            sent_this_week=activity.sent_this_week,
            interview_count=activity.interview_count,
            offer_count=activity.offer_count,
            unread_count=unread_counts[client.id],
            next_event=next_events.get(client.id),
        )

    return [build_summary(client) for client in clients]
