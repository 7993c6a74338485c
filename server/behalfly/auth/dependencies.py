"""Route parameters that authenticate the caller and check their role."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from behalfly.auth.sessions import load_session_user
from behalfly.auth.tokens import AccessClaims, decode_access_token
from behalfly.core.database import DatabaseSession
from behalfly.core.errors import ForbiddenError, UnauthorizedError
from behalfly.users.models import Role, User


async def get_claims(request: Request) -> AccessClaims:
    scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise UnauthorizedError("invalid_token", "Authorization header has no bearer token")
    return decode_access_token(request.app.state.settings, token)


class Authenticator(SecurityBase):
    """One dependency instead of a chain, because FastAPI's cost per dependency is significant."""

    scheme_name = "AccessToken"
    model = HTTPBearer(bearerFormat="JWT")

    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, request: Request, session: DatabaseSession) -> User:
        claims = await get_claims(request)
        request.state.user_id = claims.user_id
        user = await load_session_user(session, claims.session_id)
        if user.role not in self.roles:
            allowed = ",".join(self.roles)
            raise ForbiddenError(
                "forbidden", f"Role is not allowed: role={user.role}, allowed={allowed}"
            )
        return user


get_current_user = Authenticator(*Role)

CurrentUser = Annotated[User, Depends(get_current_user)]
ClientUser = Annotated[User, Depends(Authenticator(Role.CLIENT))]
StaffUser = Annotated[User, Depends(Authenticator(Role.TEAM, Role.ADMIN))]
AdminUser = Annotated[User, Depends(Authenticator(Role.ADMIN))]

# Use it together with one of the parameters above: it does not check for revocation.
CurrentClaims = Annotated[AccessClaims, Depends(get_claims)]
