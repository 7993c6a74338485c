"""Route parameters that authenticate the caller and check their role."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from behalfly.auth.sessions import load_session_user
from behalfly.auth.tokens import AccessClaims, decode_access_token
from behalfly.core.database import DatabaseSession
from behalfly.core.errors import ForbiddenError, UnauthorizedError
from behalfly.users.models import Role, User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_claims(request: Request, credentials: BearerCredentials) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "Authorization header has no bearer token")
    claims = decode_access_token(request.app.state.settings, credentials.credentials)
    request.state.user_id = claims.user_id
    return claims


# Proves only that the token is authentic. `CurrentUser` also checks that it is not revoked.
CurrentClaims = Annotated[AccessClaims, Depends(get_claims)]


async def get_current_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    return await load_session_user(session, claims.session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(*roles: Role) -> Callable[[User], Awaitable[User]]:
    async def check_role(user: CurrentUser) -> User:
        if user.role not in roles:
            raise ForbiddenError(
                "forbidden", f"Role is not allowed: role={user.role}, allowed={','.join(roles)}"
            )
        return user

    return check_role


ClientUser = Annotated[User, Depends(require_role(Role.CLIENT))]
StaffUser = Annotated[User, Depends(require_role(Role.TEAM, Role.ADMIN))]
AdminUser = Annotated[User, Depends(require_role(Role.ADMIN))]
