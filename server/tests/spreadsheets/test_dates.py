from datetime import date

import pytest

from behalfly.spreadsheets.parsing.dates import detect_date_order, parse_date
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.schemas import DateOrder


@pytest.mark.parametrize(
    "text",
    [
        "2026-02-03",
        "2026/2/3",
        "2026-02-03 10:15",
        "2026-02-03 10 AM",
        "2026-02-03T23:30:00.000-08:00",
        "20260203",
        "3 Feb 2026",
        "03-Feb-26",
        "Feb 3 26",
        "February 3rd, 2026",
        "Tue, 3 Feb 2026",
        "46056",
    ],
)
def test_unambiguous_spelling_ignores_the_date_order(text):
    assert {parse_date(text, order) for order in DateOrder} == {date(2026, 2, 3)}


@pytest.mark.parametrize("text", ["03/02/2026", "3.2.26", "03-02-2026 14:05", "3/2/26, 4:13 PM"])
def test_numeric_spelling_follows_the_date_order(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == date(2026, 2, 3)
    assert parse_date(text, DateOrder.MONTH_FIRST) == date(2026, 3, 2)


def test_two_digit_year_can_come_first():
    assert parse_date("26-01-15", DateOrder.YEAR_FIRST) == date(2026, 1, 15)


@pytest.mark.parametrize(
    "text", ["5 Mar", "March 2026", "2026", "Monday", "soon", "31/02/2026", "030426", "1/1/1900"]
)
def test_incomplete_or_impossible_date_is_not_guessed(text):
    assert parse_date(text, DateOrder.DAY_FIRST) is None


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["03/02/2026", "17/02/2026"], "day_first"),
        (["03/02/2026", "02/17/2026"], "month_first"),
        (["3 Mar 2026", "2026-02-03", ""], None),
    ],
)
def test_date_order_detection(texts, expected):
    assert detect_date_order(enumerate(texts)) == expected


@pytest.mark.parametrize(
    "texts",
    [
        pytest.param(["03/02/2026", "17 Feb 2026", "2026-02-17"], id="no evidence"),
        pytest.param(["03/02/2026", "17/02/2026", "02/18/2026"], id="conflicting evidence"),
        pytest.param(["26-01-15", "26-02-23"], id="two-digit year first"),
        pytest.param(["03/02/2026", "Feb 17 26 10 AM"], id="month name"),
        pytest.param(["03/02/2026", "31/02/2026"], id="invalid evidence"),
    ],
)
def test_undecidable_date_order_is_refused(texts):
    with pytest.raises(UnreadableFileError, match="ambiguous_date_order"):
        detect_date_order(enumerate(texts))
