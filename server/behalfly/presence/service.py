from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from behalfly.core.dates import get_now
from behalfly.presence.events import PresenceChanged
from behalfly.presence.models import Presence
from behalfly.realtime.publishing import publish_batch
from behalfly.users.models import Assignment, User

OFFLINE_DELAY = timedelta(seconds=60)


async def mark_users_seen(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Keep `user_ids` online for OFFLINE_DELAY from now, and announce those who were offline."""
    any_user_id = any_(literal(list(user_ids), ARRAY(Uuid)))
    # Processes lock the rows in the same order. A user who was deleted meanwhile is skipped.
    rows = select(User.id, literal(False), literal(get_now())).where(User.id == any_user_id)
    upsert = insert(Presence).from_select(
        ["user_id", "online", "last_seen_at"], rows.order_by(User.id)
    )
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=["user_id"], set_={"last_seen_at": upsert.excluded.last_seen_at}
        )
    )
    changes = await session.scalars(
        update(Presence)
        .where(Presence.user_id == any_user_id, ~Presence.online)
        .values(online=True)
        .returning(Presence)
    )
    await publish_changes(session, changes.all())


async def mark_expired_users_offline(session: AsyncSession) -> None:
    expired_ids = (
        select(Presence.user_id)
        .where(Presence.online, Presence.last_seen_at <= get_now() - OFFLINE_DELAY)
        .with_for_update(skip_locked=True)
    )
    changes = await session.scalars(
        update(Presence)
        .where(Presence.user_id.in_(expired_ids))
        .values(online=False)
        .returning(Presence)
    )
    await publish_changes(session, changes.all())


async def publish_changes(session: AsyncSession, changes: Sequence[Presence]) -> None:
    """Publish each change to the users who share a General conversation with its user."""
    if not changes:
        return
    events = {change.user_id: PresenceChanged.model_validate(change) for change in changes}
    teammate = aliased(Assignment)
    user_id, contact_id = (
        union(
            select(Assignment.client_id, Assignment.team_member_id),
            select(Assignment.team_member_id, Assignment.client_id),
            select(Assignment.team_member_id, teammate.team_member_id).join(
                teammate, teammate.client_id == Assignment.client_id
            ),
        )
        .subquery()
        .columns
    )
    contacts = await session.execute(
        select(user_id, func.array_agg(contact_id))
        .where(user_id == any_(literal(list(events), ARRAY(Uuid))), user_id != contact_id)
        .group_by(user_id)
    )
    await publish_batch(
        session, [(contact_ids, events[changed_id]) for changed_id, contact_ids in contacts]
    )
