import csv
import io
import zipfile
from datetime import date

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
    "Macintosh CSV": build_csv(HOME_MADE_ROWS, "mac-roman", lineterminator="\n").replace(
        b"\n", b"\r"
    ),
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


def test_code_page_option_overrides_detection():
    content = "Company,Role\nŻabka,Analyst\n".encode("cp1250")

    assert parse_applications(content, code_page="cp1250")[0].company == "Żabka"


def test_workbook_date_cell_needs_no_date_order():
    rows = [["Company", "Role", "Date"], ["Acme", "Analyst", date(2026, 2, 3)]]

    assert parse_applications(build_workbook(Jobs=rows))[0].applied_at == date(2026, 2, 3)


def test_sheet_name_option_selects_the_sheet():
    content = build_workbook(Spring=CLEAN_ROWS, Autumn=[["Company", "Role"], ["Acme", "Analyst"]])

    assert [each.company for each in parse_applications(content, sheet_name="Autumn")] == ["Acme"]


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
