import io
from xml.sax.saxutils import escape
from zipfile import ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import load_workbook
from openpyxl.worksheet.formula import ArrayFormula

from tests.support.spreadsheets import build_csv, build_workbook, parse_applications, parse_content

URL = "https://example.com/jobs/7"
HEADER = ["Company", "Role", "Link", "Notes", "Address", "Number"]
LOOKUP_FORMULA = '=HYPERLINK(VLOOKUP(A2,E:F,2,FALSE),"Open")'
ESCAPED_REFERENCE = "Jobs[[#This Row],[Address '[old]]"


def build_rows(company="Acme", role="Analyst", link=None, notes=None, address=URL):
    return [HEADER, [company, role, link, notes, address, 7]]


def replace_xml(content, old, new):
    source, output = ZipFile(io.BytesIO(content)), io.BytesIO()
    assert any(old.encode() in source.read(name) for name in source.namelist())
    with ZipFile(output, "w") as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(old.encode(), new.encode()))
    return output.getvalue()


def build_cached_workbook(formula, cached_text, **cells):
    """Store the result of the link cell's formula, as Excel and Google Sheets do."""
    element = f"<f>{escape(formula[1:])}</f>"
    content = build_workbook(Jobs=build_rows(link=formula, **cells))
    return replace_xml(content, f">{element}<v />", f' t="str">{element}<v>{cached_text}</v>')


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


LITERAL_FORMULAS = [
    f'=HYPERLINK("{URL}","Open")',
    f'=HYPERLINK("{URL}")',
    f'=HYPERLINK("{URL}";"Open")',
    f'=hyperlink( "{URL}" , "Open, or ""apply"" (soon)" )',
    '=HYPERLINK("example.com/jobs/7","Open")',
    '=HYPERLINK("https://example.com"&"/jobs/7","Open")',
    f'=HYPERLINK("{URL}",UPPER(B2))',
]
REFERENCE_FORMULAS = [
    '=HYPERLINK(E2,"Open")',
    "=HYPERLINK($E$2,B2)",
    '=HYPERLINK("https://example.com/jobs/"&F2,"Open")',
    '=HYPERLINK(CONCATENATE("https://example.com/jobs/",F2),"Open")',
    '=HYPERLINK(Jobs[[#This Row],[Address]],"Open")',
]
CONDITIONAL_FORMULAS = ['=IF(E2="","",HYPERLINK(E2,"Open"))', '=IFERROR(HYPERLINK(E2,"Open"),"")']


@pytest.mark.parametrize("formula", LITERAL_FORMULAS + REFERENCE_FORMULAS + CONDITIONAL_FORMULAS)
def test_formula_with_a_cached_result_gives_the_job_url(formula):
    [application] = parse_applications(build_cached_workbook(formula, "Open"))

    assert (application.job_url, application.notes) == (URL, "")


@pytest.mark.parametrize("formula", LITERAL_FORMULAS + REFERENCE_FORMULAS)
def test_formula_without_a_cached_result_gives_the_job_url(formula):
    [application] = parse_applications(build_workbook(Jobs=build_rows(link=formula)))

    assert (application.job_url, application.notes) == (URL, "")


@pytest.mark.parametrize("formula", LITERAL_FORMULAS)
def test_formula_in_a_csv_file_gives_the_job_url(formula):
    [application] = parse_applications(build_csv(build_rows(link=formula), delimiter=";"))

    assert (application.job_url, application.notes) == (URL, "")


def test_note_that_only_mentions_a_formula_keeps_its_text():
    notes = "=> ask why HYPERLINK() was removed"

    [application] = parse_applications(build_csv(build_rows(notes=notes)))

    assert application.notes == notes


def test_array_formula_gives_the_job_url():
    workbook = load_workbook(io.BytesIO(build_workbook(Jobs=build_rows())))
    workbook["Jobs"]["C2"] = ArrayFormula("C2", '=HYPERLINK(E2,"Open")')

    assert parse_applications(save_workbook(workbook))[0].job_url == URL


def test_formula_in_a_text_cell_gives_the_job_url():
    workbook = load_workbook(io.BytesIO(build_workbook(Jobs=build_rows(link=LITERAL_FORMULAS[0]))))
    workbook["Jobs"]["C2"].data_type = "s"

    assert parse_applications(save_workbook(workbook))[0].job_url == URL


def test_formulas_come_from_the_chosen_sheet():
    content = build_workbook(Help=[["Read me"]], Jobs=build_rows(link=LITERAL_FORMULAS[0]))
    # Excel and Google Sheets write relative paths, and openpyxl absolute ones.
    content = replace_xml(content, 'Target="/xl/worksheets/', 'Target="worksheets/')

    assert parse_applications(content)[0].job_url == URL


def test_shared_formula_uses_the_address_in_each_row():
    rows = [*build_rows(link="=FIRST"), ["Birch", "Lead", "=SECOND", None, "example.com/jobs/8"]]
    first_formula = '<f t="shared" ref="C2:C3" si="0">HYPERLINK(E2,"Open")</f>'
    content = replace_xml(build_workbook(Jobs=rows), "<f>FIRST</f>", first_formula)
    content = replace_xml(content, "<f>SECOND</f>", '<f t="shared" si="0"/>')

    job_urls = [application.job_url for application in parse_applications(content)]

    assert job_urls == [URL, "https://example.com/jobs/8"]


@pytest.mark.parametrize("references", [["C2"], ["2"], ["1", "2", "A2", "B2", "C2"]])
def test_formula_without_r_attributes_gives_the_job_url(references):
    content = build_cached_workbook(LITERAL_FORMULAS[0], "Open")
    for reference in references:
        content = replace_xml(content, f' r="{reference}"', "")

    assert parse_applications(content)[0].job_url == URL


@pytest.mark.parametrize(
    "element",
    [
        f'<f t="shared" ref="E2:E3" si="0">{ESCAPED_REFERENCE}</f>',
        '<f t="shared" si="4"/>',
        '<f t="array" ref="E:E">A:A</f>',
        '<f t="array">A2</f>',
    ],
)
def test_formula_in_another_column_does_not_affect_the_link(element):
    content = build_cached_workbook(LITERAL_FORMULAS[0], "Open", address="=OTHER")

    assert parse_applications(replace_xml(content, "<f>OTHER</f>", element))[0].job_url == URL


def test_shared_formula_that_cannot_be_tokenized_is_flagged():
    element = f'<f t="shared" ref="C2:C3" si="0">HYPERLINK({ESCAPED_REFERENCE})</f>'
    content = replace_xml(build_cached_workbook("=LINK", "Open"), "<f>LINK</f>", element)

    assert parse_content(content).rows[0].has_unreadable_link


def test_reference_to_a_sheet_with_too_many_columns_is_flagged():
    rows = build_rows(link='=HYPERLINK(Links!A1,"Open")')
    workbook = load_workbook(io.BytesIO(build_workbook(Jobs=rows, Links=[[URL] * 101])))
    workbook["Links"].sheet_state = "hidden"

    assert parse_content(save_workbook(workbook)).rows[0].has_unreadable_link


def test_concatenation_over_the_link_length_limit_is_flagged():
    rows = build_rows(link="=HYPERLINK(E2&E2)", address="x" * 1_025)

    assert parse_content(build_workbook(Jobs=rows)).rows[0].has_unreadable_link


def test_array_formula_below_the_last_application_adds_no_rows():
    workbook = load_workbook(io.BytesIO(build_workbook(Jobs=build_rows())))
    workbook["Jobs"]["C2"] = ArrayFormula("C2:C20000", '=HYPERLINK(E2:E20000,"Open")')

    parsed = parse_content(save_workbook(workbook))

    assert (len(parsed.rows), parsed.errors) == (1, [])


def test_url_can_come_from_another_sheet():
    rows = build_rows(link="=HYPERLINK('Ada''s links'!A1,\"Open\")")

    [application] = parse_applications(build_workbook(**{"Jobs": rows, "Ada's links": [[URL]]}))

    assert application.job_url == URL


@pytest.mark.parametrize("cell", ["company", "role"])
def test_formula_on_the_company_or_role_gives_the_job_url(cell):
    rows = build_rows(**{cell: f'=HYPERLINK("{URL}","Label")'})

    assert parse_applications(build_workbook(Jobs=rows))[0].job_url == URL


def test_row_of_formulas_without_cached_results_takes_its_text_from_the_labels():
    row = [f'=HYPERLINK("{URL}","Toys ""R"" Us")', f'=HYPERLINK("{URL}","Analyst")']

    [application] = parse_applications(build_workbook(Jobs=[HEADER, row]))

    assert (application.company, application.role_title) == ('Toys "R" Us', "Analyst")


@pytest.mark.parametrize(
    "url", ["https://acme.com/", "https://acme.com/en/careers", "https://linkedin.com/company/acme"]
)
def test_company_page_behind_the_company_goes_to_the_notes(url):
    rows = build_rows(company=f'=HYPERLINK("{url}","Acme")')

    [application] = parse_applications(build_workbook(Jobs=rows))

    assert (application.job_url, application.notes) == (None, f"Link: {url}")


def test_link_other_than_the_job_url_goes_to_the_notes():
    rows = build_rows(link=URL, notes='=HYPERLINK("https://example.com/brief","The brief")')

    [application] = parse_applications(build_workbook(Jobs=rows))

    assert application.notes == "The brief\nLink: https://example.com/brief"


def test_role_link_is_the_job_url_when_the_link_cell_is_not_a_url():
    rows = build_rows(role=f'=HYPERLINK("{URL}","Analyst")', link="By email")

    [application] = parse_applications(build_workbook(Jobs=rows))

    assert (application.job_url, application.notes) == (URL, "Link: By email")


@pytest.mark.parametrize(
    "formula",
    [
        LOOKUP_FORMULA,
        '=HYPERLINK(BaseUrl&F2,"Open")',
        '=HYPERLINK(Missing!A1,"Open")',
        '=IF(F2>5,HYPERLINK(E2,"Open"),HYPERLINK(E3,"Open"))',
        '=IF(F2>5,"Open",HYPERLINK(E2,"Old posting"))',
        '=HYPERLINK("https://example.com',
    ],
)
def test_row_whose_url_is_unknown_is_kept_and_flagged(formula):
    [row] = parse_content(build_cached_workbook(formula, "Open")).rows

    assert (row.application.job_url, row.has_unreadable_link) == (None, True)


def test_reference_to_a_formula_without_a_cached_result_is_flagged():
    rows = build_rows(link='=HYPERLINK(E2,"Open")', address="=LOWER(G2)")

    assert parse_content(build_workbook(Jobs=rows)).rows[0].has_unreadable_link


def test_reference_in_a_csv_file_is_flagged():
    [row] = parse_content(build_csv(build_rows(link='=HYPERLINK(E2,"Open")'))).rows

    assert row.has_unreadable_link


def test_each_row_of_an_array_formula_over_a_range_is_flagged():
    rows = [*build_rows(), ["Birch", "Lead", "Open"]]
    workbook = load_workbook(io.BytesIO(build_workbook(Jobs=rows)))
    workbook["Jobs"]["C2"] = ArrayFormula("C2:C3", '=HYPERLINK(E2:E3,"Open")')

    parsed = parse_content(save_workbook(workbook))

    assert [row.has_unreadable_link for row in parsed.rows] == [True, True]


def test_conditional_formula_with_an_empty_address_is_not_flagged():
    [row] = parse_content(build_cached_workbook(CONDITIONAL_FORMULAS[0], "", address=None)).rows

    assert (row.application.job_url, row.has_unreadable_link) == (None, False)


def test_formulas_that_are_filled_below_the_last_application_add_no_rows():
    rows = [*build_rows(), [None, None, '=HYPERLINK(E3,"Open")']]

    parsed = parse_content(build_workbook(Jobs=rows))

    assert (len(parsed.rows), parsed.errors) == (1, [])


def test_hyperlink_stored_beside_an_unknown_formula_gives_the_job_url():
    workbook = load_workbook(io.BytesIO(build_workbook(Jobs=build_rows(link=LOOKUP_FORMULA))))
    workbook["Jobs"]["C2"].hyperlink = URL

    [row] = parse_content(save_workbook(workbook)).rows

    assert (row.application.job_url, row.has_unreadable_link) == (URL, False)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.text("\"'(){}[],;&#!:+ \nE2"))
def test_malformed_formula_does_not_lose_its_row(arguments):
    [application] = parse_applications(build_csv(build_rows(link=f"=HYPERLINK({arguments}")))

    assert application.company == "Acme"
