import csv
import io
from collections.abc import Iterator

import chardet
from clevercsv import Detector

from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.tables import Table, TableRow, collect_rows, create_row
from behalfly.spreadsheets.schemas import CodePage

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "ascii"]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000


def read_csv(content: bytes, code_page: CodePage | None) -> Table:
    encoding = code_page or detect_encoding(content)
    try:
        # PostgreSQL cannot store NUL, which fixed-width exports use as padding.
        text = content.decode(encoding).replace("\0", "")
    except UnicodeDecodeError as error:
        raise UnreadableFileError(
            "import_invalid_encoding",
            f"File is not valid text: encoding={encoding}, offset={error.start}",
        ) from error
    return Table(
        collect_rows(parse_rows(text)),
        code_page=None if encoding in UNICODE_ENCODINGS else CodePage(encoding),
    )


def detect_encoding(content: bytes) -> str:
    encoding = chardet.detect(
        content,
        include_encodings=[*UNICODE_ENCODINGS, *CodePage],
        max_bytes=len(content) + 1,
        compat_names=False,
    )["encoding"]
    if encoding is None:
        raise UnreadableFileError("import_unsupported_file", "File is neither CSV nor XLSX")
    return encoding


def parse_rows(text: str) -> Iterator[TableRow]:
    dialect = Detector().detect(text[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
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
