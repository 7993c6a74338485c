"""The column headers and status words that job trackers and home-made sheets use."""

import re
import unicodedata
from functools import lru_cache

from behalfly.applications.statuses import ApplicationStatus
from behalfly.spreadsheets.schemas import ImportField

# Earlier headers take precedence: a sheet with "Date" and "Date applied" uses the second.
FIELD_HEADERS = {
    ImportField.COMPANY: "company, company name, employer, employer name, organization, "
    "organisation, firm",
    ImportField.ROLE_TITLE: "job title, role title, position title, role, position, job role, "
    "job position, role name, title, job",
    ImportField.JOB_URL: "job url, job link, job posting url, job posting link, posting url, "
    "posting link, url, link, job posting, posting",
    ImportField.STATUS: "status, status name, application status, current status, stage, "
    "list name, list",
    ImportField.APPLIED_AT: "applied date, date applied, application date, date of application, "
    "applied on, applied at, date sent, date, applied",
    ImportField.STATUS_DATE: "status date, last status change",
    ImportField.NOTES: "notes, note, comments, comment",
    ImportField.SALARY_NOTE: "salary note, salary, salary range, compensation, pay",
    ImportField.REQUISITION_ID: "requisition id, requisition number, requisition no, requisition, "
    "job requisition id, job req id, req id, req number, req no, req, job id, job number, job no, "
    "job code, job reference, job ref, posting id, position id, vacancy id, reference number, "
    "reference no, reference id, ref number, ref no, ref id",
}

STATUS_WORDS = {
    ApplicationStatus.PLANNED: "planned, saved, wishlist, bookmarked, applying, new, draft, "
    "to apply, not applied",
    ApplicationStatus.APPLIED: "applied, no response, no reply, submitted, sent, ghosted, "
    "application submitted, application sent, pending, under review, in review, "
    "awaiting response",
    ApplicationStatus.SCREENING: "screening, screen, phone screen, recruiter screen",
    ApplicationStatus.INTERVIEW: "interview, interviewing, interviewed, interview scheduled, "
    "1st interview, 2nd interview, first interview, second interview, final interview, "
    "final round, onsite",
    ApplicationStatus.OFFER: "offer, offered, offer received, negotiating, accepted, "
    "offer accepted, offer declined",
    ApplicationStatus.REJECTED: "rejected, rejection, not selected, position closed, expired, "
    "closed, unsuccessful",
    ApplicationStatus.WITHDRAWN: "withdrawn, withdrew, i withdrew, archived",
}

MAX_HEADER_LENGTH = 30
EMPTY_PLACEHOLDERS = {"n/a", "#n/a", "null", "-", "–", "—"}


@lru_cache(maxsize=4096)
def normalize_keyword(text: str) -> str:
    """Return the letters and digits of `text` in lower case, without emoji or punctuation."""
    return re.sub(r"[\W_]+", "", unicodedata.normalize("NFKC", text).casefold())


def normalize_header(header: str) -> str:
    # Without its sign, "Job #" would name the role's column.
    return normalize_keyword(f"{header} number" if header.endswith("#") else header)


def split_keywords(keywords: str) -> list[str]:
    return [normalize_keyword(keyword) for keyword in keywords.split(",")]


STATUS_BY_KEYWORD = {
    keyword: status for status, words in STATUS_WORDS.items() for keyword in split_keywords(words)
}


# The field that each header names, after the header's rank among that field's headers.
RANKED_FIELD_BY_KEYWORD = {
    keyword: (rank, field)
    for field, headers in FIELD_HEADERS.items()
    for rank, keyword in enumerate(split_keywords(headers))
}


def recognize_columns(headers: list[str]) -> dict[ImportField, int]:
    """Return the column index of each field that `headers` names."""
    matches = [
        (*ranked_field, index)
        for index, header in enumerate(headers)
        if len(header) <= MAX_HEADER_LENGTH
        and (ranked_field := RANKED_FIELD_BY_KEYWORD.get(normalize_header(header)))
    ]
    column_indexes: dict[ImportField, int] = {}
    for _, field, index in sorted(matches):
        column_indexes.setdefault(field, index)
    return column_indexes
