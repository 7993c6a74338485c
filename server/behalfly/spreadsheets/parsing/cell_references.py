"""Resolves the cell references in the formulas of one sheet."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from openpyxl.utils.cell import column_index_from_string, coordinate_from_string
from openpyxl.utils.exceptions import CellCoordinatesException

from behalfly.spreadsheets.parsing.tables import TableRow
from behalfly.spreadsheets.parsing.workbook_formulas import Formulas

# How a file stores `[@Column]`, a cell in the same row of an Excel table.
TABLE_REFERENCE_PATTERN = re.compile(r"[\w.]+\[\[#This Row\], ?\[(.+)\]\]")

RowsByLine = dict[int, TableRow]


@dataclass(frozen=True)
class SheetReferences:
    rows: RowsByLine
    headers: list[str]
    formulas: Formulas
    read_other_sheet: Callable[[str], RowsByLine]

    def resolve_reference(self, formula_line: int, reference: str) -> str | None:
        """Return the text of the one cell that `reference` names, or None if it is unknown."""
        if match := TABLE_REFERENCE_PATTERN.fullmatch(reference):
            if match[1] not in self.headers:
                return None
            return self._get_text(formula_line, self.headers.index(match[1]))
        sheet_name, _, coordinate = reference.rpartition("!")
        try:
            column_letters, line = coordinate_from_string(coordinate)
        except CellCoordinatesException:
            return None
        column_index = column_index_from_string(column_letters) - 1
        if not sheet_name:
            return self._get_text(line, column_index)
        row = self.read_other_sheet(sheet_name.strip("'").replace("''", "'")).get(line)
        # The formulas of that sheet are not read, so an empty cell may be one without a result.
        return (row.get_cell(column_index) or None) if row else None

    def _get_text(self, line: int, column_index: int) -> str | None:
        text = self.rows[line].get_cell(column_index) if line in self.rows else ""
        is_result_missing = not text and (line, column_index) in self.formulas
        return None if is_result_missing else text
