"""Reads the dates of a file. The order of day and month is decided once for the whole file."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from behalfly.core.fields import validate_year
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.schemas import DateOrder

MAX_DATE_LENGTH = 64
# Three numbers that do not start with a full year, as in `3/4/26`. Other dates have one reading.
NUMERIC_DATE_PATTERN = re.compile(
    r"(?<![\d./:-])(\d\d?)(?: ?[./-] ?\d\d? ?[./-] ?\d{2,4}| \d\d? \d{4}| \d\d? \d\d$)(?![\d:])"
)
SHORT_ISO_DATE_PATTERN = re.compile(r"\d\d-\d\d-\d\d(?!\d)")
SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
# dateutil fills in the parts that a text omits, so only a complete date is the same under both.
COMPLETENESS_DEFAULTS = [datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC)]
FIRST_DATE_PARTS = {
    DateOrder.DAY_FIRST: "day",
    DateOrder.MONTH_FIRST: "month",
    DateOrder.YEAR_FIRST: "year",
}


def detect_date_order(cells: Iterable[tuple[int, str]]) -> DateOrder | None:
    """Return the order that the (line, text) pairs prove, or None if no date depends on it."""
    numeric_dates = [(line, text, each) for line, text in cells if (each := list_readings(text))]
    if not numeric_dates:
        return None
    consistent_orders = [
        order for order in DateOrder if all(order in readings for _, _, readings in numeric_dates)
    ]
    orders = consistent_orders or list(DateOrder)
    for line, text, readings in numeric_dates:
        if len({value for order, value in readings.items() if order in orders}) > 1:
            raise UnreadableFileError(
                "ambiguous_date_order",
                f"Date order is ambiguous; set dateOrder to {' or '.join(orders)}: "
                f"line={line}, value={text!r}",
                line,
                text,
            )
    return orders[0]


def list_readings(text: str) -> dict[DateOrder, date]:
    """Return the value of a numeric date under each order in which it is valid."""
    match = NUMERIC_DATE_PATTERN.search(text)
    if match is None:
        return {}
    readings = {}
    for order, first_part in FIRST_DATE_PARTS.items():
        value = parse_date(text, order)
        # dateutil swaps the numbers where the requested order gives no valid date.
        if value and getattr(value, first_part) % 100 == int(match[1]):
            readings[order] = value
    return readings


@lru_cache(maxsize=65_536)
def parse_date(text: str, order: DateOrder | None) -> date | None:
    """Return the calendar date that `text` states in full, or None. A time of day is ignored."""
    # Six digits, as in `030426`, do not show which pair is the year.
    if len(text) > MAX_DATE_LENGTH or (text.isdigit() and len(text) == 6):
        return None
    try:
        if serial_number := SERIAL_NUMBER_PATTERN.fullmatch(text):
            return validate_year(SERIAL_NUMBER_EPOCH + timedelta(days=int(serial_number[1])))
        # dateutil would apply `dayfirst` to `2026-02-03` too, and read it as 2 March.
        is_day_first = order == DateOrder.DAY_FIRST and bool(NUMERIC_DATE_PATTERN.search(text))
        is_year_first = order == DateOrder.YEAR_FIRST and bool(SHORT_ISO_DATE_PATTERN.match(text))
        readings = {
            parser.parse(
                text, default=default, dayfirst=is_day_first, yearfirst=is_year_first, ignoretz=True
            ).date()
            for default in COMPLETENESS_DEFAULTS
        }
        return validate_year(readings.pop()) if len(readings) == 1 else None
    except (ValueError, ArithmeticError):
        return None
