"""Chooses the job link among the links of one row."""

import re
from dataclasses import dataclass

from behalfly.applications.job_urls import is_company_page
from behalfly.core.fields import normalize_link
from behalfly.spreadsheets.schemas import ImportField

DOMAIN_PATTERN = re.compile(r"[\w.-]+\.[^\W\d]{2,}(?:[:/?#]|$)")

# The URL behind the text of a field's cell. None is a formula whose URL is unknown.
RowHyperlinks = dict[ImportField, str | None]


@dataclass(frozen=True)
class RowLinks:
    job_url: str | None
    # The text that the link cell shows in place of its hyperlink.
    label: str
    # The content of the link cell, if it is not a web address.
    invalid_link: str
    # The links behind the other cells, except `job_url`.
    other_links: list[str]


def select_links(
    link_text: str, hyperlinks: RowHyperlinks, shared_company_links: set[str | None]
) -> RowLinks:
    """Take the job link from the link cell, or else the role's cell, or else the company's."""
    link = hyperlinks.get(ImportField.JOB_URL) or link_text
    link_url = parse_link(link)
    role_url = parse_link(hyperlinks.get(ImportField.ROLE_TITLE) or "")
    company_link = hyperlinks.get(ImportField.COMPANY) or ""
    company_url = parse_link(company_link)
    if company_url and (company_link in shared_company_links or is_company_page(company_url)):
        company_url = None
    job_url = link_url or role_url or company_url
    other_links = [
        hyperlink
        for hyperlink in dict.fromkeys(hyperlinks.values())
        if hyperlink and hyperlink != link and (parse_link(hyperlink) or hyperlink) != job_url
    ]
    return RowLinks(
        job_url,
        label=link_text if link_text != link else "",
        invalid_link="" if link_url else link,
        other_links=other_links,
    )


def parse_link(text: str) -> str | None:
    """Return `text` as a URL, or None for other text, such as `REQ-2291` or an email address."""
    if "://" not in text and not DOMAIN_PATTERN.match(text):
        return None
    try:
        return normalize_link(text)
    except ValueError:
        return None
