"""Feed tokens: a feed id and its signature.

The database holds no usable token, yet the user can see their link again on another device.
"""

import hmac
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.tokens import compute_keyed_hash
from behalfly.calendar_feed.models import CalendarFeed
from behalfly.core.errors import NotFoundError
from behalfly.core.settings import Settings
from behalfly.users.models import User

FEED_ID_LENGTH = 32
SIGNATURE_LENGTH = 32


def create_feed_token(settings: Settings, user: User, feed_id: UUID) -> str:
    # With the password hash in the message, a reset voids the link as it does every session.
    signature = compute_keyed_hash(settings, "calendar-feed", f"{feed_id}:{user.password_hash}")
    return feed_id.hex + signature[:SIGNATURE_LENGTH]


def parse_feed_id(token: str) -> UUID | None:
    try:
        return UUID(token[:FEED_ID_LENGTH])
    except ValueError:
        return None


async def authenticate_feed_token(session: AsyncSession, settings: Settings, token: str) -> User:
    """Return the feed's user. Raise 404 unless the feed is on and the signature is valid."""
    feed_id = parse_feed_id(token)
    user = await session.scalar(
        select(User).join(CalendarFeed).where(CalendarFeed.id == feed_id, User.is_active)
    )
    if feed_id and user:
        expected_token = create_feed_token(settings, user, feed_id)
        if hmac.compare_digest(token.encode(), expected_token.encode()):
            return user
    raise NotFoundError("Calendar feed not found")
