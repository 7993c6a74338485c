"""Assignment of team members to clients."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.accounts.events import AssignmentUpdated
from behalfly.core.errors import InvalidFieldError, NotFoundError
from behalfly.realtime.publishing import publish_to_users
from behalfly.users.access import select_audience_ids
from behalfly.users.models import Assignment, Role, User


async def publish_assignment(
    session: AsyncSession, client_id: UUID, member_id: UUID, *, is_assigned: bool
) -> None:
    audience_ids = await session.scalars(select_audience_ids(client_id))
    event = AssignmentUpdated(
        client_id=client_id, team_member_id=member_id, is_assigned=is_assigned
    )
    await publish_to_users(session, [member_id, *audience_ids], event)


async def publish_member_assignments(session: AsyncSession, member: User) -> None:
    """Publish that `member` became active or inactive, which changes chat participants."""
    client_ids = await session.scalars(
        select(Assignment.client_id).filter_by(team_member_id=member.id)
    )
    for client_id in client_ids.all():
        await publish_assignment(session, client_id, member.id, is_assigned=member.is_active)


async def assign_member(session: AsyncSession, client: User, member: User) -> None:
    """Give `member` access to `client`. Idempotent."""
    if client.role != Role.CLIENT or not client.is_active:
        raise InvalidFieldError("client", f"Expected an active client: email={client.email}")
    if member.role == Role.CLIENT or not member.is_active:
        raise InvalidFieldError(
            "member", f"Expected an active team member or admin: email={member.email}"
        )
    await session.execute(
        insert(Assignment)
        .values(client_id=client.id, team_member_id=member.id)
        .on_conflict_do_nothing()
    )
    await publish_assignment(session, client.id, member.id, is_assigned=True)


async def delete_assignments(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    """Delete the assignments that match `condition`, and return their count."""
    result = await session.execute(
        delete(Assignment)
        .where(condition)
        .returning(Assignment.client_id, Assignment.team_member_id)
    )
    rows = result.all()
    for client_id, member_id in rows:
        await publish_assignment(session, client_id, member_id, is_assigned=False)
    return len(rows)


async def unassign_member(session: AsyncSession, client: User, member: User) -> None:
    condition = (Assignment.client_id == client.id) & (Assignment.team_member_id == member.id)
    if await delete_assignments(session, condition) == 0:
        raise NotFoundError(f"Assignment not found: client={client.email}, member={member.email}")
