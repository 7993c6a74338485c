"""A loopback SMTP server, for tests."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass
class SmtpServer:
    address: str = ""
    accepted: list[EmailMessage] = field(default_factory=list)
    # Runs before a mail is accepted. It may wait, or return another reply.
    intercept: Callable[[EmailMessage], Awaitable[str | None]] | None = None

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        refusal = await self.intercept(message) if self.intercept else None
        if refusal is None:
            self.accepted.append(message)
        return refusal or "250 OK"


@asynccontextmanager
async def run_smtp_server(**smtp_options: Any) -> AsyncIterator[SmtpServer]:
    """Serve on a free port. `smtp_options` are passed to aiosmtpd."""
    server = SmtpServer()
    listener = await asyncio.get_running_loop().create_server(
        lambda: SMTP(server, hostname="localhost", **smtp_options), "127.0.0.1", 0
    )
    server.address = f"127.0.0.1:{listener.sockets[0].getsockname()[1]}"
    async with listener:
        yield server
