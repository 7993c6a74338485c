"""Work that is waiting for a team member, across their clients."""

from datetime import timedelta

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.summaries import (
    list_approved_unsent,
    select_client_ids_sent_since,
    select_last_sent_date,
)
from behalfly.chat.schemas import UnansweredConversation
from behalfly.chat.unanswered import list_unanswered_conversations
from behalfly.core.dates import get_now, select_local_date
from behalfly.core.pagination import MAX_PAGE_SIZE
from behalfly.home.clients import is_active_client_of
from behalfly.home.schemas import ApprovedApplication, AttentionItems, InactiveClient
from behalfly.users.models import TeamType, User

INACTIVITY_PERIOD = timedelta(days=7)


async def get_attention_items(session: AsyncSession, member: User, limit: int) -> AttentionItems:
    """Return at most `limit` items of each kind."""
    return AttentionItems(
        approved_applications=await list_approved_applications(session, member, limit),
        unanswered_conversations=await list_prioritized_conversations(session, member, limit),
        inactive_clients=await list_inactive_clients(session, member, limit),
    )


async def list_prioritized_conversations(
    session: AsyncSession, member: User, limit: int
) -> list[UnansweredConversation]:
    """List unanswered conversations oldest first, but a writer's Resume Updates before General."""
    if member.team_type != TeamType.WRITER:
        return await list_unanswered_conversations(session, member.id, limit)
    conversations = await list_unanswered_conversations(session, member.id, MAX_PAGE_SIZE)
    return sorted(conversations, key=lambda item: item.section == "general")[:limit]


async def list_approved_applications(
    session: AsyncSession, member: User, limit: int
) -> list[ApprovedApplication]:
    client_ids = select(User.id).where(is_active_client_of(member))
    applications = await list_approved_unsent(session, client_ids, limit)
    name_rows = await session.execute(
        select(User.id, User.name).where(User.id.in_([row.client_id for row in applications]))
    )
    client_names = dict(name_rows.all())
    return [
        ApprovedApplication(
            application_id=application.id,
            client_id=application.client_id,
            client_name=client_names[application.client_id],
            company=application.company,
            role_title=application.role_title,
        )
        for application in applications
    ]


async def list_inactive_clients(
    session: AsyncSession, member: User, limit: int
) -> list[InactiveClient]:
    """List by name the clients for whom nothing has been sent for `INACTIVITY_PERIOD`."""
    now = get_now()
    last_sent_on = select_last_sent_date(User.id)
    cutoff_date = select_local_date(now, User.timezone) - INACTIVITY_PERIOD.days
    # Recent in every time zone. One range scan then spares most clients the lookup of last_sent_on.
    recent_date = (now - INACTIVITY_PERIOD + timedelta(days=2)).date()
    rows = await session.execute(
        select(
            User.id.label("client_id"),
            User.name.label("client_name"),
            last_sent_on.label("last_sent_on"),
        )
        .where(
            is_active_client_of(member),
            User.created_at <= now - INACTIVITY_PERIOD,
            User.id.not_in(select_client_ids_sent_since(recent_date)),
            func.coalesce(last_sent_on <= cutoff_date, true()),
        )
        .order_by(User.folded_name, User.id)
        .limit(limit)
    )
    return [InactiveClient.model_validate(row) for row in rows]
