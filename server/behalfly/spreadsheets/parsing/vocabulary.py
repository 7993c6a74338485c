"""The column headers and status words that job trackers and home-made sheets use."""

import re
import unicodedata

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
    "applied on, applied at, date sent, applied, date",
    ImportField.STATUS_DATE: "status date, last status change",
    ImportField.NOTES: "notes, note, comments, comment",
    ImportField.SALARY_NOTE: "salary note, salary, salary range, compensation, pay",
}

STATUS_WORDS = {
    ApplicationStatus.PLANNED: "planned, saved, wishlist, bookmarked, applying, new, draft, "
    "to apply, not applied",
    ApplicationStatus.APPLIED: "applied, no response, no reply, submitted, sent, ghosted",
    ApplicationStatus.SCREENING: "screening, screen, phone screen, recruiter screen",
    ApplicationStatus.INTERVIEW: "interview, interviewing, interviewed, interview scheduled",
    ApplicationStatus.OFFER: "offer, offered, offer received, negotiating, accepted, "
    "offer accepted, offer declined",
    ApplicationStatus.REJECTED: "rejected, rejection, not selected, position closed, expired, "
    "unsuccessful",
    ApplicationStatus.WITHDRAWN: "withdrawn, withdrew, i withdrew, archived",
}

EMPTY_PLACEHOLDERS = {"n/a", "#n/a", "null", "-", "–", "—"}


def normalize_keyword(text: str) -> str:
    """Return the letters and digits of `text` in lower case, without emoji or punctuation."""
    return re.sub(r"[\W_]+", "", unicodedata.normalize("NFKC", text).casefold())


def split_keywords(keywords: str) -> list[str]:
    return [normalize_keyword(keyword) for keyword in keywords.split(",")]


STATUS_BY_KEYWORD = {
    keyword: status for status, words in STATUS_WORDS.items() for keyword in split_keywords(words)
}


def recognize_columns(headers: list[str]) -> dict[ImportField, int]:
    """Return the column index of each field that `headers` names."""
    keywords = [normalize_keyword(header) for header in headers]
    column_indexes: dict[ImportField, int] = {}
    for field, field_headers in FIELD_HEADERS.items():
        for keyword in split_keywords(field_headers):
            if keyword in keywords:
                column_indexes.setdefault(field, keywords.index(keyword))
    return column_indexes
