import pytest


@pytest.fixture
def post_event(recruiter_api, client):
    async def post(api=recruiter_api, client=client, **fields):
        body = {"type": "meeting", "title": "Search review", "start": "2090-06-05T10:00:00Z"}
        return await api.post(f"/clients/{client.id}/events", json=body | fields)

    return post


@pytest.fixture
def book_event(post_event):
    async def book(**fields):
        response = await post_event(**fields)
        assert response.status_code == 201, response.text
        return response.json()

    return book
