from datetime import timedelta

import pytest
import time_machine

from behalfly.announcements.service import enqueue_start_pushes
from behalfly.core.dates import get_now


@pytest.fixture
def run_periodic_job(session_factory):
    async def run(elapsed_hours):
        with time_machine.travel(get_now() + timedelta(hours=elapsed_hours)):
            async with session_factory.begin() as session:
                await enqueue_start_pushes(session)

    return run


async def test_active_announcement_is_pushed_at_once(post_announcement, client, get_queued_pushes):
    await post_announcement("Workshop")

    [push] = await get_queued_pushes(client)
    assert (push.body, push.data) == ("Workshop", {"type": "announcement"})


async def test_author_gets_no_push(post_announcement, admin, get_queued_pushes):
    await post_announcement()

    assert await get_queued_pushes(admin) == []


async def test_scheduled_announcement_is_not_pushed_early(
    post_announcement, run_periodic_job, client, get_queued_pushes
):
    await post_announcement(start_hours=2)

    await run_periodic_job(elapsed_hours=1)

    assert await get_queued_pushes(client) == []


async def test_start_push_reaches_a_user_who_joined_after_posting(
    post_announcement, run_periodic_job, create_user, get_queued_pushes
):
    await post_announcement(start_hours=1)
    new_client = await create_user()

    await run_periodic_job(elapsed_hours=2)

    assert len(await get_queued_pushes(new_client)) == 1


async def test_later_runs_queue_no_further_push(
    post_announcement, run_periodic_job, create_user, get_queued_pushes
):
    await post_announcement()
    new_client = await create_user()

    await run_periodic_job(elapsed_hours=1)

    assert await get_queued_pushes(new_client) == []


async def test_ending_early_cancels_the_queued_push(
    post_announcement, admin_api, client, get_queued_pushes
):
    announcement = (await post_announcement()).json()

    await admin_api.post(f"/announcements/{announcement['id']}/end")

    assert await get_queued_pushes(client) == []
