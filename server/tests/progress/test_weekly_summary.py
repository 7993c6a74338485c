import pytest

from behalfly.progress.weekly_summary import enqueue_weekly_summaries

MONDAY_MORNING = "2026-03-09T08:05:00+13:00"


@pytest.fixture
def run_summary_job(session_factory, time_machine, get_queued_pushes, client):
    """Run the job at `instant` and return the client's queued summaries."""

    async def run(instant):
        time_machine.move_to(instant)
        async with session_factory.begin() as session:
            await enqueue_weekly_summaries(session)
        pushes = await get_queued_pushes(client)
        return [push.body for push in pushes if push.data["type"] == "progress"]

    return run


async def test_summary_counts_last_week(recruiter_api, client, send_application, run_summary_job):
    await recruiter_api.put(f"/clients/{client.id}/weekly-target", json={"weeklyTarget": 5})
    await send_application("offer", appliedAt="2026-03-01")
    await send_application("interview", "rejected")
    await send_application()

    assert await run_summary_job(MONDAY_MORNING) == [
        "Last week: 2 applications sent (target 5), 1 new interview, 1 offer."
    ]


async def test_summary_omits_a_reverted_change(send_application, post_revert, run_summary_job):
    await post_revert(await send_application("interview"))

    assert await run_summary_job(MONDAY_MORNING) == ["Last week: 1 application sent."]


async def test_repeated_runs_queue_one_summary(run_summary_job):
    await run_summary_job(MONDAY_MORNING)

    assert len(await run_summary_job("2026-03-09T09:05:00+13:00")) == 1


@pytest.mark.parametrize(
    "instant",
    [
        pytest.param("2026-03-09T07:55:00+13:00", id="early on Monday"),
        pytest.param("2026-03-09T08:05:00+00:00", id="Monday morning in UTC"),
        pytest.param("2026-03-10T08:05:00+13:00", id="Tuesday"),
        pytest.param("2025-12-29T08:05:00+13:00", id="before the client joined"),
    ],
)
async def test_no_summary_at_other_times(run_summary_job, instant):
    assert await run_summary_job(instant) == []
