"""The rule that decides whose records a user may access."""

from uuid import UUID

from sqlalchemy import CompoundSelect, Select, SQLColumnExpression, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from behalfly.core.errors import ForbiddenError, NotFoundError
from behalfly.users.models import Assignment, Role, User

# Aliases keep the subqueries from correlating with the same tables in an enclosing statement.
AccessUser = aliased(User, name="access_user")
AccessAssignment = aliased(Assignment, name="access_assignment")


def select_accessible_client_ids(user: User) -> Select[UUID]:
    return select_client_ids_for_role(user.role, user.id)


def select_client_ids_for_role(
    role: Role, user_id: UUID | SQLColumnExpression[UUID]
) -> Select[UUID]:
    """Select a client's own id, a team member's assigned clients, or every client for an admin."""
    match role:
        case Role.CLIENT:
            return select(AccessUser.id).where(AccessUser.id == user_id)
        case Role.TEAM:
            return select(AccessAssignment.client_id).where(
                AccessAssignment.team_member_id == user_id
            )
        case Role.ADMIN:
            return select(AccessUser.id).where(AccessUser.role == Role.CLIENT)


def select_audience_ids(client_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """Select the active users whose accessible clients include `client_id`."""
    active_user_ids = select(AccessUser.id).where(AccessUser.is_active)
    return union(
        active_user_ids.where(AccessUser.id == client_id),
        active_user_ids.join(
            AccessAssignment, AccessAssignment.team_member_id == AccessUser.id
        ).where(AccessAssignment.client_id == client_id),
        active_user_ids.where(AccessUser.role == Role.ADMIN),
    )


async def require_client_access(session: AsyncSession, user: User, client_id: UUID) -> User:
    """Return the client with `client_id`. Raise 404 if none exists, 403 if `user` has no access."""
    accessible_ids = select_accessible_client_ids(user)
    is_accessible = accessible_ids.where(accessible_ids.selected_columns[0] == client_id).exists()
    result = await session.execute(
        select(User, is_accessible).where(User.id == client_id, User.role == Role.CLIENT)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"Client not found: client_id={client_id}")
    client, has_access = row
    if not has_access:
        raise ForbiddenError(
            "forbidden", f"User has no access to client: user_id={user.id}, client_id={client_id}"
        )
    return client
