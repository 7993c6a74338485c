import pytest
from sqlalchemy import delete, update

from behalfly.chat.unanswered import list_unanswered_conversations
from behalfly.core.dates import get_now
from behalfly.users.models import User
from tests.support.chat import get_conversation


async def get_participant_names(api, section):
    conversation = await get_conversation(api, section)
    return {participant["name"] for participant in conversation["participants"]}


async def test_general_has_every_assigned_member(client, client_api, recruiter, writer, admin):
    names = await get_participant_names(client_api, "general")

    assert names == {client.name, recruiter.name, writer.name}


async def test_resume_updates_has_only_the_writers(client, client_api, recruiter, writer):
    assert await get_participant_names(client_api, "resume_updates") == {client.name, writer.name}


async def test_resume_updates_has_every_member_while_no_writer_is_active(
    client, client_api, recruiter, writer, session_factory
):
    async with session_factory.begin() as session:
        await session.execute(update(User).filter_by(id=writer.id).values(deactivated_at=get_now()))

    names = await get_participant_names(client_api, "resume_updates")

    assert names == {client.name, recruiter.name}


async def test_assigned_member_outside_resume_updates_learns_nothing_of_it(
    client_api,
    recruiter,
    recruiter_api,
    writer,
    send_message,
    open_socket,
    drain_events,
    get_queued_pushes,
):
    conversation = await get_conversation(client_api, "resume_updates")
    socket = await open_socket(recruiter)

    await send_message(client_api, conversation_id=conversation["id"])

    response = await recruiter_api.get(f"/conversations/{conversation['id']}/messages")
    assert response.status_code == 403
    assert await drain_events(socket, "message.new") == []
    assert await get_queued_pushes(recruiter) == []


async def test_unassigned_admin_cannot_read_a_conversation(admin_api, conversation_id):
    assert (await admin_api.get(f"/conversations/{conversation_id}/messages")).status_code == 403


async def test_list_pages_from_the_newest_message_to_empty_conversations(
    client, other_client, client_api, other_client_api, create_user, create_api, send_message
):
    member = await create_user(role="team", team_type="coach", clients=[client, other_client])
    member_api = await create_api(member)
    other_conversation = await get_conversation(other_client_api)
    await send_message(client_api, "Older")
    await send_message(other_client_api, "Newer", conversation_id=other_conversation["id"])

    first_page = (await member_api.get("/conversations", params={"limit": 3})).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await member_api.get("/conversations", params=params)).json()

    last_messages = [item["lastMessage"] for item in first_page["items"] + second_page["items"]]
    texts = [message and message["text"] for message in last_messages]
    assert texts == ["Newer", "Older", None, None]


async def test_client_filter_does_not_widen_access(client, unassigned_member_api):
    response = await unassigned_member_api.get("/conversations", params={"clientId": client.id})

    assert response.json()["items"] == []


async def test_deleting_a_client_removes_their_conversations(
    client,
    client_api,
    writer_api,
    send_message,
    send_attachment,
    upload_document,
    session_factory,
):
    await send_message(client_api, documentId=(await upload_document()).json()["id"])
    await send_attachment(writer_api)

    async with session_factory.begin() as session:
        await session.execute(delete(User).filter_by(id=client.id))

    assert (await writer_api.get("/conversations")).json()["items"] == []


@pytest.fixture
def list_unanswered_previews(recruiter, session_factory):
    async def list_previews():
        async with session_factory() as session:
            conversations = await list_unanswered_conversations(session, recruiter.id, limit=10)
        return [conversation.preview for conversation in conversations]

    return list_previews


async def test_clients_latest_message_is_unanswered(
    client_api, recruiter_api, send_message, list_unanswered_previews
):
    await send_message(recruiter_api)
    await send_message(client_api, "Any news?")

    assert await list_unanswered_previews() == ["Any news?"]


async def test_teammates_reply_answers_the_client(
    client_api, coach_api, send_message, list_unanswered_previews
):
    await send_message(client_api, "Any news?")
    await send_message(coach_api)

    assert await list_unanswered_previews() == []


async def test_deleted_reply_is_no_answer(
    client_api, coach_api, send_message, send_attachment, list_unanswered_previews
):
    await send_attachment(client_api)
    reply = await send_message(coach_api)

    await coach_api.delete(f"/messages/{reply['id']}")

    assert await list_unanswered_previews() == ["brief.pdf"]
