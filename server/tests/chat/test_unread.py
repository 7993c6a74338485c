import asyncio

import pytest

from behalfly.chat.unread import count_unread_by_client, get_unread_totals
from tests.support.chat import get_conversation


@pytest.fixture
def mark_read(conversation_id):
    async def put_read_mark(api, sequence=None):
        body = None if sequence is None else {"lastReadSequence": sequence}
        response = await api.put(f"/conversations/{conversation_id}/read-mark", json=body)
        assert response.status_code == 204, response.text

    return put_read_mark


async def get_unread_count(api):
    return (await get_conversation(api))["unreadCount"]


async def test_message_is_unread_for_everyone_but_its_sender(
    client_api, recruiter_api, coach_api, send_message
):
    await send_message(recruiter_api)

    counts = [await get_unread_count(api) for api in (client_api, coach_api, recruiter_api)]
    assert counts == [1, 1, 0]


async def test_sending_leaves_earlier_messages_unread(client_api, recruiter_api, send_message):
    await send_message(recruiter_api)

    await send_message(client_api)

    assert await get_unread_count(client_api) == 1


async def test_read_mark_leaves_later_messages_of_others_unread(
    client_api, recruiter_api, send_message, mark_read
):
    for api in (recruiter_api, client_api, recruiter_api):
        await send_message(api)

    await mark_read(client_api, 1)

    assert await get_unread_count(client_api) == 1


async def test_read_mark_never_moves_backward(client_api, recruiter_api, send_message, mark_read):
    for _ in range(2):
        await send_message(recruiter_api)
    await mark_read(client_api, 2)

    await mark_read(client_api, 1)

    assert await get_unread_count(client_api) == 0


async def test_read_mark_does_not_cover_future_messages(
    client_api, recruiter_api, send_message, mark_read
):
    await send_message(recruiter_api)
    await mark_read(client_api)

    await send_message(recruiter_api)

    assert await get_unread_count(client_api) == 1


async def test_deleting_an_unread_message_lowers_the_count(client_api, recruiter_api, send_message):
    message = await send_message(recruiter_api)
    await send_message(recruiter_api)

    await recruiter_api.delete(f"/messages/{message['id']}")

    assert [await get_unread_count(api) for api in (client_api, recruiter_api)] == [1, 0]


async def test_deleting_a_read_message_keeps_the_count(
    client_api, recruiter_api, send_message, mark_read
):
    message = await send_message(recruiter_api)
    await mark_read(client_api)
    await send_message(recruiter_api)

    await recruiter_api.delete(f"/messages/{message['id']}")

    assert await get_unread_count(client_api) == 1


async def test_count_equals_the_unread_messages_after_concurrent_writes(
    client_api, recruiter_api, send_message, mark_read
):
    messages = [await send_message(recruiter_api) for _ in range(6)]

    await asyncio.gather(
        *(recruiter_api.delete(f"/messages/{message['id']}") for message in messages[::2] * 2),
        *(mark_read(client_api, sequence) for sequence in range(1, 5)),
        *(send_message(api) for api in [client_api, recruiter_api] * 2),
    )

    # Message 6 and the recruiter's two new messages.
    assert await get_unread_count(client_api) == 3


async def test_total_covers_conversations_outside_the_page(client_api, recruiter_api, send_message):
    resume_updates = await get_conversation(client_api, "resume_updates")
    await send_message(recruiter_api)
    await send_message(recruiter_api, conversation_id=resume_updates["id"])

    response = await client_api.get("/conversations", params={"limit": 1})

    assert response.json()["unreadTotal"] == 2


async def test_empty_page_has_the_total(client_api, recruiter_api, other_client, send_message):
    await send_message(recruiter_api)

    page = (await client_api.get(f"/conversations?clientId={other_client.id}")).json()

    assert (page["items"], page["unreadTotal"]) == ([], 1)


async def test_totals_of_several_users_are_separate(
    client, recruiter, admin, recruiter_api, send_message, session_factory
):
    await send_message(recruiter_api)

    async with session_factory() as session:
        totals = await get_unread_totals(session, [client.id, recruiter.id, admin.id])

    assert totals == {client.id: 1, recruiter.id: 0, admin.id: 0}


async def test_counts_by_client_include_zeros(
    client, other_client, client_api, create_user, send_message, session_factory
):
    member = await create_user(role="team", team_type="coach", clients=[client, other_client])
    await send_message(client_api)

    async with session_factory() as session:
        counts = await count_unread_by_client(session, member.id, [client.id, other_client.id])

    assert counts == {client.id: 1, other_client.id: 0}


async def test_read_mark_reaches_a_socket_on_another_api_instance(
    client,
    client_api,
    recruiter,
    recruiter_api,
    send_message,
    mark_read,
    open_socket,
    second_base_url,
):
    socket = await open_socket(recruiter, second_base_url)
    await send_message(recruiter_api)

    await mark_read(client_api)

    event = await socket.receive_event("read")
    assert (event["userId"], event["lastReadSequence"]) == (str(client.id), 1)
