"""CSV output for spreadsheet programs."""

import csv
import io
import re
from collections.abc import Iterable

# A spreadsheet evaluates a cell that starts with one of these characters. Text that already looks
# escaped is escaped again, which makes `unescape_cell` an exact inverse.
FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])")


def escape_cell(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_cell(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def format_csv(rows: Iterable[Iterable[object]]) -> bytes:
    """Encode `rows` as UTF-8 with the byte order mark that Excel needs. None is an empty cell."""
    output = io.StringIO()
    # Unquoted, `a;=b` becomes a formula cell in locales whose list separator is a semicolon.
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(
        [escape_cell(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue().encode("utf-8-sig")
