from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, check_enum
from behalfly.gateways.push import ApnsEnvironment, DevicePlatform


class NotificationKind(StrEnum):
    MAIL = "mail"
    PUSH = "push"
    # A push that goes to every user at once. Its own queue keeps it from delaying the others.
    BULK_PUSH = "bulk_push"


class QueuedNotification(Base):
    """A mail or push for one user. The worker deletes the row once it is sent or has expired."""

    __tablename__ = "notification_outbox"
    __table_args__ = (
        check_enum("kind", NotificationKind),
        UniqueConstraint("key", "recipient_id"),
        Index(None, "kind", "due_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    kind: Mapped[NotificationKind]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The client whom a push is about. It needs no foreign key: the worker checks the recipient's
    # access when it sends, and nobody has access to a deleted client.
    client_id: Mapped[UUID | None]
    key: Mapped[str | None]
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    due_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # The recipient's devices that a retry skips, because their push service has answered finally.
    completed_session_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")


class PushIdempotencyKey(Base):
    __tablename__ = "push_idempotency_keys"

    recipient_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class PushToken(Base):
    __tablename__ = "push_tokens"
    __table_args__ = (
        check_enum("platform", DevicePlatform),
        check_enum("environment", ApnsEnvironment),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    environment: Mapped[ApnsEnvironment]
