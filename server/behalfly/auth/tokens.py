"""Values that are signed with the JWT secret."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache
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


# An app repeats one token for 15 minutes, and verification is a tenth of a small request's cost.
@lru_cache(maxsize=4096)
def verify_signature(secret: SecretStr, token: str) -> tuple[AccessClaims, int]:
    """Return the claims of `token` and its expiry as a Unix timestamp."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            # The result is cached, so it must not depend on the clock.
            options={"require": ["sub", "sid", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "Access token is invalid") from error
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"])), payload["exp"]


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims, expires_at = verify_signature(settings.jwt_secret, token)
    if expires_at <= get_now().timestamp():
        raise UnauthorizedError("invalid_token", "Access token has expired")
    return claims


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
