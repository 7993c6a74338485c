import pytest


@pytest.fixture
def import_file(recruiter_api, client):
    async def upload(content, api=recruiter_api, client=client, **fields):
        return await api.post(
            f"/clients/{client.id}/application-imports",
            files={"file": ("jobs.csv", content.encode() if isinstance(content, str) else content)},
            data=fields,
        )

    return upload


@pytest.fixture
def list_details(admin_api, client):
    async def fetch_details(client=client):
        page = (await admin_api.get(f"/clients/{client.id}/applications")).json()
        details = [await admin_api.get(f"/applications/{item['id']}") for item in page["items"]]
        return sorted((detail.json() for detail in details), key=lambda each: each["company"])

    return fetch_details
