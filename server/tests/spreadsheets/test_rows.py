import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.spreadsheets import build_csv, parse_applications, parse_content

HEADER = "Company,Role,Status,Date,Link,Notes\n"


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (",Analyst,,,,", ("missing_value", "company", "")),
        ("Acme,,,,,", ("missing_value", "roleTitle", "")),
        (f"Acme,{'a' * 201},,,,", ("value_too_long", "roleTitle", "")),
        ("Acme,Analyst,On hold,,,", ("unknown_status", "status", "On hold")),
        ("Acme,Analyst,,last week,,", ("invalid_date", "appliedAt", "last week")),
        ("Acme,Analyst,,2062-01-05,,", ("future_date", "appliedAt", "2062-01-05")),
        ("Acme,Analyst,,,,Call Sam, then Jo", ("extra_cells", None, "")),
    ],
)
def test_unreadable_row_is_reported_with_its_cause(row, expected):
    [error] = parse_content(HEADER + row).errors

    assert (error.code, error.field, error.value) == expected


def test_error_line_counts_empty_lines_and_line_breaks_inside_cells():
    [error] = parse_content(HEADER + 'Acme,Analyst,,,,"One\nTwo"\n\nBirch,,,,,\n').errors

    assert error.line == 5


def test_link_without_a_scheme_gets_https():
    [application] = parse_applications(HEADER + "Acme,Analyst,,,jobs.example.com/41,")

    assert application.job_url == "https://jobs.example.com/41"


@pytest.mark.parametrize("text", ["REQ-7710", "2026.41", "sam@example.com", "javascript:alert(1)"])
def test_link_cell_that_is_not_a_url_moves_to_the_notes(text):
    [application] = parse_applications(HEADER + f"Acme,Analyst,,,{text},Panel")

    assert (application.job_url, application.notes) == (None, f"Panel\nLink: {text}")


def test_unrecognized_headers_are_reported_as_missing_fields():
    layout = parse_content("Firma,Stelle\nAcme,Analyst\n").layout

    assert layout.missing_fields == ["company", "roleTitle"]


def test_columns_option_replaces_the_recognized_columns():
    [application] = parse_applications(
        "Stelle,Firma,Notes\nAnalyst,Acme,Private\n", columns='{"company": 1, "roleTitle": 0}'
    )

    assert (application.company, application.role_title, application.notes) == (
        "Acme",
        "Analyst",
        "",
    )


@settings(derandomize=True, deadline=None, max_examples=100)
@given(
    st.lists(
        st.lists(st.text(st.characters(exclude_categories=["Cs", "Cc"])), min_size=5, max_size=5)
    )
)
def test_every_row_is_either_parsed_or_reported(cells_by_row):
    content = HEADER.encode() + build_csv(["Acme", *cells] for cells in cells_by_row)

    parsed = parse_content(content, date_order="day_first")

    lines = sorted(each.line for each in [*parsed.rows, *parsed.errors])
    assert lines == list(range(2, len(cells_by_row) + 2))


def test_date_of_a_planned_row_is_not_its_applied_date():
    [application] = parse_applications(HEADER + "Acme,Analyst,Wishlist,2025-10-01,,")

    assert (application.applied_at, str(application.status_date)) == (None, "2025-10-01")


def test_statuses_option_maps_an_unrecognized_word():
    content = HEADER + "Acme,Analyst,On hold,,,"

    [application] = parse_applications(content, statuses='{"On hold": "screening"}')

    assert application.status == "screening"
