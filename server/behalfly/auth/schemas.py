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


class ResetCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    password: NewPassword


class SessionTokens(Schema):
    access_token: str
    refresh_token: str
    user: UserProfile
