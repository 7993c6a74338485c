"""Fixtures that create and read the `client` fixture's applications through the API."""

from itertools import count

import pytest


@pytest.fixture
def post_application(recruiter_api, client):
    company_numbers = count(1)

    async def post(**fields):
        defaults = {"company": f"Employer {next(company_numbers)}", "roleTitle": "Designer"}
        return await recruiter_api.post(
            f"/clients/{client.id}/applications", json=defaults | fields
        )

    return post


@pytest.fixture
def create_application(post_application):
    async def create(**fields):
        response = await post_application(**fields)
        assert response.status_code == 201, response.text
        return response.json()

    return create


@pytest.fixture
def post_status_change(recruiter_api):
    async def post(application, to):
        return await recruiter_api.post(
            f"/applications/{application['id']}/status-changes", json={"to": to}
        )

    return post


@pytest.fixture
def change_status(post_status_change):
    async def change(application, to):
        response = await post_status_change(application, to)
        assert response.status_code == 201, response.text
        return response.json()

    return change


@pytest.fixture
def post_revert(recruiter_api):
    async def post(application, change_id=None):
        change_id = change_id or application["revertibleChangeId"]
        return await recruiter_api.post(
            f"/applications/{application['id']}/status-changes/{change_id}/revert"
        )

    return post


@pytest.fixture
def patch_application(recruiter_api):
    async def patch(application, **fields):
        return await recruiter_api.patch(f"/applications/{application['id']}", json=fields)

    return patch


@pytest.fixture
def get_application(client_api):
    async def get(application):
        return (await client_api.get(f"/applications/{application['id']}")).json()

    return get


@pytest.fixture
def list_applications(client_api, client):
    async def get_page(**params):
        response = await client_api.get(f"/clients/{client.id}/applications", params=params)
        assert response.status_code == 200, response.text
        return response.json()

    return get_page


@pytest.fixture
def list_companies(list_applications):
    async def get_companies(**params):
        return [item["company"] for item in (await list_applications(**params))["items"]]

    return get_companies


@pytest.fixture
def exclude_companies(client_api, client):
    async def exclude(*companies):
        response = await client_api.patch(
            f"/clients/{client.id}/preferences", json={"excludedCompanies": companies}
        )
        assert response.status_code == 200, response.text

    return exclude


@pytest.fixture
def set_approval_requirement(client_api):
    async def set_requirement(is_required):
        response = await client_api.put(
            "/me/approval-requirement", json={"requiresApproval": is_required}
        )
        assert response.status_code == 200, response.text

    return set_requirement
