import pytest


async def test_latest_change_is_listed_first(create_application, change_status, list_companies):
    first = await create_application(company="First")
    await create_application(company="Second")

    await change_status(first, "applied")

    assert await list_companies() == ["First", "Second"]


async def test_pages_hold_each_application_once(create_application, list_applications):
    expected_ids = [(await create_application())["id"] for _ in range(3)][::-1]

    first_page = await list_applications(limit=2)
    last_page = await list_applications(limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
    assert (first_page["totalCount"], last_page["nextCursor"]) == (3, None)


async def test_date_range_is_inclusive(create_application, list_companies):
    for applied_at in ["2026-03-31", "2026-04-01", "2026-05-31", "2026-06-01"]:
        await create_application(company=applied_at, status="applied", appliedAt=applied_at)

    companies = await list_companies(**{"from": "2026-04-01", "to": "2026-05-31"})

    assert companies == ["2026-05-31", "2026-04-01"]


async def test_search_matches_words_of_company_and_role_without_case_or_accents(
    create_application, list_companies
):
    await create_application(company="Café Étoile", roleTitle="Service Designer")
    await create_application(company="Cafe Nero", roleTitle="Analyst")

    assert await list_companies(search="design CAFE") == ["Café Étoile"]


async def test_search_treats_wildcards_as_text(create_application, list_companies):
    await create_application(company="100% Design")
    await create_application(company="1000 Design")

    assert await list_companies(search="100%") == ["100% Design"]


async def test_each_count_equals_its_filtered_list(
    client_api, client, create_application, change_status, list_companies
):
    for status in ["planned", "applied", "applied", "offer"]:
        await create_application(status=status)
    await create_application(requestApproval=True)
    await change_status(await create_application(requestApproval=True), "withdrawn")

    counts = (await client_api.get(f"/clients/{client.id}/application-counts")).json()

    assert counts.pop("total") == len(await list_companies()) == 6
    assert counts.pop("awaitingApproval") == len(await list_companies(approval="pending")) == 1
    assert counts == {status: len(await list_companies(status=status)) for status in counts}


@pytest.mark.parametrize(
    ("params", "field"),
    [
        ({"cursor": "not-a-cursor"}, "cursor"),
        ({"from": "2026-05-02", "to": "2026-05-01"}, "to"),
        ({"from": "2026-13-01"}, "from"),
        ({"search": "a\x00"}, "search"),
    ],
)
async def test_invalid_filter_returns_422_with_its_name(client_api, client, params, field):
    response = await client_api.get(f"/clients/{client.id}/applications", params=params)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)
