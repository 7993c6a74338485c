"""The deployment of docs/deployment.md, installed from the wheel in a temporary directory."""

import os
import ssl
import sys
from contextlib import AsyncExitStack

import psycopg
import trustme

from dev.file_store import (
    S3_ACCESS_KEY,
    S3_SECRET_KEY,
    build_s3_environment,
    create_file_store_process,
)
from dev.processes import (
    UVICORN_OPTIONS,
    ChildProcess,
    create_celery_process,
    create_redis_process,
    find_free_port,
    wait_until,
)
from dev.push_server import run_push_server
from dev.smtp_server import run_smtp_server
from faults.services import (
    POSTGRES_BIN_DIRECTORY,
    SERVER_DIRECTORY,
    create_postgres_process,
    create_proxy_process,
)

BUCKET_PATH = "store:behalfly"


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.environment = {
            "PATH": f"{POSTGRES_BIN_DIRECTORY}{os.pathsep}{os.environ['PATH']}",
            "HOME": str(directory),
            "PYTHONPATH": str(directory / "site-packages"),
            "JWT_SECRET": "fault-suite-secret-that-protects-nothing",
            "PASSWORD_HASH_ROUNDS": "4",
            "MAIL_FROM": "Behalfly <team@example.com>",
        }
        self._exit_stack = AsyncExitStack()
        self._start = self._exit_stack.enter_async_context

    async def start(self):
        await self._start_file_store()
        await self._start_database()
        await self._start_delivery_services()
        await self._install_wheel()
        await self.run_command(sys.executable, "-m", "behalfly", "migrate")
        await self.run_command("rclone", "mkdir", BUCKET_PATH)
        await self._start_application()

    async def stop(self):
        await self._exit_stack.aclose()

    async def run_command(self, *command):
        await ChildProcess("command", command, self.directory, self.environment).run_to_completion()

    def is_database_ready(self):
        latest_log = self.postgres.read_log().rpartition("starting PostgreSQL")[2]
        return "ready to accept connections" in latest_log

    async def fetch_rows(self, query):
        async with await psycopg.AsyncConnection.connect(self.database_url) as connection:
            return await (await connection.execute(query)).fetchall()

    async def recreate_database(self):
        server_option = f"--maintenance-db={self._postgres_url}/postgres"
        await self.run_command("dropdb", "--if-exists", server_option, "behalfly")
        await self.run_command("createdb", server_option, "behalfly")

    async def _install_wheel(self):
        await self.run_command(
            *("poetry", f"--project={SERVER_DIRECTORY}", "build"),
            *("--format=wheel", f"--output={self.directory}"),
        )
        await self.run_command(
            *(sys.executable, "-m", "pip", "install", "--no-index", "--no-deps"),
            *("--target=site-packages", *self.directory.glob("*.whl")),
        )

    async def _start_database(self):
        self.postgres = await self._start(await create_postgres_process(self.directory))
        await wait_until(self.is_database_ready, "PostgreSQL is ready")
        self._postgres_url = f"postgresql://postgres@127.0.0.1:{self.postgres.port}"
        self.database_url = self.environment["DATABASE_URL"] = f"{self._postgres_url}/behalfly"
        await self.recreate_database()

    async def _start_file_store(self):
        self.file_store = await self._start(create_file_store_process(self.directory))
        self.environment |= build_s3_environment(self.file_store)
        self.environment |= {
            "STORAGE_URL": "s3://behalfly",
            "RCLONE_CONFIG_STORE_TYPE": "s3",
            "RCLONE_CONFIG_STORE_PROVIDER": "SeaweedFS",
            "RCLONE_CONFIG_STORE_ENDPOINT": self.environment["AWS_ENDPOINT_URL"],
            "RCLONE_CONFIG_STORE_ACCESS_KEY_ID": S3_ACCESS_KEY,
            "RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY": S3_SECRET_KEY,
        }

    async def _start_delivery_services(self):
        self.redis = await self._start(create_redis_process(self.directory))
        self.smtp_server = await self._start(run_smtp_server())
        self.push_server = await self._start(run_push_server(self.directory))
        self.environment |= {
            "BROKER_URL": f"redis://127.0.0.1:{self.redis.port}",
            "SMTP_URL": f"smtp://{self.smtp_server.address}",
            **self.push_server.environment,
        }

    async def _start_application(self):
        proxy_port, *api_ports = (find_free_port() for _ in range(3))
        self.base_url = self.environment["PUBLIC_URL"] = f"https://127.0.0.1:{proxy_port}"
        self.worker = create_celery_process("worker", self.directory, self.environment)
        beat = create_celery_process("beat", self.directory, self.environment)
        self.apis = [self._create_api_process(port) for port in api_ports]
        self.application_processes = [self.worker, beat, *self.apis]
        for process in self.application_processes:
            await self._start(process)

        authority = trustme.CA()
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
        authority.configure_trust(self.tls_context)
        certificate = authority.issue_cert("127.0.0.1")
        self.proxy = await self._start(
            create_proxy_process(self.directory, proxy_port, api_ports, certificate)
        )

    def _create_api_process(self, port):
        command = [sys.executable, "-m", "uvicorn", "behalfly.asgi:app", f"--port={port}"]
        return ChildProcess(
            f"api-{port}", [*command, *UVICORN_OPTIONS], self.directory, self.environment, port
        )
