import asyncio

from sqlalchemy import text

from behalfly.applications.duplicates import compute_lookup_keys, find_duplicate

POSTING_URL = "https://www.linkedin.com/jobs/view/4100000001"
OTHER_POSTING_URL = "linkedin.com/jobs/search?currentJobId=4100000001"

INSERT_5000_APPLICATIONS = text("""
    INSERT INTO applications (id, client_id, company, role_title, status, furthest_stage,
        created_on, updated_at, company_role_key, posting_key, search_text)
    SELECT gen_random_uuid(), :client_id, n, 'Designer', 'planned', 'planned',
        now(), now(), gen_random_uuid(), gen_random_uuid(), ''
    FROM generate_series(1, 5000) AS n
""")
SELECT_READ_ROW_COUNT = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables "
    "WHERE relname = 'applications'"
)


async def test_same_posting_under_another_url_returns_409_with_the_existing_application(
    create_application, post_application
):
    existing = await create_application(jobUrl=POSTING_URL)

    response = await post_application(jobUrl=OTHER_POSTING_URL)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_application")
    assert response.json()["existing"]["id"] == existing["id"]


async def test_same_company_and_role_returns_409(create_application, post_application):
    await create_application(company="Acme, Inc.", roleTitle="Product Designer")

    response = await post_application(company="ACME", roleTitle="product designer")

    assert response.status_code == 409


async def test_allow_duplicate_creates_the_application(create_application, post_application):
    await create_application(jobUrl=POSTING_URL)

    assert (await post_application(jobUrl=POSTING_URL, allowDuplicate=True)).status_code == 201


async def test_another_clients_application_is_not_a_duplicate(
    create_application, admin_api, other_client
):
    fields = {"company": "Acme", "roleTitle": "Designer", "jobUrl": POSTING_URL}
    await create_application(**fields)

    response = await admin_api.post(f"/clients/{other_client.id}/applications", json=fields)

    assert response.status_code == 201


async def test_simultaneous_saves_of_one_posting_create_one_application(post_application):
    responses = await asyncio.gather(*(post_application(jobUrl=POSTING_URL) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_edit_into_a_duplicate_returns_409(create_application, patch_application):
    await create_application(jobUrl=POSTING_URL)

    response = await patch_application(await create_application(), jobUrl=OTHER_POSTING_URL)

    assert response.json()["code"] == "duplicate_application"


async def test_accepted_duplicate_stays_editable(create_application, patch_application):
    await create_application(company="Acme")
    duplicate = await create_application(company="Acme", allowDuplicate=True)

    assert (await patch_application(duplicate, company="Acme Ltd")).status_code == 200


async def test_check_finds_a_duplicate_from_the_link_alone(
    create_application, recruiter_api, client
):
    existing = await create_application(jobUrl=POSTING_URL)

    response = await recruiter_api.get(
        f"/clients/{client.id}/application-check", params={"jobUrl": OTHER_POSTING_URL}
    )

    assert response.json()["duplicate"]["id"] == existing["id"]


async def test_check_for_a_new_job_reads_none_of_5000_applications(session_factory, client):
    keys = compute_lookup_keys("Acme", "Designer", POSTING_URL)
    async with session_factory() as session:
        await session.execute(INSERT_5000_APPLICATIONS, {"client_id": client.id})
        await session.execute(text("ANALYZE applications"))
        initial_count = await session.scalar(SELECT_READ_ROW_COUNT)

        await find_duplicate(session, client.id, keys)

        assert await session.scalar(SELECT_READ_ROW_COUNT) == initial_count
