from uuid import uuid4

import pytest

PDF_UPLOAD = {"file": ("brief.pdf", b"%PDF-1.7\nbrief\n%%EOF")}


async def get_conversation(api, section="general"):
    response = await api.get("/conversations", params={"section": section})
    [conversation] = response.json()["items"]
    return conversation


async def post_message(api, conversation_id, text="Hello", **fields):
    body = {"id": str(uuid4()), "text": text, **fields}
    return await api.post(f"/conversations/{conversation_id}/messages", json=body)


async def upload_attachment(api, conversation_id, files=PDF_UPLOAD):
    return await api.post(f"/conversations/{conversation_id}/attachments", files=files)


@pytest.fixture
async def conversation_id(client_api):
    """The id of the client's General conversation."""
    return (await get_conversation(client_api))["id"]


@pytest.fixture
def send_message(conversation_id):
    async def send(api, text="Hello", conversation_id=conversation_id, **fields):
        response = await post_message(api, conversation_id, text, **fields)
        assert response.status_code == 201, response.text
        return response.json()

    return send


@pytest.fixture
def send_attachment(conversation_id, send_message):
    async def send(api, files=PDF_UPLOAD):
        upload = await upload_attachment(api, conversation_id, files)
        return await send_message(api, "", attachmentRef=upload.json()["attachmentRef"])

    return send


@pytest.fixture
def list_messages(client_api, conversation_id):
    async def get_page(**params):
        path = f"/conversations/{conversation_id}/messages"
        return (await client_api.get(path, params=params)).json()

    return get_page
