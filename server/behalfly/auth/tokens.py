"""Values that are signed with the JWT secret."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from behalfly.core.dates import get_now
from behalfly.core.errors import UnauthorizedError
from behalfly.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class AccessClaims:
    user_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    now = get_now()
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "iat": now,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, load_signing_key(settings.jwt_secret), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings.jwt_secret),
            algorithms=[ALGORITHM],
            # The issuing host's clock can be ahead of this one's, which puts `iat` in the future.
            options={"require": ["sub", "sid", "exp"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "Access token is invalid or expired") from error
    return AccessClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
