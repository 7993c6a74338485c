import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from behalfly.applications.job_urls import has_posting_id, normalize_job_url

POSTING_UUID = "0b1c2d3e-4f50-4a6b-8c7d-9e0f1a2b3c4d"
WORKDAY_HOST = "https://acme.wd5.myworkdayjobs.com"

EQUIVALENT_URLS = {
    "linkedin": [
        "http://www.linkedin.com/jobs/view/4100000001",
        "https://uk.linkedin.com/jobs/view/designer-2-at-acme-4100000001/?refId=abc",
        "https://de.linkedin.com/jobs/view/entwickler-m%2Fw%2Fd-at-acme-4100000001",
        "https://www.linkedin.com/comm/jobs/view/4100000001?trk=email",
        "https://www.linkedin.com/jobs/search/?keywords=design&currentJobId=4100000001",
    ],
    "indeed": [
        "https://www.indeed.com/viewjob?jk=5f2a9c1e7b3d4a60",
        "https://uk.indeed.com/jobs?q=designer&vjk=5f2a9c1e7b3d4a60",
        "https://www.indeed.co.uk/viewjob?jk=5f2a9c1e7b3d4a60&from=serp",
        "https://indeed.de/viewjob?jk=5f2a9c1e7b3d4a60",
    ],
    "greenhouse": [
        "https://boards.greenhouse.io/acme/jobs/5700000001",
        "https://job-boards.greenhouse.io/acme/jobs/5700000001#app",
        "https://boards.greenhouse.io/embed/job_app?for=acme&token=5700000001",
        "https://acme.example/careers?gh_jid=5700000001",
    ],
    "lever": [
        f"https://jobs.lever.co/acme/{POSTING_UUID}",
        f"https://jobs.lever.co/acme/{POSTING_UUID.upper()}/apply",
    ],
    "ashby": [
        f"https://jobs.ashbyhq.com/acme/{POSTING_UUID}",
        f"https://jobs.ashbyhq.com/acme/{POSTING_UUID}/application",
    ],
    "workday": [
        f"{WORKDAY_HOST}/Careers/job/London/Product-Designer_R123",
        f"{WORKDAY_HOST}/en-US/External_Careers/job/London/Product-Designer_R123/apply",
        f"{WORKDAY_HOST}/de-DE/Careers/job/Product-Designer_R123/apply/applyManually",
        f"{WORKDAY_HOST}/Careers/job/New-York%2FRemote/Designer_R123",
        "https://wd1.myworkdaysite.com/en-US/recruiting/acme/Careers/job/UK/Designer_R123/apply",
        f"{WORKDAY_HOST}/Careers/details/Product-Designer_R123?q=designer",
    ],
    "fragment route": [
        "https://example.com/#/jobs/1",
        "https://example.com/#/jobs/1/?utm_source=x",
    ],
    "other": [
        "https://careers.example.com/jobs?id=17&team=design&gad_campaignid=1&srsltid=2&trid=3",
        "https://careers.example.com/jobs?id=17&team=design",
        "http://WWW.careers.example.com/jobs/?team=design&id=17&utm_source=x&gclid=1&trk=2",
    ],
}


@pytest.mark.parametrize("site", EQUIVALENT_URLS)
def test_urls_of_one_posting_have_the_same_key(site):
    assert len({normalize_job_url(url) for url in EQUIVALENT_URLS[site]}) == 1


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("https://example.com/jobs?id=1", "https://example.com/jobs?id=2"),
        ("https://example.com/jobs?ref=1", "https://example.com/jobs?ref=2"),
        ("https://example.com/jobs?101", "https://example.com/jobs?102"),
        ("https://example.com/#/jobs/1", "https://example.com/#/jobs/2"),
        ("https://example.com/j/aB", "https://example.com/j/Ab"),
        ("https://linkedin.com/jobs/view/1", "https://notlinkedin.com/jobs/view/1"),
        ("https://linkedin.com/jobs/view/1", "https://boards.greenhouse.io/acme/jobs/1"),
        (
            f"{WORKDAY_HOST}/Careers/job/Designer_R123",
            "https://globex.wd5.myworkdayjobs.com/Careers/job/Designer_R123",
        ),
        (
            f"{WORKDAY_HOST}/Careers/job/UK_London/Designer_JR_1",
            f"{WORKDAY_HOST}/Careers/job/UK_London/Designer_REQ_1",
        ),
    ],
)
def test_different_postings_have_different_keys(first, second):
    assert normalize_job_url(first) != normalize_job_url(second)


property_settings = settings(max_examples=60, derandomize=True, deadline=None, database=None)
slugs = st.text("abcdefghij0123456789-", min_size=1, max_size=20)
posting_ids = st.integers(min_value=1, max_value=10**12)
url_templates = st.sampled_from(
    [
        "linkedin.com/jobs/view/{slug}-{id}?",
        "indeed.com/viewjob?jk={id}",
        "boards.greenhouse.io/{slug}/jobs/{id}?",
        "acme.wd1.myworkdayjobs.com/Careers/job/{slug}_R{id}?",
        "example.com/{slug}/{id}?",
        "example.com/{slug}?job={id}",
    ]
)


@property_settings
@given(url_templates, slugs, posting_ids, st.sampled_from(["utm_medium", "gclid", "fbclid", "trk"]))
def test_scheme_www_slash_and_tracking_never_change_the_key(template, slug, posting_id, parameter):
    address = template.format(slug=slug, id=posting_id)
    decorated_url = f"http://www.{address.replace('?', '/?')}&{parameter}={slug}"

    assert normalize_job_url(decorated_url) == normalize_job_url(f"https://{address}")


@property_settings
@given(url_templates, slugs, st.sets(posting_ids, min_size=2, max_size=5))
def test_distinct_posting_ids_never_share_a_key(template, slug, distinct_ids):
    urls = [f"https://{template.format(slug=slug, id=posting_id)}" for posting_id in distinct_ids]

    assert len({normalize_job_url(url) for url in urls}) == len(distinct_ids)


@property_settings
@given(st.sampled_from([url for urls in EQUIVALENT_URLS.values() for url in urls]), st.text())
def test_arbitrary_text_after_the_host_yields_an_encodable_key(url, suffix):
    assert normalize_job_url(url + suffix).encode()


@pytest.mark.parametrize(
    "job_url",
    [
        "https://linkedin.com/jobs/view/designer-41",
        "https://careers.example.com/jobs/17",
        "https://example.com/en/jobs/2812345/designer",
        "https://example.com/careers/designer-7440000",
        "https://example.com/careers?jobId=A17",
    ],
)
def test_url_of_one_posting_has_a_posting_id(job_url):
    assert has_posting_id(job_url)


@pytest.mark.parametrize(
    "job_url",
    [
        "https://example.com",
        "https://example.com/careers?page=2",
        "https://example.com/graduates/2026",
        "https://acme.wd5.myworkdayjobs.com/en-US/External",
        "https://acme.taleo.net/careersection/2/jobsearch.ftl",
        "https://linkedin.com/company/1234567",
    ],
)
def test_careers_page_has_no_posting_id(job_url):
    assert not has_posting_id(job_url)
