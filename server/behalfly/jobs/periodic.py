"""Every job that the worker runs. Each one is safe to repeat and to run on several workers."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.announcements.service import enqueue_start_pushes
from behalfly.auth.cleanup import delete_expired_credentials
from behalfly.chat.unread import get_unread_totals
from behalfly.core.database import SessionFactory
from behalfly.files.cleanup import delete_unused_files
from behalfly.gateways import WorkerGateways
from behalfly.jobs.celery_app import PeriodicJob
from behalfly.notifications.dispatch import SEND_TIMEOUT_SECONDS
from behalfly.notifications.mail_delivery import send_due_mail
from behalfly.notifications.outbox import delete_expired_idempotency_keys
from behalfly.notifications.push_delivery import PushDelivery
from behalfly.progress.weekly_summary import enqueue_weekly_summaries
from behalfly.rate_limits.service import delete_expired_windows
from behalfly.realtime.checkpoints import delete_expired_checkpoints

OUTBOX_INTERVAL = timedelta(seconds=1)
FILE_CLEANUP_INTERVAL = timedelta(minutes=1)

DatabaseJob = Callable[[AsyncSession], Awaitable[None]]

# Each of these runs in one transaction.
DATABASE_JOBS: list[tuple[DatabaseJob, timedelta]] = [
    (enqueue_start_pushes, timedelta(seconds=10)),
    (enqueue_weekly_summaries, timedelta(minutes=15)),
    (delete_expired_checkpoints, timedelta(minutes=1)),
    (delete_expired_credentials, timedelta(hours=1)),
    (delete_expired_idempotency_keys, timedelta(hours=1)),
    (delete_expired_windows, timedelta(hours=1)),
]


def list_periodic_jobs(
    session_factory: SessionFactory, gateways: WorkerGateways
) -> list[PeriodicJob]:
    async def run_in_transaction(job: DatabaseJob) -> None:
        async with session_factory.begin() as session:
            await job(session)

    push_delivery = PushDelivery(session_factory, gateways.push_by_platform, get_unread_totals)
    return [
        PeriodicJob(
            "send_due_pushes",
            OUTBOX_INTERVAL,
            push_delivery.send_due_pushes,
            # Runs overlap, so that a push service that hangs does not delay the other's pushes.
            max_concurrent_runs=SEND_TIMEOUT_SECONDS + 1,
        ),
        PeriodicJob("send_due_bulk_pushes", OUTBOX_INTERVAL, push_delivery.send_due_bulk_pushes),
        PeriodicJob(
            "send_due_mail",
            OUTBOX_INTERVAL,
            partial(send_due_mail, session_factory, gateways.mailer),
        ),
        PeriodicJob(
            "delete_unused_files",
            FILE_CLEANUP_INTERVAL,
            partial(delete_unused_files, session_factory, gateways.storage),
        ),
        *(
            PeriodicJob(job.__name__, interval, partial(run_in_transaction, job))
            for job, interval in DATABASE_JOBS
        ),
    ]
