from datetime import date

import pytest

from behalfly.applications.imports import ImportedApplication, import_applications
from behalfly.applications.statuses import ApplicationStatus

APPLIED_AT = date(2026, 2, 3)


def build_row(job_url=None, status=ApplicationStatus.APPLIED, applied_at=APPLIED_AT):
    return ImportedApplication("Fernway", "Designer", job_url, status, applied_at)


@pytest.fixture
def import_rows(session_factory, recruiter, client):
    async def run_import(*rows, **options):
        async with session_factory.begin() as session:
            return await import_applications(session, recruiter, client, rows, **options)

    return run_import


async def test_history_starts_on_the_applied_date(import_rows, list_applications, get_application):
    await import_rows(build_row())

    [application] = (await list_applications())["items"]
    [change] = (await get_application(application))["statusChanges"]
    assert (change["to"], change["at"][:10]) == ("applied", "2026-02-03")


async def test_second_import_adds_nothing(import_rows):
    rows = [build_row("https://example.com/1"), build_row(applied_at=date(2025, 9, 1))]

    assert await import_rows(*rows) == [True, True]
    assert await import_rows(*rows) == [False, False]


async def test_keep_repeats_keeps_identical_rows(import_rows):
    row = build_row(job_url="https://example.com/1")

    assert await import_rows(row, row, keep_repeats=True) == [True, True]


async def test_dry_run_stores_nothing(import_rows, list_companies):
    assert await import_rows(build_row(), dry_run=True) == [True]
    assert await list_companies() == []


async def test_imported_row_feeds_the_duplicate_warning(import_rows, post_application):
    await import_rows(build_row())

    assert (await post_application(company="Fernway", roleTitle="Designer")).status_code == 409


async def test_import_bypasses_exclusion_and_approval(
    import_rows, exclude_companies, set_approval_requirement, list_companies
):
    await exclude_companies("Fernway")
    await set_approval_requirement(True)

    await import_rows(build_row())

    assert await list_companies(status="applied") == ["Fernway"]


async def test_imported_row_is_not_the_teams_work(import_rows, list_companies):
    await import_rows(build_row())

    assert await list_companies(sentByTeam=True) == []


async def test_imported_planned_row_is_the_teams_work_once_they_send_it(
    import_rows, list_applications, list_companies, change_status
):
    await import_rows(build_row(status=ApplicationStatus.PLANNED, applied_at=None))
    [application] = (await list_applications())["items"]

    await change_status(application, "applied")

    assert await list_companies(sentByTeam=True) == ["Fernway"]
