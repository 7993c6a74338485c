import pytest


def assert_excluded(response):
    assert (response.status_code, response.json()["code"]) == (403, "company_excluded")


@pytest.fixture
async def planned_then_excluded(create_application, exclude_companies):
    application = await create_application(company="Meta")
    await exclude_companies("Meta")
    return application


async def test_excluded_company_cannot_be_added(exclude_companies, post_application):
    await exclude_companies("Société Générale")

    assert_excluded(await post_application(company="SOCIETE GENERALE S.A."))


async def test_exclusion_is_not_a_substring_match(exclude_companies, post_application):
    await exclude_companies("Meta")

    assert (await post_application(company="Metabase")).status_code == 201


async def test_quoted_name_with_a_comma_does_not_exclude_its_first_word(
    exclude_companies, post_application
):
    await exclude_companies("“Skidmore, Owings & Merrill”")

    assert (await post_application(company="Skidmore")).status_code == 201


async def test_list_in_one_entry_excludes_each_company(exclude_companies, post_application):
    await exclude_companies("Google, Meta")

    assert_excluded(await post_application(company="Meta Inc"))


async def test_application_cannot_be_renamed_to_an_excluded_company(
    exclude_companies, create_application, patch_application
):
    await exclude_companies("Meta")

    assert_excluded(await patch_application(await create_application(), company="Meta, Inc."))


async def test_excluded_application_cannot_move_forward(planned_then_excluded, post_status_change):
    assert_excluded(await post_status_change(planned_then_excluded, "applied"))


async def test_excluded_application_can_be_withdrawn(planned_then_excluded, post_status_change):
    assert (await post_status_change(planned_then_excluded, "withdrawn")).status_code == 201


async def test_excluded_application_keeps_editable_notes(planned_then_excluded, patch_application):
    assert (await patch_application(planned_then_excluded, notes="On hold")).status_code == 200


async def test_detail_offers_no_forward_move(planned_then_excluded, get_application):
    application = await get_application(planned_then_excluded)

    assert application["sendBlocker"] == "company_excluded"
    assert application["nextStatuses"] == ["rejected", "withdrawn"]


async def test_application_sent_before_the_exclusion_can_progress(
    create_application, exclude_companies, post_status_change
):
    application = await create_application(company="Meta", status="applied")
    await exclude_companies("Meta")

    assert (await post_status_change(application, "interview")).status_code == 201


async def test_check_reports_an_excluded_company(exclude_companies, recruiter_api, client):
    await exclude_companies("Meta")

    response = await recruiter_api.get(
        f"/clients/{client.id}/application-check", params={"company": "meta inc"}
    )

    assert response.json() == {"isCompanyExcluded": True, "duplicate": None}
