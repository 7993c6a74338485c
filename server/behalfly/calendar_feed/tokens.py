"""Feed tokens: a feed id and its signature.

The database holds no usable token, yet the user can see their link again on another device.
"""

import hmac
from uuid import UUID

from behalfly.core.settings import Settings

FEED_ID_LENGTH = 32
SIGNATURE_BYTES = 16


def create_feed_token(settings: Settings, feed_id: UUID) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    signature = hmac.digest(key, b"calendar-feed:" + feed_id.bytes, "sha256")
    return feed_id.hex + signature[:SIGNATURE_BYTES].hex()


def parse_feed_token(settings: Settings, token: str) -> UUID | None:
    """Return the feed id, or None if `token` is malformed or its signature is wrong."""
    try:
        feed_id = UUID(token[:FEED_ID_LENGTH])
    except ValueError:
        return None
    expected_token = create_feed_token(settings, feed_id)
    return feed_id if hmac.compare_digest(token.encode(), expected_token.encode()) else None
