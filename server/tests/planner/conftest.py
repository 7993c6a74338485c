import pytest


@pytest.fixture
def create_task(client_api):
    async def create(**fields):
        body = {"title": "Send portfolio", "due": "2090-06-05"} | fields
        response = await client_api.post("/tasks", json=body)
        assert response.status_code == 201, response.text
        return response.json()

    return create


@pytest.fixture
def create_goal(client_api):
    async def create(**fields):
        body = {"title": "Coffee chats", "target": 5, "periodEnd": "2090-06-30"} | fields
        response = await client_api.post("/goals", json=body)
        assert response.status_code == 201, response.text
        return response.json()

    return create
