from datetime import timedelta
from uuid import uuid4

import pytest

from behalfly.core.dates import get_now


@pytest.fixture
def book_event(recruiter_api, client):
    async def book(start, **fields):
        defaults = {"type": "meeting", "title": "Weekly call", "start": start.isoformat()}
        response = await recruiter_api.post(f"/clients/{client.id}/events", json=defaults | fields)
        assert response.status_code == 201, response.text
        return response.json()

    return book


@pytest.fixture
def tomorrow():
    return get_now() + timedelta(days=1)


@pytest.fixture
def send_text(client_api, recruiter):
    async def send(api, text, section="general"):
        conversations = (await client_api.get("/conversations")).json()["items"]
        [conversation_id] = [item["id"] for item in conversations if item["section"] == section]
        response = await api.post(
            f"/conversations/{conversation_id}/messages", json={"id": str(uuid4()), "text": text}
        )
        assert response.status_code == 201, response.text

    return send
