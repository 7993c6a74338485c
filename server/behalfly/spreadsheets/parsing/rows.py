"""Converts the cells of one row to an application."""

import unicodedata
from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError

from behalfly.applications.imports import ImportedApplication
from behalfly.applications.requisition_ids import format_requisition_note, has_requisition_id
from behalfly.applications.schemas import Company, Notes, RoleTitle, SalaryNote
from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.schemas import Schema
from behalfly.spreadsheets.limits import MAX_EXCERPT_LENGTH
from behalfly.spreadsheets.parsing.dates import parse_date
from behalfly.spreadsheets.parsing.errors import UnreadableRowError
from behalfly.spreadsheets.parsing.links import RowHyperlinks, RowLinks, parse_link, select_links
from behalfly.spreadsheets.parsing.vocabulary import (
    EMPTY_PLACEHOLDERS,
    STATUS_BY_KEYWORD,
    normalize_keyword,
)
from behalfly.spreadsheets.schemas import DateOrder, ImportField, RowErrorCode

RowValues = dict[ImportField, str]


@dataclass(frozen=True)
class ParsedRow:
    line: int
    application: ImportedApplication
    is_link_moved_to_notes: bool
    has_unreadable_link: bool


@dataclass(frozen=True)
class RowRules:
    date_order: DateOrder | None
    max_date: date
    custom_statuses: dict[str, ApplicationStatus]
    shared_company_links: set[str | None]


class TextFields(Schema):
    company: Company
    role_title: RoleTitle
    notes: Notes
    salary_note: SalaryNote


def normalize_cell(text: str) -> str:
    """Remove what differs between programs: accent encoding, no-break spaces and line ends."""
    if text.casefold() in EMPTY_PLACEHOLDERS:
        return ""
    return "\n".join(unicodedata.normalize("NFC", text).replace("\xa0", " ").splitlines())


def parse_row(
    line: int, values: RowValues, hyperlinks: RowHyperlinks, rules: RowRules
) -> ParsedRow:
    links = select_links(values[ImportField.JOB_URL], hyperlinks, rules.shared_company_links)
    notes = build_notes(values, links)
    text_fields = parse_text_fields({**values, ImportField.NOTES: notes})
    applied_at, status_date = (
        parse_date_field(field, values[field], rules)
        for field in (ImportField.APPLIED_AT, ImportField.STATUS_DATE)
    )
    status = parse_status(values[ImportField.STATUS], applied_at, rules)
    # A planned row's only date is when it was saved. The team's sending sets the applied date.
    if status is ApplicationStatus.PLANNED and status_date is None:
        applied_at, status_date = None, applied_at
    application = ImportedApplication(
        company=text_fields.company,
        role_title=text_fields.role_title,
        job_url=links.job_url,
        label_url=parse_link(links.label),
        status=status,
        applied_at=applied_at,
        status_date=status_date,
        notes=text_fields.notes,
        salary_note=text_fields.salary_note or None,
    )
    return ParsedRow(
        line,
        application,
        is_link_moved_to_notes=bool(links.invalid_link),
        has_unreadable_link=None in hyperlinks.values(),
    )


def build_notes(values: RowValues, links: RowLinks) -> str:
    """Return the notes cell, followed by the values that an application has no field for."""
    lines = [values[ImportField.NOTES]]
    if requisition_id := values[ImportField.REQUISITION_ID]:
        lines.append(format_requisition_note(requisition_id))
    if has_requisition_id(links.label) and not parse_link(links.label):
        lines.append(links.label)
    lines += [f"Link: {link}" for link in (links.invalid_link, *links.other_links) if link]
    return "\n".join(lines)


def parse_text_fields(values: RowValues) -> TextFields:
    if not values[ImportField.COMPANY] and not values[ImportField.ROLE_TITLE]:
        raise UnreadableRowError(RowErrorCode.MISSING_COMPANY_AND_ROLE)
    try:
        return TextFields.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        is_too_long = detail["type"] == "string_too_long"
        code = RowErrorCode.VALUE_TOO_LONG if is_too_long else RowErrorCode.MISSING_VALUE
        raise UnreadableRowError(code, ImportField(str(detail["loc"][0]))) from error


def parse_date_field(field: ImportField, text: str, rules: RowRules) -> date | None:
    if not text:
        return None
    value = parse_date(text, rules.date_order)
    if value is None:
        raise UnreadableRowError(RowErrorCode.INVALID_DATE, field, text)
    if value > rules.max_date:
        raise UnreadableRowError(RowErrorCode.FUTURE_DATE, field, text)
    return value


def parse_status(text: str, applied_at: date | None, rules: RowRules) -> ApplicationStatus:
    if not text:
        return ApplicationStatus.APPLIED if applied_at else ApplicationStatus.PLANNED
    custom_status = rules.custom_statuses.get(text[:MAX_EXCERPT_LENGTH])
    status = custom_status or STATUS_BY_KEYWORD.get(normalize_keyword(text))
    if status is None:
        raise UnreadableRowError(RowErrorCode.UNKNOWN_STATUS, ImportField.STATUS, text)
    return status
