from datetime import date
from itertools import compress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from behalfly.applications.import_matching import flag_new_jobs
from behalfly.applications.imports import ImportedApplication
from behalfly.applications.statuses import ApplicationStatus

BOARD_URL = "https://linkedin.com/jobs/view/1"
CAREERS_URL = "https://acme.com/careers"
POSTING_URLS = ["https://example.com/1", "https://example.com/2"]
MARCH = date(2026, 3, 1)
SEPTEMBER = date(2026, 9, 1)


def build_job(job_url=None, applied_at=MARCH, role_title="Analyst", notes=""):
    status = ApplicationStatus.APPLIED
    return ImportedApplication("Acme", role_title, job_url, status, applied_at, notes).identity


def flag_jobs(jobs, stored_jobs=()):
    return flag_new_jobs(jobs, stored_jobs, keep_repeats=False)


def test_board_posting_matches_under_another_name():
    assert flag_jobs([build_job(BOARD_URL, role_title="Lead")], [build_job(BOARD_URL)]) == [False]


def test_roles_that_share_a_careers_page_are_both_kept():
    jobs = [build_job(CAREERS_URL, role_title=role) for role in ("Analyst", "Lead")]

    assert flag_jobs(jobs) == [True, True]


def test_repeated_row_is_kept_once():
    jobs = [build_job("https://example.com/1"), build_job("http://www.example.com/1/")]

    assert flag_jobs(jobs) == [True, False]


def test_stored_job_without_a_link_accounts_for_one_posting():
    assert sum(flag_jobs([build_job(url) for url in POSTING_URLS], [build_job()])) == 1


def test_same_role_on_another_date_is_a_second_application():
    assert flag_jobs([build_job(applied_at=SEPTEMBER)], [build_job(applied_at=MARCH)]) == [True]


def test_rows_without_a_link_are_all_kept():
    assert flag_jobs([build_job(), build_job()]) == [True, True]


def test_careers_page_on_another_date_is_a_second_application():
    assert flag_jobs([build_job(CAREERS_URL, SEPTEMBER)], [build_job(CAREERS_URL, MARCH)]) == [True]


def test_careers_page_matches_a_stored_job_without_a_date():
    assert flag_jobs([build_job(CAREERS_URL, MARCH)], [build_job(CAREERS_URL, None)]) == [False]


@pytest.mark.parametrize("job_url", [BOARD_URL, POSTING_URLS[0]])
def test_posting_matches_on_another_date(job_url):
    assert flag_jobs([build_job(job_url, SEPTEMBER)], [build_job(job_url, MARCH)]) == [False]


@pytest.mark.parametrize("job_url", [None, CAREERS_URL, POSTING_URLS[0]])
def test_other_requisition_id_is_a_second_application(job_url):
    stored_job = build_job(job_url, notes="REQ-101")

    assert flag_jobs([build_job(job_url, notes="REQ-102")], [stored_job]) == [True]


def test_rows_that_differ_only_by_requisition_id_are_both_kept():
    jobs = [build_job(CAREERS_URL, notes=notes) for notes in ("REQ-101", "REQ-102")]

    assert flag_jobs(jobs) == [True, True]


def test_same_requisition_id_under_a_careers_page_matches_on_another_date():
    stored_job = build_job(CAREERS_URL, MARCH, notes="REQ-101")

    assert flag_jobs([build_job(CAREERS_URL, SEPTEMBER, notes="REQ-101")], [stored_job]) == [False]


@pytest.mark.parametrize(
    ("notes", "stored_notes"),
    [("REQ-101", ""), ("", "REQ-101"), ("Round 2 on 14 May", "Round 1 on 3 May")],
)
def test_notes_without_two_requisition_ids_do_not_separate_jobs(notes, stored_notes):
    assert flag_jobs([build_job(notes=notes)], [build_job(notes=stored_notes)]) == [False]


def test_row_without_a_requisition_id_leaves_the_stored_job_to_the_row_with_it():
    stored_job = build_job(applied_at=None, notes="REQ-101")

    assert flag_jobs([build_job(), build_job(notes="REQ-101")], [stored_job]) == [True, False]


job_lists = st.lists(
    st.builds(
        build_job,
        st.sampled_from([None, BOARD_URL, CAREERS_URL, *POSTING_URLS]),
        st.sampled_from([None, MARCH, SEPTEMBER]),
        st.sampled_from(["Analyst", "Lead"]),
        st.sampled_from(["", "REQ-101", "REQ-102"]),
    ),
    max_size=8,
)


@settings(max_examples=300, derandomize=True, deadline=None, database=None)
@given(job_lists, job_lists, st.randoms())
def test_second_import_adds_nothing_in_any_stored_order(jobs, initial_jobs, random):
    stored_jobs = [*initial_jobs, *compress(jobs, flag_jobs(jobs, initial_jobs))]
    random.shuffle(stored_jobs)

    assert not any(flag_jobs(jobs, stored_jobs))
