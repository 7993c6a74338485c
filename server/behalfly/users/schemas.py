from datetime import datetime
from uuid import UUID

from pydantic import Field

from behalfly.core.schemas import Schema
from behalfly.users.models import Role, TeamType


class UserSummary(Schema):
    """A user as other users see them."""

    id: UUID
    name: str
    role: Role
    team_type: TeamType | None


class UserProfile(UserSummary):
    """The signed-in user's own record."""

    email: str
    timezone: str
    region: str
    deletion_requested_at: datetime | None
    client_ids: list[UUID] | None = Field(
        default=None, description="The accessible clients. Null for an admin, who accesses all."
    )
