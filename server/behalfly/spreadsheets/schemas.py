from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, Json

from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.fields import constrain_text
from behalfly.core.schemas import Schema
from behalfly.spreadsheets.limits import MAX_COLUMN_COUNT

EXPORT_HEADERS = [
    "Company",
    "Role",
    "Status",
    "Date applied",
    "Status date",
    "Job link",
    "Salary note",
    "Notes",
]


class ImportField(StrEnum):
    COMPANY = "company"
    ROLE_TITLE = "roleTitle"
    JOB_URL = "jobUrl"
    STATUS = "status"
    APPLIED_AT = "appliedAt"
    STATUS_DATE = "statusDate"
    NOTES = "notes"
    SALARY_NOTE = "salaryNote"
    REQUISITION_ID = "requisitionId"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"
    YEAR_FIRST = "year_first"


class CodePage(StrEnum):
    """The encodings other than Unicode in which Excel saves CSV files."""

    WESTERN = "cp1252"
    WESTERN_MAC = "mac-roman"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    JAPANESE = "cp932"
    CHINESE = "gb18030"
    KOREAN = "cp949"


class RowErrorCode(StrEnum):
    MISSING_COMPANY_AND_ROLE = "missing_company_and_role"
    MISSING_VALUE = "missing_value"
    VALUE_TOO_LONG = "value_too_long"
    UNKNOWN_STATUS = "unknown_status"
    INVALID_DATE = "invalid_date"
    FUTURE_DATE = "future_date"
    EXTRA_CELLS = "extra_cells"
    ABOVE_HEADER = "above_header"
    INVALID_ENCODING = "invalid_encoding"


ColumnIndexes = dict[ImportField, Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]]


class ImportOptions(Schema):
    """Every option but `dry_run` and `id` overrides what the server detects."""

    dry_run: bool = False
    date_order: DateOrder | None = None
    header_line: int | None = Field(default=None, ge=0, description="0 for a file without one.")
    columns: Json[ColumnIndexes] | None = None
    statuses: Json[dict[str, ApplicationStatus]] | None = Field(
        default=None, description="The status for each unrecognized status cell, by its text."
    )
    sheet_name: Annotated[str, constrain_text(100)] | None = None
    code_page: CodePage | None = None
    allow_duplicate_lines: Json[list[int]] | None = Field(
        default=None, description="The lines to add even if they match a stored application."
    )
    id: UUID | None = Field(
        default=None, description="A retry with the same id adds each allowed duplicate only once."
    )


class FileColumn(Schema):
    index: int
    header: str
    example: str


class FileLine(Schema):
    line: int
    text: str


class FileLayout(Schema):
    """How the server read the file."""

    header_line: int
    first_lines: list[FileLine]
    file_columns: list[FileColumn]
    columns: ColumnIndexes
    missing_fields: list[ImportField]
    date_order: DateOrder | None
    code_page: CodePage | None
    non_ascii_example: str
    sheet_name: str | None
    sheet_names: list[str]


class ImportRow(Schema):
    line: int
    company: str
    role_title: str
    status: ApplicationStatus
    applied_at: date | None
    is_link_moved_to_notes: bool
    has_unreadable_link: bool = Field(
        description="A cell has a HYPERLINK formula whose URL the file does not show."
    )


class ImportRowError(Schema):
    line: int
    code: RowErrorCode
    field: ImportField | None
    value: str


class ImportResult(Schema):
    layout: FileLayout
    added: list[ImportRow]
    existing: list[ImportRow]
    errors: list[ImportRowError]
