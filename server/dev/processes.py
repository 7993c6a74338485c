"""Child processes for the fault suite and the benchmark."""

import asyncio
import inspect
import os
import random
import signal
import socket
import subprocess
import sys
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

WAIT_TIMEOUT_SECONDS = 90
# The options of the API command in docs/deployment.md.
UVICORN_OPTIONS = [
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
    "--timeout-graceful-shutdown=10",
]

# Below the ephemeral range, so that no outgoing connection takes a port while its server restarts.
_candidate_ports = random.sample(range(20_000, 30_000), 1000)


def find_free_port() -> int:
    while True:
        port = _candidate_ports.pop()
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port


async def wait_until(
    condition: Callable[[], object], description: str, timeout_seconds: float = WAIT_TIMEOUT_SECONDS
) -> None:
    """Poll `condition`, which may be asynchronous, until its result is truthy."""
    loop = asyncio.get_running_loop()
    deadline = loop.time() + timeout_seconds
    while loop.time() < deadline:
        result = condition()
        if await result if inspect.isawaitable(result) else result:
            return
        await asyncio.sleep(0.1)
    raise TimeoutError(f"Condition not met within {timeout_seconds} s: {description}")


@dataclass
class ChildProcess:
    """A program that runs in `directory`, logs to a file there and inherits only PATH."""

    name: str
    command: Sequence[str | int | Path]
    directory: Path
    environment: Mapping[str, str] = field(default_factory=dict)
    # `start` waits until this loopback port accepts connections.
    port: int | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        await self.stop()

    @property
    def is_running(self) -> bool:
        return self._process.poll() is None

    def read_log(self) -> str:
        return (self.directory / f"{self.name}.log").read_text()

    async def start(self) -> None:
        with (self.directory / f"{self.name}.log").open("a") as log:
            self._process = await asyncio.to_thread(
                subprocess.Popen,
                [str(argument) for argument in self.command],
                cwd=self.directory,
                env={"PATH": os.environ["PATH"], **self.environment},
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
            )
        try:
            await wait_until(self._is_ready, f"{self.name} listens")
        except BaseException:
            await self.stop(signal.SIGKILL)
            raise

    async def run_to_completion(self) -> None:
        await self.start()
        await self._wait_for_exit()
        if self._process.returncode != 0:
            raise RuntimeError(f"Command failed: name={self.name}\n{self.read_log()}")

    @contextmanager
    def suspend(self) -> Iterator[None]:
        """Freeze the process and its children, which leaves their connections open."""
        parent = psutil.Process(self._process.pid)
        parent.suspend()
        children = parent.children()
        for child in children:
            child.suspend()
        try:
            yield
        finally:
            for process in [*children, parent]:
                process.resume()

    async def stop(self, signal_number: signal.Signals | None = None) -> None:
        self._process.send_signal(signal_number or self.stop_signal)
        try:
            await self._wait_for_exit()
        finally:
            self._process.kill()

    async def _wait_for_exit(self) -> None:
        await wait_until(lambda: not self.is_running, f"{self.name} exits")

    def _is_ready(self) -> bool:
        if self.port is None:
            return True
        if not self.is_running:
            raise RuntimeError(f"Exited during startup: name={self.name}\n{self.read_log()}")
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


def create_redis_process(directory: Path) -> ChildProcess:
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ChildProcess("redis", command, directory, port=port)


def create_celery_process(
    subcommand: str, directory: Path, environment: Mapping[str, str]
) -> ChildProcess:
    command = [sys.executable, "-m", "celery", "--app", "behalfly.worker", "--quiet", subcommand]
    return ChildProcess(subcommand, command, directory, environment)
