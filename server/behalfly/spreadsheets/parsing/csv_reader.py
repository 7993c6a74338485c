import csv
import io
import re
from collections.abc import Iterator

import chardet
from clevercsv import Detector

from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.link_formulas import apply_link_formula, is_link_formula
from behalfly.spreadsheets.parsing.tables import Table, TableRow, collect_rows, create_row
from behalfly.spreadsheets.schemas import CodePage

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "ascii"]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000
QUOTED_TEXT_PATTERN = re.compile(r'"[^"]*"?')


def read_csv(content: bytes, code_page: CodePage | None) -> Table:
    encoding = code_page or detect_encoding(content)
    # The replacement character marks the rows that need another code page.
    # Fixed-width exports pad with NUL, which the dialect detector rejects.
    text = content.decode(encoding, errors="replace").replace("\0", "")
    rows = collect_rows(map(apply_link_formulas, parse_rows(text)))
    return Table(rows, code_page=None if encoding in UNICODE_ENCODINGS else CodePage(encoding))


def apply_link_formulas(row: TableRow) -> TableRow:
    for column_index, cell in enumerate(row.cells):
        if is_link_formula(cell):
            # A line of the file need not be the row that it was in the sheet.
            apply_link_formula(row, column_index, cell, resolve_reference=lambda reference: None)
    return row


def detect_encoding(content: bytes) -> str:
    # A sheet has too little prose to tell code pages apart, so the preview asks about the others.
    encoding = chardet.detect(
        content,
        include_encodings=[*UNICODE_ENCODINGS, CodePage.WESTERN],
        max_bytes=len(content) + 1,
        compat_names=False,
    )["encoding"]
    if encoding is None:
        raise UnreadableFileError("import_unsupported_file", "File is neither CSV nor XLSX")
    return encoding


def parse_rows(text: str) -> Iterator[TableRow]:
    # Long notes would otherwise outweigh the separators between the cells.
    sample = QUOTED_TEXT_PATTERN.sub("text", text[:DIALECT_SAMPLE_LENGTH])
    dialect = Detector().detect(sample, delimiters=DELIMITERS)
    # Without `strict`, an unclosed quotation mark silently merges the rows after it into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=dialect.delimiter if dialect and dialect.delimiter else ",",
        skipinitialspace=True,
        strict=True,
    )
    line = 1
    try:
        for values in reader:
            if values:
                yield create_row(line, values)
            line = reader.line_num + 1
    except csv.Error as error:
        raise UnreadableFileError(
            "import_malformed_csv", f"Malformed CSV: line={line}, cause={error}", line
        ) from error
