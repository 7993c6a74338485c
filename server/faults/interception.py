"""Makes the local push server or SMTP server fail or hang."""

import asyncio
from contextlib import contextmanager

from starlette.responses import Response

from dev.smtp_server import SmtpServer


@contextmanager
def refuse_requests(server, before_refusal=None):
    """Answer with a temporary failure. Yield the list of the requests received meanwhile."""
    requests = []

    async def intercept(request):
        requests.append(request)
        if before_refusal:
            await before_refusal()
        return "451 Try later" if isinstance(server, SmtpServer) else Response(status_code=503)

    server.intercept = intercept
    try:
        yield requests
    finally:
        server.intercept = None


@contextmanager
def hold_requests(server):
    """Like `refuse_requests`, but answer nothing until the block ends."""
    released = asyncio.Event()
    try:
        with refuse_requests(server, released.wait) as requests:
            yield requests
    finally:
        released.set()
