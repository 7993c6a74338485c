from datetime import datetime
from typing import Annotated
from uuid import UUID

from behalfly.attendance.models import AttendanceStatus
from behalfly.core.fields import constrain_text
from behalfly.core.schemas import Schema

OfficeName = Annotated[str, constrain_text(80, min_length=1)]


class OfficeSummary(Schema):
    id: UUID
    name: str


class CheckInRequest(Schema):
    office: OfficeName


class AttendanceRecord(Schema):
    id: UUID
    user_id: UUID
    office: str
    check_in_at: datetime
    check_out_at: datetime | None
    status: AttendanceStatus
