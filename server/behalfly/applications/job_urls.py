"""Identify a job posting from the text of its URL, without fetching it."""

import re
from dataclasses import dataclass
from functools import lru_cache
from urllib.parse import parse_qsl, unquote, urlencode

from pydantic import AnyHttpUrl

_TRACKING_PARAMETER = re.compile(
    r"utm_.*|mc_[ce]id|_hs(enc|mi)|_g[al]|(g|d|fb|ms|tt|tw|y)cl(id|kid)|[gw]braid|gad_.*"
    r"|igshid|li_fat_id|trk|trkinfo|trackingid|gh_src|lever-(source|origin).*|iisn?"
    r"|source|src|referr?er|srsltid|mkt_tok|trid|cmpid"
)
_NUMERIC_ID = re.compile(r"[0-9]+")
_LINKEDIN_PATH = re.compile(r"(?:/comm)?/jobs/view/(?:[^/]*-)?([0-9]+)(?:/|$)")
_INDEED_HOST = re.compile(r"(?:.+\.)?indeed\.(?:com|(?:com?\.)?[a-z]{2})")
_GREENHOUSE_PATH = re.compile(r"/[^/]+/jobs/([0-9]+)(?:/|$)")
_COMPANY_UUID_PATH = re.compile(r"/[^/]+/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:/|$)")
# The title slug has no underscore, but a requisition id may: Designer_JR_123.
_WORKDAY_PATH = re.compile(r".*?/(?:job|details)/(?:[^/]+/)?[^/_]*_([^/]+)(?:/apply.*)?$")
_WORKDAY_SITE_TENANT = re.compile(r".*?/recruiting/([^/]+)")
# A segment that is a number other than a year, or a long number in the last segment.
_POSTING_PATH = re.compile(
    r"/(?:jobs?|positions?|openings?|details)/(?!20\d\d/)\d+/|/(?!20\d\d$)\d+$|/(?=[^/]*$).*\d{6}"
)
_POSTING_PARAMETER = re.compile(r"(?:job|req|requisition|posting|position|vacancy)[_-]?id")
_COMPANY_PAGE_PATH = re.compile(
    r"(?:/(?:[a-z]{2}(?:-[a-z]{2})?|about|careers?|jobs|company/[^/]+))*"
)


@dataclass(frozen=True)
class _JobUrl:
    host: str
    path: str
    parameters: list[tuple[str, str]]
    fragment: str

    def has_domain(self, domain: str) -> bool:
        return self.host == domain or self.host.endswith(f".{domain}")

    def get_parameter(self, name: str) -> str | None:
        return dict(self.parameters).get(name)

    def get_numeric_parameter(self, name: str) -> str | None:
        value = self.get_parameter(name)
        return value if value and _NUMERIC_ID.fullmatch(value) else None

    def match_path(self, pattern: re.Pattern[str]) -> str | None:
        match = pattern.match(self.path.lower())
        return match[1] if match else None


@lru_cache
def normalize_job_url(job_url: str) -> str:
    """Return a key that is equal for every URL of one posting. `job_url` is a valid http(s) URL."""
    url = _parse_job_url(job_url)
    for board, extract_id in _ID_EXTRACTORS.items():
        if posting_id := extract_id(url):
            return f"{board}:{posting_id}"
    return f"//{url.host}{unquote(url.path)}?{urlencode(url.parameters)}#{url.fragment}"


def has_board_id(job_url: str) -> bool:
    return normalize_job_url(job_url).partition(":")[0] in _ID_EXTRACTORS


def has_posting_id(job_url: str) -> bool:
    """Return whether `job_url` evidently names one posting, on a job board or elsewhere."""
    if has_board_id(job_url):
        return True
    url = _parse_job_url(job_url)
    if any(value and _POSTING_PARAMETER.fullmatch(name) for name, value in url.parameters):
        return True
    path = url.path.lower()
    return bool(_POSTING_PATH.search(path)) and not _COMPANY_PAGE_PATH.fullmatch(path)


def is_company_page(job_url: str) -> bool:
    """Return whether `job_url` is a home page, a careers page or a company's profile."""
    url = _parse_job_url(job_url)
    has_only_path = not url.parameters and url.fragment == "?"
    return has_only_path and _COMPANY_PAGE_PATH.fullmatch(url.path.lower()) is not None


@lru_cache
def _parse_job_url(job_url: str) -> _JobUrl:
    parts = AnyHttpUrl(job_url)
    host = (parts.host or "").removeprefix("www.")
    path = (parts.path or "").rstrip("/")
    # A single-page site keeps a second path and query in the fragment.
    route, _, route_query = (parts.fragment or "").partition("?")
    fragment = f"{route.rstrip('/')}?{urlencode(_parse_query(route_query))}"
    return _JobUrl(host, path, _parse_query(parts.query or ""), fragment)


def _parse_query(query: str) -> list[tuple[str, str]]:
    return sorted(
        (name.lower(), value)
        for name, value in parse_qsl(query, keep_blank_values=True)
        if not _TRACKING_PARAMETER.fullmatch(name.lower())
    )


def _extract_linkedin_id(url: _JobUrl) -> str | None:
    if not url.has_domain("linkedin.com"):
        return None
    return url.match_path(_LINKEDIN_PATH) or url.get_numeric_parameter("currentjobid")


def _extract_indeed_id(url: _JobUrl) -> str | None:
    if not _INDEED_HOST.fullmatch(url.host):
        return None
    return url.get_parameter("jk") or url.get_parameter("vjk")


def _extract_greenhouse_id(url: _JobUrl) -> str | None:
    embedded_id = url.get_numeric_parameter("gh_jid")
    if not url.has_domain("greenhouse.io"):
        return embedded_id
    return url.match_path(_GREENHOUSE_PATH) or url.get_numeric_parameter("token") or embedded_id


def _extract_lever_id(url: _JobUrl) -> str | None:
    return url.match_path(_COMPANY_UUID_PATH) if url.has_domain("lever.co") else None


def _extract_ashby_id(url: _JobUrl) -> str | None:
    if url.has_domain("ashbyhq.com"):
        return url.match_path(_COMPANY_UUID_PATH)
    return url.get_parameter("ashby_jid")


def _extract_workday_id(url: _JobUrl) -> str | None:
    # Requisition ids are unique only within one employer's tenant.
    tenant = None
    if url.has_domain("myworkdayjobs.com"):
        tenant = url.host.partition(".")[0]
    elif url.has_domain("myworkdaysite.com"):
        tenant = url.match_path(_WORKDAY_SITE_TENANT)
    requisition_id = tenant and url.match_path(_WORKDAY_PATH)
    return requisition_id and f"{tenant}:{requisition_id}"


_ID_EXTRACTORS = {
    "linkedin": _extract_linkedin_id,
    "indeed": _extract_indeed_id,
    "greenhouse": _extract_greenhouse_id,
    "lever": _extract_lever_id,
    "ashby": _extract_ashby_id,
    "workday": _extract_workday_id,
}
