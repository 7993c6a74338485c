"""A second file, imported after the client already has applications."""

from uuid import uuid4

import pytest

from tests.support.spreadsheets import build_csv, parse_applications

CAREERS_URL = "https://acme.com/careers"

# A column, and its value in two applications that are otherwise equal.
DIFFERENCES = [
    ("Req ID", "4471", "4472"),
    ("Job #", "4471", "4472"),
    ("ID", "JR-4471", "JR-4472"),
    ("Notes", "Requisition 4471", "Requisition 4472"),
    ("Link", "REQ-4471", "REQ-4472"),
    ("Link", f'=HYPERLINK("{CAREERS_URL}","R-4471")', f'=HYPERLINK("{CAREERS_URL}","R-4472")'),
    ("Role", "Analyst (R-4471)", "Analyst (R-4472)"),
    ("Date", "2026-02-03", "2026-09-01"),
]


def build_file(column, *values):
    cells = {"Company": "Acme", "Role": "Analyst", "Link": CAREERS_URL, "Date": "2026-02-03"}
    rows = [{**cells, column: value} for value in values]
    return build_csv([rows[0].keys(), *(row.values() for row in rows)])


def list_added_lines(response):
    return [row["line"] for row in response.json()["added"]]


@pytest.mark.parametrize(("column", "first", "second"), DIFFERENCES)
async def test_later_file_adds_only_its_distinct_application(import_file, column, first, second):
    await import_file(build_file(column, first))

    assert list_added_lines(await import_file(build_file(column, second, first))) == [2]


@pytest.mark.parametrize(("column", "first", "second"), DIFFERENCES)
async def test_distinct_application_does_not_match_a_stored_one(import_file, column, first, second):
    await import_file(build_file(column, first))

    assert list_added_lines(await import_file(build_file(column, second))) == [2]


@pytest.mark.parametrize(("column", "first", "second"), DIFFERENCES)
async def test_second_import_of_a_file_adds_nothing(import_file, column, first, second):
    content = build_file(column, first, second)
    await import_file(content)

    assert list_added_lines(await import_file(content)) == []


async def test_own_export_adds_nothing(import_file, recruiter_api, client):
    for column, first, second in DIFFERENCES:
        await import_file(build_file(column, first, second))
    export = await recruiter_api.get(f"/clients/{client.id}/applications.csv")

    assert list_added_lines(await import_file(export.content)) == []


@pytest.mark.parametrize("column", ["ID", "Ref"])
async def test_renumbered_row_is_already_there(import_file, column):
    await import_file(build_file(column, "101"))

    assert list_added_lines(await import_file(build_file(column, "102"))) == []


async def test_row_matches_an_application_whose_url_is_its_link_label(import_file):
    await import_file(build_file("Link", "acme.com"))

    response = await import_file(build_file("Link", '=HYPERLINK("acme.com/jobs/7","acme.com")'))

    assert list_added_lines(response) == []


async def test_row_matches_an_application_imported_without_its_requisition_column(import_file):
    await import_file("Company,Role,Notes\nAcme,Analyst,Confirmation ref 88120\n")

    response = await import_file(
        "Company,Role,Notes,Req ID\nAcme,Analyst,Confirmation ref 88120,4471\n"
    )

    assert list_added_lines(response) == []


async def test_roles_that_share_the_link_behind_their_company_are_both_added(import_file):
    company = '=HYPERLINK("https://linkedin.com/jobs/view/1","Acme")'
    content = build_csv([["Company", "Role"], [company, "Analyst"], [company, "Lead"]])

    assert list_added_lines(await import_file(content)) == [2, 3]


async def test_allow_duplicate_lines_adds_a_row_that_matches(import_file, list_details):
    await import_file(build_file("Location", "Leeds"))

    await import_file(build_file("Location", "York", "Leeds"), allowDuplicateLines="[2]")

    assert len(await list_details()) == 2


async def test_repeated_import_id_adds_an_allowed_duplicate_once(import_file, list_details):
    content = build_file("Location", "York", "Leeds")
    fields = {"allowDuplicateLines": "[3]", "id": str(uuid4())}
    await import_file(content, **fields)

    response = await import_file(content, **fields)

    assert (response.status_code, len(await list_details())) == (201, 2)


async def test_new_import_id_adds_an_allowed_duplicate_again(import_file, list_details):
    content = build_file("Location", "York", "Leeds")
    await import_file(content, allowDuplicateLines="[3]", id=str(uuid4()))

    await import_file(content, allowDuplicateLines="[3]", id=str(uuid4()))

    assert len(await list_details()) == 3


def test_requisition_id_column_is_kept_in_the_notes():
    [application] = parse_applications("Company,Role,Req #,Notes\nAcme,Analyst,4471,Ask Sam\n")

    assert application.notes == "Ask Sam\nRequisition ID: 4471"
