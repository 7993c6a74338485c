from typing import Annotated

from pydantic import StringConstraints

from behalfly.auth.schemas import NewPassword
from behalfly.core.fields import Email
from behalfly.core.schemas import Schema


class ResetCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    password: NewPassword
