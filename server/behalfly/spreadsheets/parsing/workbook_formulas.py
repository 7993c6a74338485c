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
from openpyxl.utils.cell import coordinate_to_tuple, get_column_letter, range_boundaries

from behalfly.spreadsheets.limits import MAX_COLUMN_COUNT
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.link_formulas import is_link_formula

UNREADABLE_LINK_FORMULA = "=HYPERLINK(#REF!)"

# Formulas by (line, column index).
Formulas = dict[tuple[int, int], str]


def read_formulas(content: bytes, sheet_name: str, max_line: int) -> Formulas:
    """Return the formulas of a sheet, or none if the workbook has no HYPERLINK formula.

    An array formula is repeated over its range, down to `max_line` at most.
    """
    archive = ZipFile(io.BytesIO(content))
    paths = [path for path in archive.namelist() if path.startswith("xl/worksheets/")]
    try:
        if not any(b"HYPERLINK(" in archive.read(path).upper() for path in paths):
            return {}
        return collect_formulas(read_sheet_xml(archive, sheet_name), max_line)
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


def collect_formulas(sheet_xml: bytes, max_line: int) -> Formulas:
    formulas: Formulas = {}
    translators: dict[str | None, Translator] = {}
    for line, column_index, element in iterate_formula_elements(sheet_xml):
        if column_index >= MAX_COLUMN_COUNT or (line, column_index) in formulas:
            continue
        text = f"={element.text or ''}"
        # Only the first cell of a filled-down (shared) or array formula stores its text.
        if element.get("t") == "shared":
            coordinate = f"{get_column_letter(column_index + 1)}{line}"
            if is_link_formula(text):
                translators[element.get("si")] = create_translator(text, coordinate)
            if translator := translators.get(element.get("si")):
                text = translator.translate_formula(coordinate)
        elif element.get("t") == "array" and "ref" in element.attrib:
            *_, last_line = range_boundaries(element.attrib["ref"])
            for array_line in range(line, min(last_line or max_line, max_line) + 1):
                formulas[array_line, column_index] = text
        formulas[line, column_index] = text
    return formulas


def create_translator(formula: str, coordinate: str) -> Translator:
    try:
        return Translator(formula, origin=coordinate)
    # The tokenizer rejects some valid syntax, such as an escaped bracket in a column's name.
    except TokenizerError:
        return Translator(UNREADABLE_LINK_FORMULA, origin=coordinate)


def iterate_formula_elements(sheet_xml: bytes) -> Iterator[tuple[int, int, ElementTree.Element]]:
    """Yield the line, column index and element of each formula.

    A row or cell without the optional `r` attribute follows the previous one.
    """
    line = 0
    for _, row in ElementTree.iterparse(io.BytesIO(sheet_xml)):
        if row.tag.endswith("}row"):
            formula_tag = f"{row.tag.removesuffix('row')}f"
            line, column_number = int(row.get("r", line + 1)), 0
            for cell in row:
                column_number += 1
                if coordinate := cell.get("r"):
                    line, column_number = coordinate_to_tuple(coordinate)
                for element in cell.iter(formula_tag):
                    yield line, column_number - 1, element
            row.clear()
