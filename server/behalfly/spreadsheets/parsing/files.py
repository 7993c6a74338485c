"""Converts a whole file to applications and row errors."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date

from behalfly.core.csv_format import unescape_cell
from behalfly.spreadsheets.limits import MAX_EXCERPT_LENGTH, MAX_ROW_COUNT
from behalfly.spreadsheets.parsing.dates import detect_date_order
from behalfly.spreadsheets.parsing.errors import UnreadableFileError, UnreadableRowError
from behalfly.spreadsheets.parsing.headers import REQUIRED_FIELDS, find_header, select_data_rows
from behalfly.spreadsheets.parsing.layout import build_layout
from behalfly.spreadsheets.parsing.links import RowHyperlinks
from behalfly.spreadsheets.parsing.rows import (
    ParsedRow,
    RowRules,
    RowValues,
    normalize_cell,
    parse_row,
)
from behalfly.spreadsheets.parsing.tables import Table, TableRow
from behalfly.spreadsheets.schemas import (
    EXPORT_HEADERS,
    ColumnIndexes,
    FileLayout,
    ImportField,
    ImportOptions,
    ImportRowError,
    RowErrorCode,
)

ZIP_SIGNATURE = b"PK\x03\x04"
DATE_FIELDS = [ImportField.APPLIED_AT, ImportField.STATUS_DATE]


@dataclass(frozen=True)
class ParsedFile:
    layout: FileLayout
    is_own_export: bool
    rows: list[ParsedRow]
    errors: list[ImportRowError]


def parse_file(content: bytes, options: ImportOptions, max_date: date) -> ParsedFile:
    """Parse `content`. While `layout.missing_fields` is not empty, no row is parsed."""
    table = read_table(content, options)
    header = find_header(table.rows, options.header_line)
    is_own_export = header.line == 1 and header.cells == EXPORT_HEADERS
    data_rows = table.rows[1:] if is_own_export else select_data_rows(table.rows, header)
    if len(data_rows) > MAX_ROW_COUNT or table.is_truncated:
        raise UnreadableFileError(
            "import_too_many_rows", f"File has too many rows: max_row_count={MAX_ROW_COUNT}"
        )
    layout = build_layout(table, header, data_rows, options)
    if layout.missing_fields:
        return ParsedFile(layout, is_own_export, rows=[], errors=[])

    values_by_line = {
        row.line: extract_values(row, layout.columns, is_own_export) for row in data_rows
    }
    layout.date_order = options.date_order or detect_date_order(
        (line, values[field]) for line, values in values_by_line.items() for field in DATE_FIELDS
    )
    shared_company_links = find_shared_company_links(data_rows, layout.columns)
    rules = RowRules(layout.date_order, max_date, options.statuses or {}, shared_company_links)
    rows, errors = [], list_errors_above_header(table, layout)
    for row in data_rows:
        try:
            validate_cells(row, header, table)
            hyperlinks = extract_hyperlinks(row, layout.columns)
            rows.append(parse_row(row.line, values_by_line[row.line], hyperlinks, rules))
        except UnreadableRowError as error:
            value = error.value[:MAX_EXCERPT_LENGTH]
            errors.append(
                ImportRowError(line=row.line, code=error.code, field=error.field, value=value)
            )
    return ParsedFile(layout, is_own_export, rows, errors)


def read_table(content: bytes, options: ImportOptions) -> Table:
    # Imported here so that only the parser process, and no API process, loads these libraries.
    if content.startswith(ZIP_SIGNATURE):
        from behalfly.spreadsheets.parsing.workbook_reader import read_workbook

        return read_workbook(content, options.sheet_name)

    from behalfly.spreadsheets.parsing.csv_reader import read_csv

    return read_csv(content, options.code_page)


def list_errors_above_header(table: Table, layout: FileLayout) -> list[ImportRowError]:
    """Report the rows above the header that could be applications, unlike a title."""
    return [
        ImportRowError(line=row.line, code=RowErrorCode.ABOVE_HEADER, field=None, value="")
        for row in table.rows
        if row.line < layout.header_line
        and all(row.get_cell(layout.columns[field]) for field in REQUIRED_FIELDS)
    ]


def validate_cells(row: TableRow, header: TableRow, table: Table) -> None:
    # An unquoted separator inside a value has shifted the cells after it.
    if any(row.cells[len(header.cells) :]):
        raise UnreadableRowError(RowErrorCode.EXTRA_CELLS)
    if table.code_page and any("\N{REPLACEMENT CHARACTER}" in cell for cell in row.cells):
        raise UnreadableRowError(RowErrorCode.INVALID_ENCODING)


def extract_values(row: TableRow, columns: ColumnIndexes, is_own_export: bool) -> RowValues:
    read_cell = unescape_cell if is_own_export else normalize_cell
    return {
        field: read_cell(row.get_cell(columns[field])) if field in columns else ""
        for field in ImportField
    }


def find_shared_company_links(rows: list[TableRow], columns: ColumnIndexes) -> set[str | None]:
    """Return the company cells' links that occur with several roles, and so name no one posting."""
    roles_by_link = defaultdict(set)
    for row in rows:
        link = row.hyperlinks.get(columns[ImportField.COMPANY])
        roles_by_link[link].add(row.get_cell(columns[ImportField.ROLE_TITLE]))
    return {link for link, roles in roles_by_link.items() if len(roles) > 1}


def extract_hyperlinks(row: TableRow, columns: ColumnIndexes) -> RowHyperlinks:
    return {
        field: row.hyperlinks[index] for field, index in columns.items() if index in row.hyperlinks
    }
