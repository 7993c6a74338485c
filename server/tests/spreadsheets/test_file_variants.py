import csv
import io
import zipfile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from behalfly.spreadsheets.limits import MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from tests.support.spreadsheets import (
    HOME_MADE_ROWS,
    build_csv,
    build_workbook,
    parse_applications,
    parse_content,
)

CLEAN_ROWS = [row for row in HOME_MADE_ROWS[2:] if any(row)]

VARIANTS = {
    "title and empty rows": build_csv(HOME_MADE_ROWS),
    "semicolons": build_csv(HOME_MADE_ROWS, delimiter=";"),
    "pipes": build_csv(HOME_MADE_ROWS, delimiter="|"),
    "Excel Unicode text": build_csv(HOME_MADE_ROWS, "utf-16", delimiter="\t"),
    "byte order mark": build_csv(CLEAN_ROWS, "utf-8-sig"),
    "Windows code page": build_csv(HOME_MADE_ROWS, "cp1252"),
    "CR line ends": build_csv(HOME_MADE_ROWS, lineterminator="\n").replace(b"\n", b"\r"),
    "all cells quoted": build_csv(HOME_MADE_ROWS, quoting=csv.QUOTE_ALL),
    "separator declaration": b"sep=;\r\n" + build_csv(CLEAN_ROWS, delimiter=";"),
    "space after separator": build_csv(CLEAN_ROWS).replace(b",", b", "),
    "reversed columns": build_csv(row[::-1] for row in HOME_MADE_ROWS),
    "repeated header": build_csv([*CLEAN_ROWS[:2], CLEAN_ROWS[0], *CLEAN_ROWS[2:]]),
    "no-break spaces": build_csv(CLEAN_ROWS).replace(b"BI ", "BI\xa0".encode()),
    "decomposed accents": build_csv(CLEAN_ROWS).replace("é".encode(), "e\u0301".encode()),
    "NUL padding": build_csv(CLEAN_ROWS).replace(b"Dunmore", b"Dunmore\0"),
    "workbook": build_workbook(Jobs=HOME_MADE_ROWS),
    "second sheet": build_workbook(Help=[["How to use this tracker"]], Jobs=HOME_MADE_ROWS),
}


def get_file_error(content, **options):
    with pytest.raises(UnreadableFileError) as raised:
        parse_content(content, **options)
    return raised.value


@pytest.mark.parametrize("name", VARIANTS)
def test_variant_equals_the_clean_file(name):
    assert parse_applications(VARIANTS[name]) == parse_applications(build_csv(CLEAN_ROWS))


def test_detected_code_page_is_reported():
    assert parse_content(VARIANTS["Windows code page"]).layout.code_page == "cp1252"


@pytest.mark.parametrize("company", ["£50k Club", "Hermès", "España", "Mærsk", "L’Oréal"])
def test_windows_file_without_prose_is_read_as_western(company):
    content = f"Company,Role\n{company},Analyst\n".encode("cp1252")

    assert parse_applications(content)[0].company == company


@pytest.mark.parametrize(("code_page", "company"), [("cp1250", "Żabka"), ("mac-roman", "Hermès")])
def test_code_page_option_overrides_detection(code_page, company):
    content = f"Company,Role\n{company},Analyst\n".encode(code_page)

    assert parse_applications(content, code_page=code_page)[0].company == company


def test_row_that_the_code_page_cannot_decode_is_reported():
    [error] = parse_content("Company,Role\nHermès,Analyst\n".encode("mac-roman")).errors

    assert (error.line, error.code) == (2, "invalid_encoding")


def test_separators_inside_long_notes_do_not_change_the_dialect():
    notes = ('Line one; it\'s "good", ok\n' * 150).strip()
    rows = [["Company", "Role", "Notes"], *[["Acme", "Analyst", notes]] * 8]

    applications = parse_applications(build_csv(rows, quoting=csv.QUOTE_ALL))

    assert [each.notes for each in applications] == [notes] * 8


def test_unclosed_quotation_mark_refuses_the_file_with_its_line():
    error = get_file_error('Company,Role\nAcme,Analyst\n"Birch,Analyst\nCobalt,Analyst\n')

    assert (error.code, error.line) == ("import_malformed_csv", 3)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "import_empty_file", id="empty"),
        pytest.param(b"\xd0\xcf\x11\xe0" + bytes(2000), "import_unsupported_file", id="XLS"),
        pytest.param(VARIANTS["workbook"][:900], "import_unsupported_file", id="truncated XLSX"),
        pytest.param(b"a," * 200, "import_too_many_columns", id="200 columns"),
        pytest.param(
            b"Company,Role\n" + b"Acme,Analyst\n" * (MAX_ROW_COUNT + 1),
            "import_too_many_rows",
            id="10,001 rows",
        ),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_code):
    assert get_file_error(content).code == expected_code


def test_workbook_past_the_unpacked_size_limit_is_refused():
    content = io.BytesIO(VARIANTS["workbook"])
    with zipfile.ZipFile(content, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(MAX_UNPACKED_BYTES))

    assert get_file_error(content.getvalue()).code == "import_workbook_too_large"


@settings(derandomize=True, deadline=None, max_examples=150)
@given(name=st.sampled_from(list(VARIANTS)), offset=st.integers(0, 400), noise=st.binary())
def test_corrupted_file_is_refused_or_yields_only_valid_rows(name, offset, noise):
    content = VARIANTS[name][:offset] + noise + VARIANTS[name][offset:]
    try:
        applications = parse_applications(content)
    except UnreadableFileError:
        return

    assert all(each.company and each.role_title and "\0" not in each.notes for each in applications)
