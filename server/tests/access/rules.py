"""The entry type of the route access test. Each domain lists its routes in entries/<domain>.py."""

from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module
from pathlib import Path

ANONYMOUS = frozenset({"anonymous"})
OTHER_CLIENT = frozenset({"other_client"})
UNASSIGNED_MEMBER = frozenset({"unassigned_member"})
SIGNED_IN = OTHER_CLIENT | UNASSIGNED_MEMBER
EVERYONE = ANONYMOUS | SIGNED_IN


@dataclass(frozen=True)
class Route:
    # The method and the OpenAPI path, such as "GET /applications/{application_id}".
    operation: str
    # `async def setup(context)` creates records of `context.client` and returns their path
    # parameters. `context` is the `route_context` fixture. `client_id` needs no setup.
    setup: Callable | None = None
    # The httpx arguments of a valid request: json, params, data or files. A request that needs
    # fresh credentials is an `async def request(context)` that returns them.
    request: dict | Callable = field(default_factory=dict)
    # The callers that the route does not refuse.
    open_to: frozenset = frozenset()
    # The caller for whom the request succeeds, which proves that the refusals concern access.
    allowed: str = "recruiter"
    # Whether the route refuses the client whom the records are about.
    is_staff_only: bool = False

    async def create_request(self, context):
        return await self.request(context) if callable(self.request) else self.request

    async def create_path_parameters(self, context):
        parameters = await self.setup(context) if self.setup else {}
        return {"client_id": context.client.id, **parameters}


def load_routes():
    return [
        route
        for path in sorted(Path(__file__).with_name("entries").glob("*.py"))
        for route in import_module(f"tests.access.entries.{path.stem}").ROUTES
    ]
