from datetime import date
from itertools import compress

from hypothesis import given, settings
from hypothesis import strategies as st

from behalfly.applications.import_matching import flag_new_jobs
from behalfly.applications.imports import ImportedApplication
from behalfly.applications.statuses import ApplicationStatus

BOARD_URL = "https://linkedin.com/jobs/view/1"
POSTING_URLS = ["https://example.com/1", "https://example.com/2"]
MARCH = date(2026, 3, 1)
SEPTEMBER = date(2026, 9, 1)


def build_job(job_url=None, applied_at=MARCH, role_title="Analyst"):
    status = ApplicationStatus.APPLIED
    return ImportedApplication("Acme", role_title, job_url, status, applied_at).identity


def flag_jobs(jobs, stored_jobs=()):
    return flag_new_jobs(jobs, stored_jobs, keep_repeats=False)


def test_board_posting_matches_under_another_name():
    assert flag_jobs([build_job(BOARD_URL, role_title="Lead")], [build_job(BOARD_URL)]) == [False]


def test_roles_that_share_a_careers_page_are_both_kept():
    jobs = [build_job("https://acme.com/careers", role_title=role) for role in ("Analyst", "Lead")]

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


job_lists = st.lists(
    st.builds(
        build_job,
        st.sampled_from([None, BOARD_URL, *POSTING_URLS]),
        st.sampled_from([None, MARCH, SEPTEMBER]),
        st.sampled_from(["Analyst", "Lead"]),
    ),
    max_size=8,
)


@settings(max_examples=100, derandomize=True, deadline=None, database=None)
@given(job_lists, job_lists, st.randoms())
def test_second_import_adds_nothing_in_any_stored_order(jobs, initial_jobs, random):
    stored_jobs = [*initial_jobs, *compress(jobs, flag_jobs(jobs, initial_jobs))]
    random.shuffle(stored_jobs)

    assert not any(flag_jobs(jobs, stored_jobs))
