from datetime import date

import pytest

from tests.support.spreadsheets import (
    HOME_MADE_ROWS,
    LINKEDIN_CSV,
    SIMPLIFY_CSV,
    build_csv,
    parse_applications,
    parse_content,
)


def list_statuses_and_dates(content):
    return [(each.status, each.applied_at) for each in parse_applications(content)]


def test_linkedin_rows_are_applied_on_their_month_first_dates():
    assert list_statuses_and_dates(LINKEDIN_CSV) == [
        ("applied", date(2026, 2, 23)),
        ("applied", date(2026, 3, 4)),
    ]


def test_linkedin_row_without_company_and_role_is_reported():
    [error] = parse_content(LINKEDIN_CSV).errors

    assert (error.line, error.code) == (4, "missing_company_and_role")


def test_linkedin_contact_columns_are_not_imported():
    assert "ada@example.com" not in repr(parse_applications(LINKEDIN_CSV))


def test_simplify_statuses_and_dates():
    assert list_statuses_and_dates(SIMPLIFY_CSV) == [
        ("applied", date(2026, 1, 28)),
        ("planned", None),
        ("screening", date(2026, 1, 20)),
    ]


def test_simplify_placeholder_link_is_empty():
    application = parse_applications(SIMPLIFY_CSV)[2]

    assert (application.job_url, application.notes) == (None, "")


def test_home_made_sheet_statuses_and_dates():
    assert list_statuses_and_dates(build_csv(HOME_MADE_ROWS, "utf-8-sig", delimiter=";")) == [
        ("applied", date(2026, 2, 3)),
        ("interview", date(2026, 2, 17)),
        ("rejected", date(2026, 3, 5)),
    ]


@pytest.mark.parametrize(
    "header",
    [
        pytest.param("Company,JobTitle,Status", id="JobSync"),
        pytest.param("company_name,role,statusName", id="Teal"),
        pytest.param("companyName,title,listName", id="Huntr"),
        pytest.param("Employer,Job Title,List", id="Huntr board"),
    ],
)
def test_tracker_headers_are_recognized(header):
    [application] = parse_applications(f"{header}\nAcme,Analyst,Offer\n")

    assert (application.company, application.role_title, application.status) == (
        "Acme",
        "Analyst",
        "offer",
    )


@pytest.mark.parametrize(
    ("words", "expected"),
    [
        (["Saved", "Wishlist", "Bookmarked", "Applying", "New", "Draft", ""], "planned"),
        (["APPLIED", "No Response 🔊"], "applied"),
        (["Screening", "📞 Phone Screen"], "screening"),
        (["Interview", "Interviewing", "interview scheduled."], "interview"),
        (["Offer", "Negotiating", "Offer Accepted 🎉", "Offer Declined"], "offer"),
        (["Rejected", "Not Selected", "Position Closed", "Expired"], "rejected"),
        (["Withdrawn", "Archived"], "withdrawn"),
    ],
)
def test_status_words(words, expected):
    rows = [["Company", "Role", "Status"], *(["Acme", "Analyst", word] for word in words)]

    assert [each.status for each in parse_applications(build_csv(rows))] == [expected] * len(words)
