import pytest

from behalfly.accounts.assignments import unassign_member

pytestmark = pytest.mark.usefixtures("client_token")


async def test_message_alert_is_grouped_by_conversation(client, queue_push, deliver_pushes):
    await queue_push(client, data={"type": "message", "conversationId": "c1", "messageId": "m1"})

    [(_, alert)] = await deliver_pushes()

    assert (alert.channel_id, alert.thread_id, alert.collapse_id) == ("messages", "c1", "m1")


async def test_other_alerts_use_the_updates_channel(client, queue_push, deliver_pushes):
    await queue_push(client, data={"type": "event", "eventId": "e1"})

    [(_, alert)] = await deliver_pushes()

    assert alert.channel_id == "updates"


@pytest.mark.parametrize("bulk_type", ["announcement", "progress"])
async def test_message_does_not_wait_for_an_earlier_bulk_push(
    client, queue_push, deliver_pushes, bulk_type
):
    await queue_push(client, data={"type": bulk_type})
    await queue_push(client, data={"type": "message"})

    assert [alert.data["type"] for _, alert in await deliver_pushes()] == ["message", bulk_type]


async def test_alert_data_names_the_recipient(client, queue_push, deliver_pushes):
    await queue_push(client, data={"type": "event", "eventId": "e1"})

    [(_, alert)] = await deliver_pushes()

    assert alert.data == {"type": "event", "eventId": "e1", "userId": str(client.id)}


async def test_alert_has_the_badge_count_of_the_recipient(client, queue_push, deliver_pushes):
    await queue_push(client)

    [(_, alert)] = await deliver_pushes(badge_counts={client.id: 7})

    assert alert.badge_count == 7


async def test_member_gets_no_queued_push_about_a_client_after_unassignment(
    session_factory,
    client,
    other_client,
    create_user,
    create_api,
    register_device,
    queue_push,
    deliver_pushes,
):
    member = await create_user(role="team", team_type="coach", clients=[client, other_client])
    await register_device(await create_api(member))
    await queue_push(member, "From the former client", client_id=client.id)
    await queue_push(member, "From the current client", client_id=other_client.id)

    async with session_factory.begin() as session:
        await unassign_member(session, client, member)

    assert [alert.body for _, alert in await deliver_pushes()] == ["From the current client"]


async def test_push_for_a_platform_without_credentials_is_dropped(
    client, queue_push, deliver_pushes, get_queued_pushes
):
    await queue_push(client)

    assert await deliver_pushes(platforms=[]) == []
    assert await get_queued_pushes(client) == []
