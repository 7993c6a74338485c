"""Reads the formulas of a workbook with openpyxl, because calamine gives only their results."""

import io
from contextlib import closing
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.cell_range import CellRange
from openpyxl.worksheet.formula import ArrayFormula

from behalfly.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from behalfly.spreadsheets.parsing.errors import UnreadableFileError

# Formulas by (line, column index).
Formulas = dict[tuple[int, int], str]


def read_formulas(content: bytes, sheet_name: str) -> Formulas:
    """Return the formulas of a sheet, or none if the workbook has no HYPERLINK formula."""
    try:
        # openpyxl is several times slower than calamine, so most workbooks skip it.
        return load_formulas(content, sheet_name) if has_link_formula(content) else {}
    except MemoryError:
        raise
    # openpyxl has no exception type of its own for a malformed part.
    except Exception as error:
        raise UnreadableFileError(
            "import_unsupported_file", f"Formulas are unreadable: cause={type(error).__name__}"
        ) from error


def has_link_formula(content: bytes) -> bool:
    archive = ZipFile(io.BytesIO(content))
    return any(b"HYPERLINK(" in archive.read(name).upper() for name in archive.namelist())


def load_formulas(content: bytes, sheet_name: str) -> Formulas:
    formulas = {}
    with closing(load_workbook(io.BytesIO(content), read_only=True, keep_links=False)) as workbook:
        sheet = workbook[sheet_name]
        # Some programs declare a smaller range than the sheet has.
        sheet.reset_dimensions()
        for line, values in enumerate(sheet.iter_rows(values_only=True), start=1):
            for column_index, value in enumerate(values[:MAX_COLUMN_COUNT]):
                if isinstance(value, ArrayFormula) and value.text:
                    # Only the first cell of the range stores an array formula.
                    for array_line in list_array_lines(value):
                        formulas[array_line, column_index] = value.text
                elif isinstance(value, str) and value.startswith("="):
                    formulas[line, column_index] = value
    return formulas


def list_array_lines(formula: ArrayFormula) -> range:
    cells = CellRange(formula.ref)
    return range(cells.min_row, cells.max_row + 1)[:MAX_ROW_COUNT]
