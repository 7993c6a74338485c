from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey


class AuthSession(Base):
    """One sign-in on one device. Revocation deletes the row."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    # Stays valid until its successor is used, because the response with the successor can be lost.
    previous_token_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class LoginFailure(Base):
    """Consecutive failed sign-ins. Keyed by email, so an unknown one locks like a known one."""

    __tablename__ = "login_failures"

    email: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    last_failed_at: Mapped[datetime]
