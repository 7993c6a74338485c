"""Converts a whole file to applications and row errors."""

from dataclasses import dataclass
from datetime import date

from behalfly.core.csv_format import unescape_cell
from behalfly.spreadsheets.limits import MAX_ROW_COUNT
from behalfly.spreadsheets.parsing.dates import detect_date_order
from behalfly.spreadsheets.parsing.errors import UnreadableFileError, UnreadableRowError
from behalfly.spreadsheets.parsing.rows import ParsedRow, RowValues, normalize_cell, parse_row
from behalfly.spreadsheets.parsing.tables import Table, TableRow, find_header
from behalfly.spreadsheets.parsing.vocabulary import recognize_columns
from behalfly.spreadsheets.schemas import (
    EXPORT_HEADERS,
    ColumnIndexes,
    FileColumn,
    FileLayout,
    ImportField,
    ImportOptions,
    ImportRowError,
    RowErrorCode,
)

ZIP_SIGNATURE = b"PK\x03\x04"
REQUIRED_FIELDS = [ImportField.COMPANY, ImportField.ROLE_TITLE]
DATE_FIELDS = [ImportField.APPLIED_AT, ImportField.STATUS_DATE]
MAX_EXCERPT_LENGTH = 60


@dataclass(frozen=True)
class ParsedFile:
    layout: FileLayout
    is_own_export: bool
    rows: list[ParsedRow]
    errors: list[ImportRowError]


def parse_file(content: bytes, options: ImportOptions, max_date: date) -> ParsedFile:
    """Parse `content`. While `layout.missing_fields` is not empty, no row is parsed."""
    table = read_table(content, options)
    header = find_header(table.rows)
    data_rows = select_data_rows(table, header)
    layout = build_layout(table, header, data_rows, options)
    parsed = ParsedFile(layout, is_own_export=header.cells == EXPORT_HEADERS, rows=[], errors=[])
    if layout.missing_fields:
        return parsed

    values_by_line = {
        row.line: extract_values(row, layout.columns, parsed.is_own_export) for row in data_rows
    }
    layout.date_order = options.date_order or detect_date_order(
        (line, values[field]) for line, values in values_by_line.items() for field in DATE_FIELDS
    )
    for row in data_rows:
        try:
            # An unquoted separator inside a value has shifted the cells after it.
            if any(row.cells[len(header.cells) :]):
                raise UnreadableRowError(RowErrorCode.EXTRA_CELLS)
            values = values_by_line[row.line]
            parsed.rows.append(parse_row(row.line, values, layout.date_order, max_date))
        except UnreadableRowError as error:
            value = error.value[:MAX_EXCERPT_LENGTH]
            parsed.errors.append(
                ImportRowError(line=row.line, code=error.code, field=error.field, value=value)
            )
    return parsed


def read_table(content: bytes, options: ImportOptions) -> Table:
    # Imported here so that only the parser process, and no API process, loads these libraries.
    if content.startswith(ZIP_SIGNATURE):
        from behalfly.spreadsheets.parsing.workbook_reader import read_workbook

        return read_workbook(content, options.sheet_name)

    from behalfly.spreadsheets.parsing.csv_reader import read_csv

    return read_csv(content, options.code_page)


def select_data_rows(table: Table, header: TableRow) -> list[TableRow]:
    rows = [row for row in table.rows if row.line > header.line and row.cells != header.cells]
    if len(rows) > MAX_ROW_COUNT or table.is_truncated:
        raise UnreadableFileError(
            "import_too_many_rows", f"File has too many rows: max_row_count={MAX_ROW_COUNT}"
        )
    return rows


def build_layout(
    table: Table, header: TableRow, data_rows: list[TableRow], options: ImportOptions
) -> FileLayout:
    columns = recognize_columns(header.cells) if options.columns is None else options.columns
    file_columns = []
    for index, name in enumerate(header.cells):
        example = next(filter(None, (row.get_cell(index) for row in data_rows)), "")
        if name or example:
            file_columns.append(
                FileColumn(
                    index=index,
                    header=name[:MAX_EXCERPT_LENGTH],
                    example=example[:MAX_EXCERPT_LENGTH],
                )
            )
    return FileLayout(
        header_line=header.line,
        file_columns=file_columns,
        columns=columns,
        missing_fields=[field for field in REQUIRED_FIELDS if field not in columns],
        date_order=options.date_order,
        code_page=table.code_page,
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
    )


def extract_values(row: TableRow, columns: ColumnIndexes, is_own_export: bool) -> RowValues:
    read_cell = unescape_cell if is_own_export else normalize_cell
    return {
        field: read_cell(row.get_cell(columns[field])) if field in columns else ""
        for field in ImportField
    }
