from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from behalfly.core.fields import CalendarDate, Instant, constrain_text
from behalfly.core.pagination import PageParams
from behalfly.core.schemas import PatchSchema, Schema, declare_omissible
from behalfly.planner.models import TaskKind

MAX_GOAL_COUNT = 100_000

Title = Annotated[str, constrain_text(200, min_length=1)]
GoalTarget = Annotated[int, Field(ge=1, le=MAX_GOAL_COUNT)]
GoalCount = Annotated[int, Field(ge=0, le=MAX_GOAL_COUNT)]
Period = Literal["current", "past"]


class TaskCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="A repeated id updates that task.")
    title: Title
    due: CalendarDate
    kind: TaskKind = TaskKind.OTHER
    done: bool = False
    reminder_at: Instant | None = None


class TaskUpdate(PatchSchema):
    title: Title = declare_omissible()
    due: CalendarDate = declare_omissible()
    kind: TaskKind = declare_omissible()
    done: bool = declare_omissible()
    reminder_at: Instant | None = None


class TaskRead(Schema):
    id: UUID
    client_id: UUID
    title: str
    due: date
    kind: TaskKind
    done: bool
    reminder_at: datetime | None


class TaskFilters(PageParams):
    from_: CalendarDate | None = Field(default=None, alias="from", description="First due date.")
    to: CalendarDate | None = Field(default=None, description="Last due date.")
    period: Period | None = Field(
        default=None, description="Past tasks are done and due before today; the latest is first."
    )


class GoalCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="A repeated id updates that goal.")
    title: Title
    target: GoalTarget
    current: GoalCount = 0
    period_end: CalendarDate
    reminder_at: Instant | None = None


class GoalUpdate(PatchSchema):
    title: Title = declare_omissible()
    target: GoalTarget = declare_omissible()
    current: GoalCount = declare_omissible()
    period_end: CalendarDate = declare_omissible()
    reminder_at: Instant | None = None


class GoalProgressChange(Schema):
    delta: int = Field(ge=-MAX_GOAL_COUNT, le=MAX_GOAL_COUNT)


class GoalRead(Schema):
    id: UUID
    client_id: UUID
    title: str
    target: int
    current: int
    period_end: date
    reminder_at: datetime | None


class GoalFilters(PageParams):
    period: Period | None = Field(
        default=None, description="Past goals ended before today; the latest is first."
    )


class PlannerReminders(Schema):
    tasks: list[TaskRead]
    goals: list[GoalRead]
