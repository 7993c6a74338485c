import io
from datetime import date

import pytest
from openpyxl import Workbook

from tests.support.spreadsheets import build_workbook, parse_applications


@pytest.fixture
def sheet():
    sheet = Workbook().active
    sheet.append(["Company", "Role", "Date", "Link"])
    sheet.append(["Acme", "Analyst", date(2026, 2, 3), "Posting"])
    sheet.append(["Birch", "Designer"])
    return sheet


def save_workbook(sheet):
    output = io.BytesIO()
    sheet.parent.save(output)
    return output.getvalue()


def test_date_cell_needs_no_date_order(sheet):
    assert parse_applications(save_workbook(sheet))[0].applied_at == date(2026, 2, 3)


def test_numeric_cell_has_no_decimal_point(sheet):
    sheet["A2"] = 888

    assert parse_applications(save_workbook(sheet))[0].company == "888"


def test_merged_cell_applies_to_each_of_its_rows(sheet):
    sheet.merge_cells("C2:C3")

    assert parse_applications(save_workbook(sheet))[1].applied_at == date(2026, 2, 3)


@pytest.mark.parametrize(("cell", "row_index"), [("D2", 0), ("B3", 1)], ids=["link", "role"])
def test_hyperlink_behind_text_is_the_job_url(sheet, cell, row_index):
    sheet[cell].hyperlink = "https://example.com/jobs/7"

    assert (
        parse_applications(save_workbook(sheet))[row_index].job_url == "https://example.com/jobs/7"
    )


def test_hidden_sheet_is_ignored(sheet):
    example = sheet.parent.create_sheet("Example", 0)
    example.append(["Company", "Role"])
    example.sheet_state = "hidden"

    assert len(parse_applications(save_workbook(sheet))) == 2


def test_sheet_name_option_selects_the_sheet():
    header = ["Company", "Role"]
    content = build_workbook(
        Spring=[header, ["Acme", "Analyst"]], Autumn=[header, ["Birch", "Analyst"]]
    )

    assert [each.company for each in parse_applications(content, sheet_name="Autumn")] == ["Birch"]


@pytest.mark.skipif("sys.platform != 'linux'")
async def test_sheet_that_spans_90_million_cells_is_refused(sheet, import_file):
    sheet["CL1000000"] = "stray"

    response = await import_file(save_workbook(sheet))

    assert response.status_code == 422
