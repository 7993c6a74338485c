"""The logs of a real process of the production entry."""

import asyncio
import json
import os
import sys
from types import SimpleNamespace
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from behalfly.core.database import open_transaction
from dev.accounts import create_test_user
from dev.databases import create_temporary_database
from dev.serving import bind_free_port
from dev.settings import TEST_PASSWORD
from tests.support.sockets import connect_socket

MESSAGE_TEXT = "My salary is confidential"
RESET_CODE = "not-a-valid-code"
FEED_TOKEN = "private-feed-token"


async def send_requests(api, email):
    """Return the tokens, and the 500 response to a message that PostgreSQL rejects."""
    await api.get(f"/calendar-feeds/{FEED_TOKEN}.ics")
    await api.get(f"/unknown/{FEED_TOKEN}", params={"search": MESSAGE_TEXT})
    await api.post(
        "/auth/reset", json={"email": email, "code": RESET_CODE, "password": TEST_PASSWORD}
    )
    tokens = (
        await api.post("/auth/login", json={"email": email, "password": TEST_PASSWORD})
    ).json()
    api.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    conversation_id = (await api.get("/conversations")).json()["items"][0]["id"]
    message = {"id": str(uuid4()), "text": MESSAGE_TEXT}
    return tokens, await api.post(f"/conversations/{conversation_id}/messages", json=message)


@pytest.fixture(scope="module")
async def server_run(settings):
    with create_temporary_database() as database_url:
        async with open_transaction(database_url) as session:
            user = await create_test_user(session)
            # PostgreSQL's error message for this constraint quotes the whole row.
            await session.execute(text("ALTER TABLE messages ADD CONSTRAINT no_rows CHECK (false)"))
        server_socket, base_url = bind_free_port()
        with server_socket:
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn", "behalfly.asgi:app"),
                f"--fd={server_socket.fileno()}",
                pass_fds=[server_socket.fileno()],
                env={
                    **os.environ,
                    "DATABASE_URL": database_url,
                    "JWT_SECRET": settings.jwt_secret.get_secret_value(),
                    "STORAGE_URL": settings.storage_url,
                    "PUBLIC_URL": base_url,
                },
                stdout=asyncio.subprocess.PIPE,
                stderr=asyncio.subprocess.STDOUT,
            )
        try:
            async with httpx.AsyncClient(base_url=base_url, timeout=60, trust_env=False) as api:
                tokens, error_response = await send_requests(api, user.email)
            async with connect_socket(base_url) as socket:
                await socket.send_frame(type="auth", token=tokens["accessToken"])
                await socket.send(MESSAGE_TEXT)
                await socket.receive_close_code()
        finally:
            process.terminate()
            output, _ = await process.communicate()
    return SimpleNamespace(output=output.decode(), tokens=tokens, error_response=error_response)


@pytest.fixture
def failed_request_records(server_run):
    request_id = server_run.error_response.headers["X-Request-Id"]
    records = map(json.loads, server_run.output.splitlines())
    return {record["event"]: record for record in records if record.get("request_id") == request_id}


def test_logs_hold_no_secret_and_no_message_text(server_run):
    tokens = [server_run.tokens["accessToken"], server_run.tokens["refreshToken"], FEED_TOKEN]

    for secret in (*tokens, TEST_PASSWORD, RESET_CODE, MESSAGE_TEXT):
        assert secret not in server_run.output


def test_request_is_logged_with_its_route_template(failed_request_records):
    record = failed_request_records["request"]

    assert (record["route"], record["status"]) == ("/conversations/{conversation_id}/messages", 500)


def test_closed_socket_is_logged_with_its_code_and_user(server_run):
    records = map(json.loads, server_run.output.splitlines())

    [record] = [record for record in records if record["event"] == "socket"]
    assert (record["close_code"], record["user_id"]) == (1008, server_run.tokens["user"]["id"])
    assert record["request_id"]


def test_exception_is_logged_with_its_stack_and_constraint(failed_request_records):
    trace = failed_request_records["unhandled_exception"]["exception"]

    assert "in send_message" in trace
    assert "CheckViolation(sqlstate=23514, constraint=no_rows)" in trace


def test_unhandled_exception_returns_the_error_body(server_run):
    assert server_run.error_response.json()["code"] == "internal_error"
