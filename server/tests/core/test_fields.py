from typing import Annotated

import pytest
from pydantic import TypeAdapter, ValidationError

from behalfly.core.fields import CalendarDate, Email, Instant, Link, constrain_text

ShortText = Annotated[str, constrain_text(3, min_length=1)]
LONG_LINK = "https://example.com/".ljust(2048, "x")


@pytest.mark.parametrize(
    ("annotation", "value", "expected"),
    [
        (ShortText, "  abc\n", "abc"),
        (ShortText, "🎉🎉🎉", "🎉🎉🎉"),
        (Email, " Maya@Example.com ", "maya@example.com"),
        (Link, " example.com/jobs?id=1 ", "https://example.com/jobs?id=1"),
        (Link, "example.com:8443/jobs", "https://example.com:8443/jobs"),
        (Link, "HTTP://example.com/Job#Top", "http://example.com/Job#Top"),
        pytest.param(Link, LONG_LINK, LONG_LINK, id="longest link"),
    ],
)
def test_valid_value_is_normalized(annotation, value, expected):
    assert TypeAdapter(annotation).validate_python(value) == expected


@pytest.mark.parametrize(
    ("annotation", "value"),
    [
        (ShortText, "   "),
        (ShortText, "abcd"),
        pytest.param(ShortText, "a\x00", id="nul"),
        pytest.param(ShortText, "\ud800", id="lone surrogate"),
        pytest.param(Email, "maya\ud800@example.com", id="lone surrogate in email"),
        (Link, "javascript:alert(1)"),
        (Link, "ftp://example.com"),
        (Link, "https://"),
        (Link, "https:example.com"),
        (Link, "not a link"),
        pytest.param(Link, f"{LONG_LINK.removeprefix('https://')}x", id="too long with scheme"),
        (CalendarDate, "2027-02-30"),
        (CalendarDate, "0001-01-01"),
        (Instant, "2027-01-08T10:30:00"),
        (Instant, "9999-12-31T23:59:59-12:00"),
    ],
)
def test_invalid_value_is_rejected(annotation, value):
    with pytest.raises(ValidationError):
        TypeAdapter(annotation).validate_python(value)
