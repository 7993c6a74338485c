import io
from bisect import bisect_left, bisect_right
from datetime import datetime
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, SheetVisibleEnum

from behalfly.spreadsheets.limits import MAX_UNPACKED_BYTES
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.headers import find_header, rank_header
from behalfly.spreadsheets.parsing.tables import Table, TableRow, collect_rows, create_row


def read_workbook(content: bytes, sheet_name: str | None) -> Table:
    """Read the sheet named `sheet_name`, or else the first visible sheet with the best header."""
    try:
        require_unpacked_size(content)
        sheets = read_visible_sheets(CalamineWorkbook.from_filelike(io.BytesIO(content)))
    except (BadZipFile, CalamineError, NotImplementedError, ValueError) as error:
        raise UnreadableFileError(
            "import_unsupported_file", f"File is not a valid XLSX: cause={type(error).__name__}"
        ) from error
    if not sheets:
        return Table(rows=[])
    name = sheet_name or max(sheets, key=lambda each: rank_header(find_header(sheets[each])))
    if name not in sheets:
        raise UnreadableFileError(
            "import_unknown_sheet", f"Workbook has no such sheet: sheet_name={name!r}"
        )
    return Table(sheets[name], sheet_name=name, sheet_names=list(sheets))


def require_unpacked_size(content: bytes) -> None:
    archive = ZipFile(io.BytesIO(content))
    unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise UnreadableFileError(
            "import_workbook_too_large",
            f"Workbook is too large: unpacked_bytes={unpacked_bytes}, "
            f"max_unpacked_bytes={MAX_UNPACKED_BYTES}",
        )


def read_visible_sheets(workbook: CalamineWorkbook) -> dict[str, list[TableRow]]:
    sheets = {}
    for metadata in workbook.sheets_metadata:
        if metadata.visible == SheetVisibleEnum.Visible:
            sheet = workbook.get_sheet_by_name(
                metadata.name, load_merged_cells=True, load_hyperlinks=True
            )
            if rows := read_sheet_rows(sheet):
                sheets[metadata.name.strip()] = rows
    return sheets


def read_sheet_rows(sheet: CalamineSheet) -> list[TableRow]:
    rows = collect_rows(
        create_row(line, [format_cell(value) for value in values])
        for line, values in enumerate(sheet.to_python(skip_empty_area=False), start=1)
        if any(values)
    )
    row_indexes = [row.line - 1 for row in rows]

    def select_rows(first_index: int, last_index: int) -> list[TableRow]:
        return rows[bisect_left(row_indexes, first_index) : bisect_right(row_indexes, last_index)]

    # A cell that is merged over several rows, such as a date, applies to each of them.
    for (first_index, column), (last_index, _) in sheet.merged_cell_ranges:
        merged_rows = select_rows(first_index, last_index)
        for row in merged_rows[1:]:
            if value := merged_rows[0].get_cell(column):
                row.cells[column] = value
    for hyperlink in sheet.hyperlinks:
        (first_index, column), (last_index, _) = hyperlink.range
        if hyperlink.target:
            # Excel stores a URL's fragment apart from the rest.
            fragment = f"#{hyperlink.location}" if hyperlink.location else ""
            for row in select_rows(first_index, last_index):
                row.hyperlinks[column] = hyperlink.target + fragment
    return rows


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)
