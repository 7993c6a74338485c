"""The cells of a CSV file or a worksheet, as text."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import islice

from behalfly.spreadsheets.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.schemas import CodePage

# One row more than a file within the limits can have, so that a longer file is recognized as such.
READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1


@dataclass(frozen=True)
class TableRow:
    line: int
    cells: list[str]
    # The URL behind a cell's text, by column index. For a formula, it is empty if the formula
    # links to nothing, and None if it is unknown.
    hyperlinks: dict[int, str | None] = field(default_factory=dict)

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""

    def has_content(self) -> bool:
        indexes = [index for index, cell in enumerate(self.cells) if cell]
        # A template fills its link formula down to unused rows, which then show only its label.
        is_unused = len(indexes) == 1 and self.hyperlinks.get(indexes[0]) == ""
        return bool(indexes) and not is_unused

    def set_cell(self, index: int, text: str) -> None:
        self.cells.extend([""] * (index + 1 - len(self.cells)))
        self.cells[index] = text


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    code_page: CodePage | None = None
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)

    @property
    def is_truncated(self) -> bool:
        return len(self.rows) == READ_ROW_COUNT


def create_row(line: int, values: list[str]) -> TableRow:
    if any(value.strip() for value in values[MAX_COLUMN_COUNT:]):
        raise UnreadableFileError(
            "import_too_many_columns",
            f"Row has too many columns: line={line}, max_column_count={MAX_COLUMN_COUNT}",
            line,
        )
    # PostgreSQL cannot store NUL, which a workbook can hold in escaped form.
    return TableRow(line, [value.replace("\0", "").strip() for value in values[:MAX_COLUMN_COUNT]])


def collect_rows(rows: Iterable[TableRow], row_count: int = READ_ROW_COUNT) -> list[TableRow]:
    """Return the first `row_count` non-empty rows."""
    return list(islice((row for row in rows if row.has_content()), row_count))
