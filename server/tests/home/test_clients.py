from uuid import uuid4

import pytest
from sqlalchemy import event, update

from behalfly.core.dates import get_now
from behalfly.home.clients import list_clients
from behalfly.home.schemas import ClientFilters
from behalfly.home.service import get_team_home
from behalfly.users.models import Assignment, User

SORTED_NAMES = ["adam Smith", "Émile Zola", "José Núñez", "Zoe Park"]


@pytest.fixture(scope="module")
async def member_api(create_user, create_api):
    clients = [await create_user(name=name) for name in reversed(SORTED_NAMES)]
    return await create_api(await create_user(role="team", team_type="coach", clients=clients))


async def list_names(api, **params):
    return [item["name"] for item in (await api.get("/clients", params=params)).json()["items"]]


async def test_pages_list_assigned_clients_by_name(member_api, other_client):
    first_page = (await member_api.get("/clients", params={"limit": 3})).json()

    remaining_names = await list_names(member_api, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"]] + remaining_names == SORTED_NAMES


@pytest.mark.parametrize(
    ("search", "expected"),
    [("NUNEZ jo", ["José Núñez"]), ("Zoë", ["Zoe Park"]), ("%", []), ("_", [])],
)
async def test_search_matches_words_of_the_name(member_api, search, expected):
    assert await list_names(member_api, search=search) == expected


async def test_admin_finds_an_unassigned_client_by_email(admin_api, other_client):
    assert await list_names(admin_api, search=other_client.email) == [other_client.name]


async def test_deactivated_client_is_not_listed(recruiter_api, client, session_factory):
    async with session_factory.begin() as session:
        await session.execute(update(User).filter_by(id=client.id).values(deactivated_at=get_now()))

    assert await list_names(recruiter_api) == []


async def test_summary_has_the_week_unread_count_and_next_event(
    recruiter_api, client_api, create_application, send_text, book_event, tomorrow
):
    await create_application(status="interview")
    await send_text(client_api, "Any news?")
    meeting = await book_event(tomorrow)

    [summary] = (await recruiter_api.get("/clients")).json()["items"]

    assert (summary["sentThisWeek"], summary["interviewCount"], summary["unreadCount"]) == (1, 1, 1)
    assert summary["nextEvent"]["id"] == meeting["id"]


@pytest.mark.parametrize(("status", "expected"), [("planned", True), ("applied", False)])
async def test_client_is_new_until_something_is_sent(
    recruiter_api, client, create_application, status, expected
):
    await create_application(status=status)

    assert (await recruiter_api.get(f"/clients/{client.id}")).json()["isNew"] is expected


async def test_team_home_query_count_is_the_same_for_3_and_300_clients(
    create_user, session_factory
):
    async def count_queries(client_count):
        member = await create_user(role="team", team_type="recruiter")
        async with session_factory() as session:
            clients = [
                User(role="client", name="Client", email=f"{uuid4()}@example.com")
                for _ in range(client_count)
            ]
            session.add_all(clients)
            await session.flush()
            session.add_all(
                Assignment(client_id=client.id, team_member_id=member.id) for client in clients
            )
            await session.flush()

            executions = []
            connection = (await session.connection()).sync_connection
            event.listen(connection, "before_cursor_execute", lambda *args: executions.append(args))
            await get_team_home(session, member)
            await list_clients(session, member, ClientFilters(limit=100))
            return len(executions)

    assert await count_queries(3) == await count_queries(300) > 0
