import asyncio

POSTING_URL = "https://www.linkedin.com/jobs/view/4100000001"
OTHER_POSTING_URL = "linkedin.com/jobs/search?currentJobId=4100000001"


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
