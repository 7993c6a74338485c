from typing import Annotated

from pydantic import StringConstraints

from behalfly.core.fields import Email
from behalfly.core.schemas import Schema
from behalfly.users.schemas import UserProfile

NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
# Any value is looked up, so that a wrong one gets 401 whatever its form.
Credential = Annotated[str, StringConstraints(max_length=1024)]


class LoginRequest(Schema):
    email: Email
    password: Credential


class RefreshTokenRequest(Schema):
    refresh_token: Credential


class SessionTokens(Schema):
    access_token: str
    refresh_token: str
    user: UserProfile
