"""`python -m dev.worker`: the Celery worker and beat, with the dev database as their broker."""

from threading import Thread

import psycopg
from celery.beat import Service

from behalfly.core.database import create_engine, create_session_factory, to_driver_url
from behalfly.gateways import WorkerGateways
from behalfly.gateways.object_storage import ObjectStorage
from behalfly.gateways.push import DevicePlatform
from behalfly.jobs.celery_app import create_celery_app
from behalfly.jobs.periodic import list_periodic_jobs
from dev.gateways import ConsoleMailer, ConsolePushGateway
from dev.settings import DATABASE_URL, STORAGE_URL


def prepare_broker() -> str:
    """Return the broker URL. Its tables get a schema of their own, which Alembic does not see."""
    with psycopg.connect(DATABASE_URL) as connection:
        connection.execute("CREATE SCHEMA IF NOT EXISTS broker")
    url = to_driver_url(DATABASE_URL).update_query_dict({"options": "-csearch_path=broker"})
    return f"sqla+{url.render_as_string(hide_password=False)}"


def run_worker() -> None:
    gateways = WorkerGateways(
        storage=ObjectStorage(STORAGE_URL),
        mailer=ConsoleMailer(),
        push_by_platform=dict.fromkeys(DevicePlatform, ConsolePushGateway()),
    )
    session_factory = create_session_factory(create_engine(DATABASE_URL))
    app = create_celery_app(prepare_broker(), list_periodic_jobs(session_factory, gateways))

    # The worker's --beat option forks, which would share the broker's connections with the child.
    beat = Service(app, scheduler_cls=app.conf.beat_scheduler)
    Thread(target=beat.start, name="beat", daemon=True).start()
    # This transport keeps delivered messages until a purge.
    app.worker_main(["--quiet", "worker", "--purge"])


if __name__ == "__main__":
    run_worker()
