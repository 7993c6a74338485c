from typing import Annotated, Self

from pydantic import model_validator

from behalfly.core.fields import Email, TimeZoneName, constrain_text
from behalfly.core.schemas import Schema
from behalfly.profile.schemas import RegionCode
from behalfly.users.models import DEFAULT_REGION, DEFAULT_TIMEZONE, Role, TeamType


class UserCreate(Schema):
    email: Email
    name: Annotated[str, constrain_text(100, min_length=1)]
    role: Role
    team_type: TeamType | None = None
    timezone: TimeZoneName = DEFAULT_TIMEZONE
    region: RegionCode = DEFAULT_REGION

    @model_validator(mode="after")
    def validate_team_type(self) -> Self:
        if self.role == Role.CLIENT and self.team_type is not None:
            raise ValueError(f"A client has no team type: team_type={self.team_type}")
        return self
