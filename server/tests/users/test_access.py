from uuid import uuid4

import pytest

from behalfly.accounts.service import deactivate_user
from behalfly.core.errors import NotFoundError
from behalfly.users.access import (
    require_client_access,
    select_accessible_client_ids,
    select_audience_ids,
)


async def test_audience_is_exactly_the_users_with_access(
    client, other_client, recruiter, unassigned_member, admin, session_factory
):
    users = [client, other_client, recruiter, unassigned_member, admin]

    async with session_factory() as session:
        audience_ids = set(await session.scalars(select_audience_ids(client.id)))
        users_with_access = [
            user
            for user in users
            if client.id in (await session.scalars(select_accessible_client_ids(user))).all()
        ]

    assert users_with_access == [client, recruiter, admin]
    assert [user for user in users if user.id in audience_ids] == users_with_access


async def test_audience_excludes_a_deactivated_member(client, recruiter, session_factory):
    async with session_factory() as session:
        await deactivate_user(session, await session.merge(recruiter))

        assert recruiter.id not in (await session.scalars(select_audience_ids(client.id))).all()


async def test_id_that_is_not_a_clients_raises_not_found(admin, recruiter, session_factory):
    async with session_factory() as session:
        for client_id in (uuid4(), recruiter.id):
            with pytest.raises(NotFoundError):
                await require_client_access(session, admin, client_id)
