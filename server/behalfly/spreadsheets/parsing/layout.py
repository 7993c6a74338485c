"""Describes how a file was read, for the preview in which the user corrects it."""

from behalfly.applications.requisition_ids import has_requisition_id
from behalfly.spreadsheets.limits import HEADER_SEARCH_ROW_COUNT, MAX_EXCERPT_LENGTH
from behalfly.spreadsheets.parsing.headers import REQUIRED_FIELDS
from behalfly.spreadsheets.parsing.tables import Table, TableRow
from behalfly.spreadsheets.parsing.vocabulary import normalize_keyword, recognize_columns
from behalfly.spreadsheets.schemas import (
    ColumnIndexes,
    FileColumn,
    FileLayout,
    FileLine,
    ImportField,
    ImportOptions,
)


def build_layout(
    table: Table, header: TableRow, data_rows: list[TableRow], options: ImportOptions
) -> FileLayout:
    file_columns = list_file_columns(header, data_rows)
    columns = detect_columns(header, file_columns) if options.columns is None else options.columns
    non_ascii_cells = (cell for row in table.rows for cell in row.cells if not cell.isascii())
    return FileLayout(
        header_line=header.line,
        first_lines=[
            FileLine(line=row.line, text=", ".join(filter(None, row.cells))[:MAX_EXCERPT_LENGTH])
            for row in table.rows[:HEADER_SEARCH_ROW_COUNT]
        ],
        file_columns=file_columns,
        columns=columns,
        missing_fields=[field for field in REQUIRED_FIELDS if field not in columns],
        date_order=options.date_order,
        code_page=table.code_page,
        non_ascii_example=min(non_ascii_cells, key=len, default="")[:MAX_EXCERPT_LENGTH],
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
    )


def detect_columns(header: TableRow, file_columns: list[FileColumn]) -> ColumnIndexes:
    columns = recognize_columns(header.cells)
    for column in file_columns:
        # Such a column may instead hold row numbers or referees, so its content decides.
        is_id_column = normalize_keyword(column.header) in ("id", "ref", "reference")
        if is_id_column and has_requisition_id(column.example):
            columns.setdefault(ImportField.REQUISITION_ID, column.index)
    return columns


def list_file_columns(header: TableRow, data_rows: list[TableRow]) -> list[FileColumn]:
    file_columns = []
    for index, name in enumerate(header.cells):
        example = next(filter(None, (row.get_cell(index) for row in data_rows)), "")
        if name or example:
            name, example = name[:MAX_EXCERPT_LENGTH], example[:MAX_EXCERPT_LENGTH]
            file_columns.append(FileColumn(index=index, header=name, example=example))
    return file_columns
