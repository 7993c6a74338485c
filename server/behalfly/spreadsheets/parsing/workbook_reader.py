import io
from bisect import bisect_left, bisect_right
from datetime import datetime
from functools import cache, partial
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, SheetVisibleEnum

from behalfly.spreadsheets.limits import MAX_UNPACKED_BYTES
from behalfly.spreadsheets.parsing.cell_references import RowsByLine, SheetReferences
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.headers import find_header, rank_header
from behalfly.spreadsheets.parsing.link_formulas import apply_link_formula, is_link_formula
from behalfly.spreadsheets.parsing.tables import Table, TableRow, collect_rows, create_row
from behalfly.spreadsheets.parsing.workbook_formulas import Formulas, read_formulas


def read_workbook(content: bytes, sheet_name: str | None) -> Table:
    """Read the sheet named `sheet_name`, or else the first visible sheet with the best header."""
    try:
        require_unpacked_size(content)
        return read_sheet(content, sheet_name)
    except (BadZipFile, CalamineError, NotImplementedError, ValueError) as error:
        raise UnreadableFileError(
            "import_unsupported_file", f"File is not a valid XLSX: cause={type(error).__name__}"
        ) from error


def require_unpacked_size(content: bytes) -> None:
    archive = ZipFile(io.BytesIO(content))
    unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise UnreadableFileError(
            "import_workbook_too_large",
            f"Workbook is too large: unpacked_bytes={unpacked_bytes}, "
            f"max_unpacked_bytes={MAX_UNPACKED_BYTES}",
        )


def read_sheet(content: bytes, sheet_name: str | None) -> Table:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets = load_visible_sheets(workbook)
    rows_by_name = {name: rows for name in sheets if (rows := read_sheet_rows(sheets[name]))}
    if not rows_by_name:
        return Table(rows=[])
    names = list(rows_by_name)
    name = sheet_name or max(names, key=lambda each: rank_header(find_header(rows_by_name[each])))
    if name not in names:
        raise UnreadableFileError(
            "import_unknown_sheet", f"Workbook has no such sheet: sheet_name={name!r}"
        )
    sheet, rows = sheets[name], rows_by_name[name]
    formulas = find_text_formulas(rows) | read_formulas(content, sheet.name, rows[-1].line)
    rows = apply_link_formulas(rows, formulas, workbook)
    apply_hyperlinks(rows, sheet)
    fill_merged_cells(rows, sheet)
    return Table(rows, sheet_name=name, sheet_names=names)


def load_visible_sheets(workbook: CalamineWorkbook) -> dict[str, CalamineSheet]:
    return {
        metadata.name.strip(): workbook.get_sheet_by_name(
            metadata.name, load_merged_cells=True, load_hyperlinks=True
        )
        for metadata in workbook.sheets_metadata
        if metadata.visible == SheetVisibleEnum.Visible
    }


def read_sheet_rows(sheet: CalamineSheet) -> list[TableRow]:
    return collect_rows(
        create_row(line, [format_cell(value) for value in values])
        for line, values in enumerate(sheet.to_python(skip_empty_area=False), start=1)
        if any(values)
    )


def find_text_formulas(rows: list[TableRow]) -> Formulas:
    """Return the link formulas in cells that are formatted as text."""
    return {
        (row.line, column_index): cell
        for row in rows
        for column_index, cell in enumerate(row.cells)
        if is_link_formula(cell)
    }


def apply_link_formulas(
    rows: list[TableRow], formulas: Formulas, workbook: CalamineWorkbook
) -> list[TableRow]:
    """Return `rows` and the rows that hold only formulas without a cached result."""

    @cache
    def read_other_sheet(name: str) -> RowsByLine:
        try:
            sheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
            return {row.line: row for row in read_sheet_rows(sheet)}
        except (CalamineError, UnreadableFileError):
            return {}

    rows_by_line = {row.line: row for row in rows}
    references = SheetReferences(rows_by_line, find_header(rows).cells, formulas, read_other_sheet)
    for (line, column_index), formula in formulas.items():
        if is_link_formula(formula):
            row = rows_by_line.setdefault(line, TableRow(line, cells=[]))
            resolve_reference = partial(references.resolve_reference, line)
            apply_link_formula(row, column_index, formula, resolve_reference)
    return collect_rows(rows_by_line[line] for line in sorted(rows_by_line))


def apply_hyperlinks(rows: list[TableRow], sheet: CalamineSheet) -> None:
    for hyperlink in sheet.hyperlinks:
        (first_index, column), (last_index, _) = hyperlink.range
        if hyperlink.target:
            # Excel stores a URL's fragment apart from the rest.
            fragment = f"#{hyperlink.location}" if hyperlink.location else ""
            for row in select_rows(rows, first_index, last_index):
                row.hyperlinks[column] = hyperlink.target + fragment


def fill_merged_cells(rows: list[TableRow], sheet: CalamineSheet) -> None:
    """Apply a cell that is merged over several rows, such as a date, to each of them."""
    for (first_index, column), (last_index, _) in sheet.merged_cell_ranges:
        merged_rows = select_rows(rows, first_index, last_index)
        for row in merged_rows[1:]:
            if value := merged_rows[0].get_cell(column):
                row.set_cell(column, value)
            if column in merged_rows[0].hyperlinks:
                row.hyperlinks[column] = merged_rows[0].hyperlinks[column]


def select_rows(rows: list[TableRow], first_index: int, last_index: int) -> list[TableRow]:
    """Return the rows in an inclusive range of zero-based sheet row indexes."""
    start = bisect_left(rows, first_index + 1, key=lambda row: row.line)
    end = bisect_right(rows, last_index + 1, key=lambda row: row.line)
    return rows[start:end]


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)
