import io
from collections.abc import Iterator
from datetime import datetime
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from behalfly.spreadsheets.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_UNPACKED_BYTES,
)
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.tables import (
    Table,
    TableRow,
    collect_rows,
    create_row,
    find_header,
    score_header,
)

ZIP_SIGNATURE = b"PK\x03\x04"
EXCEL_MAX_ROW = 1_048_576


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def read_workbook(content: bytes, sheet_name: str | None) -> Table:
    """Read the sheet named `sheet_name`, or else the sheet with the most recognized columns."""
    try:
        require_unpacked_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        return read_sheet({sheet.title.strip(): sheet for sheet in workbook.worksheets}, sheet_name)
    except UnreadableFileError:
        raise
    except Exception as error:
        # openpyxl has no common error type: zipfile, zlib and XML errors pass through it.
        raise UnreadableFileError(
            "import_unsupported_file", f"File is not a valid XLSX: cause={type(error).__name__}"
        ) from error


def require_unpacked_size(content: bytes) -> None:
    # zipfile never inflates a member past the size that the archive declares for it.
    unpacked_bytes = sum(member.file_size for member in ZipFile(io.BytesIO(content)).infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise UnreadableFileError(
            "import_workbook_too_large",
            f"Workbook is too large: unpacked_bytes={unpacked_bytes}, "
            f"max_unpacked_bytes={MAX_UNPACKED_BYTES}",
        )


def read_sheet(sheets: dict[str, Worksheet], sheet_name: str | None) -> Table:
    header_scores = {
        name: score_header(find_header(first_rows))
        for name, sheet in sheets.items()
        if (first_rows := collect_rows(iterate_rows(sheet), HEADER_SEARCH_ROW_COUNT))
    }
    if not header_scores:
        return Table(rows=[])
    selected_name = sheet_name or max(header_scores, key=lambda name: header_scores[name])
    if selected_name not in header_scores:
        raise UnreadableFileError(
            "import_unknown_sheet", f"Workbook has no such sheet: sheet_name={selected_name!r}"
        )
    return Table(
        collect_rows(iterate_rows(sheets[selected_name])),
        sheet_name=selected_name,
        sheet_names=list(header_scores),
    )


def iterate_rows(sheet: Worksheet) -> Iterator[TableRow]:
    # Explicit bounds replace the sheet's declared dimensions, which some programs write wrongly.
    rows = sheet.iter_rows(max_row=EXCEL_MAX_ROW, max_col=MAX_COLUMN_COUNT + 1, values_only=True)
    for line, values in enumerate(rows, start=1):
        if any(values):
            yield create_row(line, [format_cell(value) for value in values])


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    return str(value)
