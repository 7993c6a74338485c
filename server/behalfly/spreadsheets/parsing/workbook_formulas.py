"""Reads the formulas of a sheet.

Calamine gives only their results, and openpyxl's reader converts every other cell too, which takes
seconds for a wide sheet.
"""

import io
import posixpath
import zlib
from collections.abc import Iterator
from xml.etree import ElementTree
from zipfile import ZipFile

from openpyxl.formula.tokenizer import TokenizerError
from openpyxl.formula.translate import Translator, TranslatorError
from openpyxl.utils.cell import coordinate_to_tuple
from openpyxl.worksheet.cell_range import CellRange

from behalfly.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from behalfly.spreadsheets.parsing.errors import UnreadableFileError

# Formulas by (line, column index).
Formulas = dict[tuple[int, int], str]


def read_formulas(content: bytes, sheet_name: str) -> Formulas:
    """Return the formulas of a sheet, or none if the workbook has no HYPERLINK formula."""
    archive = ZipFile(io.BytesIO(content))
    paths = [path for path in archive.namelist() if path.startswith("xl/worksheets/")]
    try:
        if not any(b"HYPERLINK(" in archive.read(path).upper() for path in paths):
            return {}
        return collect_formulas(read_sheet_xml(archive, sheet_name))
    except (
        ElementTree.ParseError,
        LookupError,
        TokenizerError,
        TranslatorError,
        zlib.error,
    ) as error:
        raise UnreadableFileError(
            "import_unsupported_file", f"Formulas are unreadable: cause={type(error).__name__}"
        ) from error


def read_sheet_xml(archive: ZipFile, sheet_name: str) -> bytes:
    relationships = ElementTree.fromstring(archive.read("xl/_rels/workbook.xml.rels"))
    paths_by_id = {each.attrib["Id"]: each.attrib["Target"] for each in relationships}
    workbook = ElementTree.fromstring(archive.read("xl/workbook.xml"))
    paths_by_name = {
        sheet.attrib["name"]: paths_by_id[value]
        for sheet in workbook.iterfind("{*}sheets/{*}sheet")
        for attribute, value in sheet.items()
        # The attribute's namespace differs between transitional and strict workbooks.
        if attribute.endswith("}id") and value in paths_by_id
    }
    return archive.read(posixpath.join("xl", paths_by_name[sheet_name]).removeprefix("/"))


def collect_formulas(sheet_xml: bytes) -> Formulas:
    formulas = {}
    shared_formulas: dict[str, Translator] = {}
    for coordinate, element in iterate_formula_elements(sheet_xml):
        line, column_number = coordinate_to_tuple(coordinate)
        text, last_line = f"={element.text or ''}", line
        # Only the first cell of a filled-down (shared) or array formula stores its text.
        if element.get("t") == "shared":
            if element.text:
                shared_formulas[element.attrib["si"]] = Translator(text, origin=coordinate)
            text = shared_formulas[element.attrib["si"]].translate_formula(coordinate)
        elif element.get("t") == "array":
            last_line = min(CellRange(element.attrib["ref"]).max_row, line + MAX_ROW_COUNT)
        if column_number <= MAX_COLUMN_COUNT:
            formulas.update(
                {(each, column_number - 1): text for each in range(line, last_line + 1)}
            )
    return formulas


def iterate_formula_elements(sheet_xml: bytes) -> Iterator[tuple[str, ElementTree.Element]]:
    """Yield each formula's element after the coordinate of its cell."""
    for _, row in ElementTree.iterparse(io.BytesIO(sheet_xml)):
        if row.tag.endswith("}row"):
            formula_tag = f"{row.tag.removesuffix('row')}f"
            for cell in row:
                for element in cell.iter(formula_tag):
                    yield cell.attrib["r"], element
            row.clear()
