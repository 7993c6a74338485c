from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, UuidPrimaryKey, check_enum


class ConversationSection(StrEnum):
    GENERAL = "general"
    RESUME_UPDATES = "resume_updates"


class Conversation(Base):
    """Every write to a conversation locks this row, so its counters commit in order."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("client_id", "section"),
        check_enum("section", ConversationSection),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    section: Mapped[ConversationSection]
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    last_revision: Mapped[int] = mapped_column(server_default="0")
    last_message_at: Mapped[datetime | None]
    # Excludes deleted messages.
    message_count: Mapped[int] = mapped_column(server_default="0")


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("conversation_id", "revision"),
        CheckConstraint("deleted = (text = '' AND attachment_id IS NULL)", name="content"),
        Index(None, "attachment_id", postgresql_where="attachment_id IS NOT NULL"),
        Index(None, "document_id", postgresql_where="document_id IS NOT NULL"),
    )

    # The sender generates the id, which makes a repeated send idempotent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Counts the conversation's messages from 1, without gaps.
    sequence: Mapped[int]
    # Counts the conversation's sends, edits and deletions; this is the message's latest one.
    revision: Mapped[int]
    text: Mapped[str]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL")
    )
    sent_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    deleted: Mapped[bool] = mapped_column(server_default=false())


class ReadMark(Base):
    __tablename__ = "read_marks"
    __table_args__ = (CheckConstraint("read_count >= 0", name="read_count"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_sequence: Mapped[int] = mapped_column(server_default="0")
    last_read_at: Mapped[datetime | None]
    # The part of Conversation.message_count that the user has read or sent. The difference is the
    # unread count, so reading it scans no messages.
    read_count: Mapped[int]
