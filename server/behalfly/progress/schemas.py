from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from behalfly.applications.filters import ReachedStage
from behalfly.core.schemas import Schema

MAX_WEEKLY_TARGET = 500


class WeeklyTargetUpdate(Schema):
    weekly_target: Annotated[int, Field(ge=1, le=MAX_WEEKLY_TARGET, strict=True)] | None


class WeekCount(Schema):
    start: date
    end: date
    sent_count: int


class FunnelStage(Schema):
    stage: ReachedStage
    count: int
    rate: float | None = Field(description="The fraction of the previous stage's count.")


class ResumeResult(Schema):
    resume_id: UUID
    title: str
    version: int
    sent_count: int
    interview_count: int


class ProgressReport(Schema):
    client_id: UUID
    weekly_target: int | None
    weeks: list[WeekCount]
    funnel: list[FunnelStage]
    resumes: list[ResumeResult]
