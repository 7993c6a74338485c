"""Input types that domains share."""

import re
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    AwareDatetime,
    EmailStr,
    StringConstraints,
    ValidationError,
)

MAX_LINK_LENGTH = 2048
MIN_YEAR = 1970
MAX_YEAR = 2100
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"

# A colon that digits follow starts a port, as in `example.com:8443/jobs`.
URL_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))", re.IGNORECASE)
HTTP_URL_PATTERN = re.compile(r"https?://[^\s/\\]\S*", re.IGNORECASE)

DateT = TypeVar("DateT", bound=date)


def constrain_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Constrain a string to trimmed text that PostgreSQL can store. Lengths count code points.

    The pattern rejects NUL, and pydantic rejects lone surrogates in any constrained string.
    """
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=STORABLE_TEXT_PATTERN,
    )


def normalize_link(text: str) -> str:
    """Return `text` as an http(s) URL. Only the scheme is added or lowercased."""
    link = text if URL_SCHEME_PATTERN.match(text) else f"https://{text}"
    if len(link) > MAX_LINK_LENGTH:
        raise ValueError(f"URL is too long: length={len(link)}, max_length={MAX_LINK_LENGTH}")
    if not HTTP_URL_PATTERN.fullmatch(link):
        raise ValueError("Expected an http or https URL without whitespace")
    try:
        AnyHttpUrl(link)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from error
    scheme, remainder = link.split(":", 1)
    return f"{scheme.lower()}:{remainder}"


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Year must be from {MIN_YEAR} to {MAX_YEAR}: year={value.year}")
    return value


def normalize_instant(value: datetime) -> datetime:
    return validate_year(value).astimezone(UTC)


@cache
def get_timezone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError(f"Unknown IANA time zone: name={name!r}")
    return name


Link = Annotated[str, constrain_text(MAX_LINK_LENGTH, min_length=1), AfterValidator(normalize_link)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
TimeZoneName = Annotated[str, constrain_text(64), AfterValidator(validate_timezone)]
