"""Runs asynchronous periodic jobs as Celery tasks.

The jobs keep their state in PostgreSQL and take no arguments, so the broker carries only beat's
ticks, and losing its data loses nothing.
"""

import asyncio
from collections.abc import Callable, Coroutine, Sequence
from dataclasses import dataclass
from datetime import timedelta
from threading import Semaphore, Thread
from typing import Any

from celery import Celery
from celery.signals import setup_logging

from behalfly.core.logs import configure_logging

# A tick that no worker has taken expires after its job's interval, but not sooner than this.
MIN_TICK_LIFETIME = timedelta(seconds=10)


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    interval: timedelta
    run: Callable[[], Coroutine[Any, Any, None]]
    max_concurrent_runs: int = 1


def create_celery_app(broker_url: str, jobs: Sequence[PeriodicJob]) -> Celery:
    app = Celery("behalfly", broker=broker_url)
    app.conf.update(
        worker_pool="threads",
        # Every job has threads of its own, so one that hangs delays no other. The extra thread
        # discards the ticks of jobs that are at their limit.
        worker_concurrency=sum(job.max_concurrent_runs for job in jobs) + 1,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        # This scheduler keeps no state file.
        beat_scheduler="celery.beat:Scheduler",
    )

    # The threads share one event loop, and with it one database pool and one APNs connection.
    event_loop = asyncio.new_event_loop()
    Thread(target=event_loop.run_forever, name="event-loop", daemon=True).start()
    for job in jobs:
        _register_job(app, event_loop, job)
    return app


@setup_logging.connect
def _replace_celery_logging(**_: Any) -> None:
    configure_logging()


def _register_job(app: Celery, event_loop: asyncio.AbstractEventLoop, job: PeriodicJob) -> None:
    run_slots = Semaphore(job.max_concurrent_runs)

    @app.task(name=job.name, shared=False)
    def run_job() -> None:
        if not run_slots.acquire(blocking=False):
            return
        try:
            asyncio.run_coroutine_threadsafe(job.run(), event_loop).result()
        finally:
            run_slots.release()

    app.conf.beat_schedule[job.name] = {
        "task": job.name,
        "schedule": job.interval,
        "options": {"expires": max(job.interval, MIN_TICK_LIFETIME).total_seconds()},
    }
