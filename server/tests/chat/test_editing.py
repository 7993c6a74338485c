from datetime import datetime, timedelta

import pytest
import time_machine


def travel_after_sending(message, **duration):
    sent_at = datetime.fromisoformat(message["sentAt"])
    return time_machine.travel(sent_at + timedelta(**duration), tick=False)


async def modify_message(api, method, message, text="Edited"):
    return await api.request(method, f"/messages/{message['id']}", json={"text": text})


async def test_edit_replaces_the_text_and_records_the_time(client_api, send_message):
    message = await send_message(client_api)

    edited_message = (await modify_message(client_api, "PATCH", message)).json()

    assert edited_message["text"] == "Edited"
    assert edited_message["editedAt"] is not None


async def test_edit_with_the_same_text_changes_nothing(client_api, send_message):
    message = await send_message(client_api)

    response = await modify_message(client_api, "PATCH", message, message["text"])

    assert response.json() == message


async def test_edit_replaces_the_text_of_the_queued_push(
    client_api, recruiter, send_message, get_queued_pushes
):
    message = await send_message(client_api)

    await modify_message(client_api, "PATCH", message)

    assert [push.body for push in await get_queued_pushes(recruiter)] == ["Edited"]


async def test_edit_to_empty_text_returns_422(client_api, send_message):
    message = await send_message(client_api)

    assert (await modify_message(client_api, "PATCH", message, " ")).status_code == 422


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_change_at_the_end_of_the_window_succeeds(client_api, send_message, method):
    message = await send_message(client_api)

    with travel_after_sending(message, minutes=15, milliseconds=-1):
        response = await modify_message(client_api, method, message)

    assert response.status_code == 200


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_change_after_the_window_returns_403(client_api, send_message, method):
    message = await send_message(client_api)

    with travel_after_sending(message, minutes=15, milliseconds=1):
        response = await modify_message(client_api, method, message)

    assert (response.status_code, response.json()["code"]) == (403, "edit_window_expired")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_change_by_another_participant_returns_403(
    client_api, recruiter_api, send_message, method
):
    message = await send_message(client_api)

    assert (await modify_message(recruiter_api, method, message)).status_code == 403


@pytest.mark.parametrize(
    ("method", "event_type"), [("PATCH", "message.edited"), ("DELETE", "message.deleted")]
)
async def test_change_reaches_a_socket_on_another_api_instance(
    client_api, recruiter, send_message, open_socket, second_base_url, method, event_type
):
    socket = await open_socket(recruiter, second_base_url)
    message = await send_message(client_api)

    response = await modify_message(client_api, method, message)

    assert (await socket.receive_event(event_type))["message"] == response.json()


async def test_deletion_erases_the_text(client_api, send_message, list_messages):
    message = await send_message(client_api)

    await client_api.delete(f"/messages/{message['id']}")

    [deleted_message] = (await list_messages())["items"]
    assert (deleted_message["deleted"], deleted_message["text"]) == (True, "")


async def test_deletion_cancels_the_queued_push(
    client_api, recruiter, send_message, get_queued_pushes
):
    message = await send_message(client_api, "Deleted")
    await send_message(client_api, "Kept")

    await client_api.delete(f"/messages/{message['id']}")

    assert [push.body for push in await get_queued_pushes(recruiter)] == ["Kept"]


async def test_repeated_deletion_returns_the_same_message(client_api, send_message):
    message = await send_message(client_api)
    first_response = await client_api.delete(f"/messages/{message['id']}")

    second_response = await client_api.delete(f"/messages/{message['id']}")

    assert second_response.json() == first_response.json()


async def test_edit_of_a_deleted_message_returns_403(client_api, send_message):
    message = await send_message(client_api)
    await client_api.delete(f"/messages/{message['id']}")

    response = await modify_message(client_api, "PATCH", message)

    assert (response.status_code, response.json()["code"]) == (403, "message_deleted")
