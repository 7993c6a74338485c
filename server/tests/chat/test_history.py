import pytest
from sqlalchemy import update

from behalfly.chat.models import Conversation


@pytest.fixture
def list_changes(client_api, conversation_id):
    async def get_changes(after_revision):
        path = f"/conversations/{conversation_id}/message-changes"
        response = await client_api.get(path, params={"afterRevision": after_revision})
        return response.json()["items"]

    return get_changes


def get_texts(messages):
    return [message["text"] for message in messages]


async def test_new_conversation_has_an_empty_page(client, list_messages):
    assert await list_messages() == {"items": [], "nextCursor": None, "clientId": str(client.id)}


async def test_cursor_continues_without_overlap_after_a_new_message(
    client_api, send_message, list_messages
):
    for text in "abcd":
        await send_message(client_api, text)
    first_page = await list_messages(limit=2)
    await send_message(client_api, "e")

    second_page = await list_messages(limit=2, cursor=first_page["nextCursor"])

    assert get_texts(first_page["items"] + second_page["items"]) == ["d", "c", "b", "a"]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("field", "value"), [("cursor", "abc"), ("cursor", 0), ("cursor", 2**31), ("limit", 101)]
)
async def test_invalid_page_parameter_is_named(list_messages, field, value):
    assert (await list_messages(**{field: value}))["fields"][0]["field"] == field


async def test_changes_hold_the_later_sends_edits_and_deletions(
    client_api, send_message, list_changes
):
    edited, deleted, unchanged = [await send_message(client_api, text) for text in "abc"]
    await client_api.patch(f"/messages/{edited['id']}", json={"text": "edited"})
    await client_api.delete(f"/messages/{deleted['id']}")
    await send_message(client_api, "new")

    assert get_texts(await list_changes(unchanged["revision"])) == ["new", "", "edited"]


async def test_more_than_a_page_of_changes_is_null(conversation_id, session_factory, list_changes):
    async with session_factory.begin() as session:
        await session.execute(
            update(Conversation).filter_by(id=conversation_id).values(last_revision=101)
        )

    assert await list_changes(1) == []
    assert await list_changes(0) is None


async def test_changes_after_an_unknown_revision_are_null(list_changes):
    assert await list_changes(1) is None
