from uuid import uuid4

import pytest
from sqlalchemy import ARRAY, JSON, Uuid, literal

from behalfly.accounts.events import AssignmentUpdated
from behalfly.realtime.publishing import (
    build_publish_statement,
    publish_to_all,
    publish_to_client,
    publish_to_users,
)


@pytest.fixture
def event(client):
    return AssignmentUpdated(client_id=client.id, team_member_id=uuid4(), is_assigned=True)


async def test_client_event_reaches_the_client_the_team_and_admins(
    client, recruiter, admin, open_socket, session_factory, drain_events, event
):
    sockets = [await open_socket(user) for user in (client, recruiter, admin)]

    async with session_factory.begin() as session:
        await publish_to_client(session, client.id, event)

    for socket in sockets:
        assert event.model_dump(mode="json") in await drain_events(socket, event.type)


async def test_client_event_does_not_reach_users_without_access(
    client, other_client, unassigned_member, open_socket, session_factory, drain_events, event
):
    sockets = [await open_socket(user) for user in (other_client, unassigned_member)]

    async with session_factory.begin() as session:
        await publish_to_client(session, client.id, event)

    assert [await drain_events(socket, event.type) for socket in sockets] == [[], []]


async def test_broadcast_reaches_every_api_instance(
    other_client, open_socket, second_base_url, session_factory, event
):
    sockets = [await open_socket(other_client), await open_socket(other_client, second_base_url)]

    async with session_factory.begin() as session:
        await publish_to_all(session, event)

    for socket in sockets:
        assert await socket.receive_event(event.type) == event.model_dump(mode="json")


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    client, open_socket, session_factory, drain_events, event
):
    socket = await open_socket(client)

    async with session_factory() as session:
        await publish_to_users(session, [client.id], event)
        await session.rollback()

    assert await drain_events(socket, event.type) == []


async def test_event_with_2000_recipients_is_sent_once(
    client, open_socket, session_factory, drain_events, event
):
    socket = await open_socket(client)

    async with session_factory.begin() as session:
        await publish_to_users(session, [client.id, *(uuid4() for _ in range(1999))], event)

    assert await drain_events(socket, event.type) == [event.model_dump(mode="json")]


async def test_statement_publishes_from_sql(client, open_socket, session_factory, event):
    socket = await open_socket(client)
    statement = build_publish_statement(
        literal([client.id], ARRAY(Uuid)), literal(event.model_dump(mode="json"), JSON)
    )

    async with session_factory.begin() as session:
        await session.execute(statement)

    assert await socket.receive_event(event.type) == event.model_dump(mode="json")
