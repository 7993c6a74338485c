from datetime import date, datetime
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey, check_enum


class TaskKind(StrEnum):
    APPLICATION = "application"
    DEADLINE = "deadline"
    FOLLOW_UP = "follow_up"
    OTHER = "other"


class PlannerItem(Base):
    """The columns that tasks and goals share. Both are private to their client."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    reminder_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


ItemT = TypeVar("ItemT", bound=PlannerItem)


class Task(PlannerItem):
    __tablename__ = "tasks"
    __table_args__ = (
        check_enum("kind", TaskKind),
        Index(None, "client_id", "due", "created_at", "id"),
        Index(None, "client_id", "reminder_at"),
    )

    due: Mapped[date]
    kind: Mapped[TaskKind]
    done: Mapped[bool] = mapped_column(default=False)


class Goal(PlannerItem):
    __tablename__ = "goals"
    __table_args__ = (
        CheckConstraint("target >= 1", name="target"),
        CheckConstraint("current >= 0", name="current"),
        Index(None, "client_id", "period_end", "created_at", "id"),
    )

    target: Mapped[int]
    current: Mapped[int] = mapped_column(default=0)
    period_end: Mapped[date]
