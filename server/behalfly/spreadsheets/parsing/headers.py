"""Separates a table's header from its data rows."""

from behalfly.spreadsheets.limits import HEADER_SEARCH_ROW_COUNT
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.tables import TableRow
from behalfly.spreadsheets.parsing.vocabulary import recognize_columns
from behalfly.spreadsheets.schemas import ImportField

REQUIRED_FIELDS = [ImportField.COMPANY, ImportField.ROLE_TITLE]


def has_required_headers(row: TableRow) -> bool:
    return recognize_columns(row.cells).keys() >= set(REQUIRED_FIELDS)


def rank_header(row: TableRow) -> tuple[bool, bool, bool]:
    # One keyword proves nothing: a data row can hold a status such as "Applied".
    has_two_keywords = len(recognize_columns(row.cells)) > 1
    has_two_cells = sum(1 for cell in row.cells if cell) > 1
    return has_required_headers(row), has_two_keywords, has_two_cells


def find_header(rows: list[TableRow], header_line: int | None = None) -> TableRow:
    """Return the row at `header_line`, or else the first row of the best rank.

    A `header_line` without a row, such as 0, gives a header whose cells are empty.
    """
    if not rows:
        raise UnreadableFileError("import_empty_file", "File has no rows")
    if header_line is None:
        return max(rows[:HEADER_SEARCH_ROW_COUNT], key=rank_header)
    empty_header = TableRow(header_line, [""] * max(len(row.cells) for row in rows))
    return next((row for row in rows if row.line == header_line), empty_header)


def select_data_rows(rows: list[TableRow], header: TableRow) -> list[TableRow]:
    """Return the rows below `header`, without repetitions of it."""
    data_rows = []
    for row in rows:
        if row.line <= header.line or row.cells == header.cells:
            continue
        if not has_required_headers(row):
            data_rows.append(row)
        elif any(header.cells) and recognize_columns(row.cells) != recognize_columns(header.cells):
            raise UnreadableFileError(
                "import_second_header",
                f"File has a second header with other columns: line={row.line}",
                row.line,
            )
    return data_rows
