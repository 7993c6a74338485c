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
# The two numbers before the year, as in `3/4/26`. Every other spelling has one reading.
DAY_AND_MONTH_PATTERN = re.compile(r"(?<![\d./:-])(\d\d?)[ ./-]+(\d\d?)[ ./-]+\d{2,4}(?![\d:])")
SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
# dateutil fills in the parts that a text omits, so only a complete date is the same under both.
COMPLETENESS_DEFAULTS = [datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC)]


def detect_date_order(cells: Iterable[tuple[int, str]]) -> DateOrder | None:
    """Return the order that the (line, text) pairs prove, or None if no date depends on it."""
    proven_orders: set[DateOrder] = set()
    ambiguous_cells: list[tuple[int, str]] = []
    for line, text in cells:
        day_first, month_first = (parse_date(text, order) for order in DateOrder)
        if day_first != month_first:
            ambiguous_cells.append((line, text))
        elif day_first and day_first.day > 12 and (match := DAY_AND_MONTH_PATTERN.search(text)):
            is_day_first = int(match[1]) == day_first.day
            proven_orders.add(DateOrder.DAY_FIRST if is_day_first else DateOrder.MONTH_FIRST)

    if not ambiguous_cells:
        return None
    if len(proven_orders) == 1:
        return proven_orders.pop()
    line, text = ambiguous_cells[0]
    raise UnreadableFileError(
        "ambiguous_date_order",
        f"Day and month are ambiguous; set dateOrder to day_first or month_first: "
        f"line={line}, value={text!r}",
        line,
        text,
    )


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
        is_day_first = order == DateOrder.DAY_FIRST and bool(DAY_AND_MONTH_PATTERN.search(text))
        readings = {
            parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in COMPLETENESS_DEFAULTS
        }
        return validate_year(readings.pop()) if len(readings) == 1 else None
    except (ValueError, ArithmeticError):
        return None
