import asyncio
from uuid import uuid4

import pytest

from behalfly.auth.sessions import revoke_user_sessions
from behalfly.chat.schemas import MessageDetail
from behalfly.notifications.outbox import Push
from tests.support.chat import get_conversation, post_message


async def test_sent_message_matches_its_schema(client, client_api, send_message):
    message = MessageDetail.model_validate(await send_message(client_api, "  Hello  "))

    assert (message.text, message.sender_id, message.sequence) == ("Hello", client.id, 1)


async def test_text_is_returned_unchanged(client_api, send_message, list_messages):
    text = '"quotes" \\ %(name)s <b>\'; --\n\t日本語 👩‍💻'

    await send_message(client_api, text)

    assert (await list_messages())["items"][0]["text"] == text


@pytest.mark.parametrize(
    "text", ["", " \n", "a\x00b", "😀" * 4001], ids=["empty", "blank", "NUL", "too long"]
)
async def test_invalid_text_returns_422(client_api, conversation_id, text):
    response = await post_message(client_api, conversation_id, text)

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "text"


async def test_unknown_conversation_returns_404(client_api):
    assert (await post_message(client_api, uuid4())).status_code == 404


async def test_repeated_send_returns_the_stored_message(client_api, send_message, list_messages):
    message = await send_message(client_api)

    repeated_message = await send_message(client_api, "Other text", id=message["id"])

    assert repeated_message == message
    assert (await list_messages())["items"] == [message]


async def test_repeated_send_notifies_once(
    client_api, recruiter, send_message, open_socket, drain_events, get_queued_pushes
):
    socket = await open_socket(recruiter)
    message = await send_message(client_api)

    await send_message(client_api, "Other text", id=message["id"])

    assert len(await drain_events(socket, "message.new")) == 1
    assert [push.body for push in await get_queued_pushes(recruiter)] == ["Hello"]


async def test_concurrent_and_repeated_sends_get_gapless_sequences(
    client_api, recruiter_api, send_message, list_messages
):
    sends = [(api, str(uuid4())) for api in [client_api, recruiter_api] * 4]

    await asyncio.gather(*(send_message(api, id=message_id) for api, message_id in sends * 2))

    sequences = [message["sequence"] for message in (await list_messages())["items"]]
    assert sequences == [8, 7, 6, 5, 4, 3, 2, 1]


async def test_id_of_another_users_message_returns_409(client_api, other_client_api, send_message):
    message = await send_message(client_api, "Private")
    other_conversation = await get_conversation(other_client_api)

    response = await post_message(other_client_api, other_conversation["id"], id=message["id"])

    assert response.status_code == 409
    assert "Private" not in response.text


async def test_send_of_a_revoked_session_returns_401_and_stores_nothing(
    recruiter, recruiter_api, conversation_id, list_messages, session_factory
):
    async with session_factory.begin() as session:
        await revoke_user_sessions(session, recruiter.id)

    response = await post_message(recruiter_api, conversation_id)

    assert response.status_code == 401
    assert (await list_messages())["items"] == []


async def test_refused_send_queues_no_push(
    client, other_client_api, conversation_id, get_queued_pushes
):
    response = await post_message(other_client_api, conversation_id)

    assert response.status_code == 403
    assert await get_queued_pushes(client) == []


async def test_send_past_the_rate_limit_returns_429_and_stores_nothing(
    client_api, conversation_id, send_message, list_messages, settings, monkeypatch
):
    monkeypatch.setattr(settings, "max_messages_per_minute", 1)
    message = await send_message(client_api)

    response = await post_message(client_api, conversation_id)

    assert response.status_code == 429
    assert (await list_messages())["items"] == [message]


async def test_push_goes_to_the_participants_other_than_the_sender(
    client, recruiter, recruiter_api, conversation_id, send_message, get_queued_pushes
):
    message = await send_message(recruiter_api)

    data = {"type": "message", "conversationId": conversation_id, "messageId": message["id"]}
    assert await get_queued_pushes(client) == [Push("Priya Nair", "Hello", data, client.id)]
    assert await get_queued_pushes(recruiter) == []


async def test_longest_message_reaches_a_socket_on_another_api_instance(
    client, recruiter_api, conversation_id, send_message, open_socket, second_base_url
):
    socket = await open_socket(client, second_base_url)

    message = await send_message(recruiter_api, "😀" * 4000)

    assert await socket.receive_event("message.new") == {
        "type": "message.new",
        "clientId": str(client.id),
        "conversationId": conversation_id,
        "message": message,
    }


async def test_message_carries_a_document_version(client_api, send_message, upload_document):
    document = (await upload_document(title="Design roles")).json()

    message = await send_message(client_api, documentId=document["id"])

    assert message["document"] == {
        "id": document["id"],
        "kind": "resume",
        "title": "Design roles",
        "version": 1,
    }


async def test_another_clients_document_returns_422(other_client_api, upload_document):
    document = (await upload_document()).json()
    conversation = await get_conversation(other_client_api)

    response = await post_message(other_client_api, conversation["id"], documentId=document["id"])

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "documentId"
