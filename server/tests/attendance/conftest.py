from uuid import uuid4

import pytest

from behalfly.attendance.offices import create_office


@pytest.fixture
async def office(session_factory):
    name = f"Office {uuid4()}"
    async with session_factory.begin() as session:
        await create_office(session, name)
    return name


@pytest.fixture
async def member(create_user):
    return await create_user(role="team", team_type="recruiter", timezone="America/Los_Angeles")


@pytest.fixture
async def member_api(create_api, member, time_machine):
    time_machine.move_to("2027-03-01T20:00:00-08:00")
    return await create_api(member)


@pytest.fixture
def check_in(member_api, office):
    async def post_check_in():
        return (await member_api.post("/attendance/check-in", json={"office": office})).json()

    return post_check_in
