"""`python -m dev.test_server`: the API on a temporary database, for the app's tests."""

import asyncio
import logging
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import click

from dev.app import create_dev_app
from dev.controls import create_control_router
from dev.databases import create_temporary_database
from dev.logs import configure_dev_logging
from dev.seed.runner import seed_database
from dev.serving import bind_free_port, serve_app
from dev.settings import create_dev_settings


async def wait_for_shutdown() -> None:
    """Return on a signal or at the end of standard input, which means that the parent exited."""
    loop = asyncio.get_running_loop()
    shutdown = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        loop.add_signal_handler(signal_number, shutdown.set)
    loop.add_reader(sys.stdin, shutdown.set)
    await shutdown.wait()
    loop.remove_reader(sys.stdin)


async def serve_until_shutdown(database_url: str, storage_url: str, seed: bool) -> None:
    if seed:
        await seed_database(database_url, storage_url)
    server_socket, base_url = bind_free_port()
    app = create_dev_app(create_dev_settings(database_url, storage_url, base_url))
    app.include_router(create_control_router())
    async with serve_app(app, server_socket):
        print(base_url, flush=True)
        await wait_for_shutdown()


@click.command()
@click.option("--seed", is_flag=True, help="Load the development seed.")
def run_test_server(seed: bool) -> None:
    """Print the base URL, then serve until standard input, which must be a pipe, closes."""
    configure_dev_logging(logging.WARNING)
    with create_temporary_database() as database_url, TemporaryDirectory() as storage_directory:
        asyncio.run(serve_until_shutdown(database_url, Path(storage_directory).as_uri(), seed))


if __name__ == "__main__":
    run_test_server()
