from importlib import import_module
from pathlib import Path
from types import SimpleNamespace

import pytest

from tests.access.rules import EVERYONE

ROUTES = [
    route
    for path in sorted(Path(__file__).with_name("entries").glob("*.py"))
    for route in import_module(f"tests.access.entries.{path.stem}").ROUTES
]
RESTRICTED_ROUTES = [route for route in ROUTES if route.open_to != EVERYONE]


@pytest.fixture(scope="module")
async def outsider_apis(create_user, create_api):
    other_client = await create_user()
    member = await create_user(role="team", team_type="recruiter", clients=[other_client])
    return {
        "anonymous": await create_api(),
        "other_client": await create_api(other_client),
        "unassigned_member": await create_api(member),
    }


@pytest.fixture
def context(client, recruiter, admin, client_api, recruiter_api, admin_api, session_factory):
    return SimpleNamespace(
        client=client,
        recruiter=recruiter,
        admin=admin,
        client_api=client_api,
        recruiter_api=recruiter_api,
        admin_api=admin_api,
        session_factory=session_factory,
    )


def test_every_openapi_operation_has_an_entry(app):
    operations = {
        f"{method.upper()} {path}"
        for path, path_item in app.openapi()["paths"].items()
        for method in path_item
    }

    assert {route.operation for route in ROUTES} == operations


@pytest.mark.parametrize("route", RESTRICTED_ROUTES, ids=lambda route: route.operation)
async def test_route_refuses_callers_without_access(route, context, outsider_apis):
    method, path = route.operation.split()
    parameters = await route.setup(context) if route.setup else {}
    url = path.format(**{"client_id": context.client.id, **parameters})
    callers = {name: api for name, api in outsider_apis.items() if name not in route.open_to}
    if route.is_staff_only:
        callers["client"] = context.client_api

    status_codes = {
        name: (await api.request(method, url, **route.request)).status_code
        for name, api in callers.items()
    }
    allowed_api = getattr(context, f"{route.allowed}_api")
    allowed_response = await allowed_api.request(method, url, **route.request)

    assert status_codes == {name: 401 if name == "anonymous" else 403 for name in callers}
    assert allowed_response.is_success, allowed_response.text
