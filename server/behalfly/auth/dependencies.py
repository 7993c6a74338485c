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


def get_claims(request: Request) -> AccessClaims:
    scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise UnauthorizedError("invalid_token", "Authorization header has no bearer token")
    claims = decode_access_token(request.app.state.settings, token)
    request.state.user_id = claims.user_id
    return claims


class AccessTokenScheme(SecurityBase):
    scheme_name = "AccessToken"
    model = HTTPBearer(bearerFormat="JWT")


class ClaimsReader(AccessTokenScheme):
    async def __call__(self, request: Request) -> AccessClaims:
        return get_claims(request)


class Authenticator(AccessTokenScheme):
    """One dependency instead of a chain, because FastAPI's cost per dependency is significant."""

    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, request: Request, session: DatabaseSession) -> User:
        claims = get_claims(request)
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

# It does not check for revocation: a route without one of the parameters above must do so itself.
CurrentClaims = Annotated[AccessClaims, Depends(ClaimsReader())]
