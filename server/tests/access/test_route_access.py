import pytest

from tests.access.rules import EVERYONE, load_routes

ROUTES = load_routes()
RESTRICTED_ROUTES = [route for route in ROUTES if route.open_to != EVERYONE]


@pytest.fixture(scope="module")
async def unauthorized_apis(create_user, create_api):
    other_client = await create_user()
    member = await create_user(role="team", team_type="recruiter", clients=[other_client])
    return {
        "anonymous": await create_api(),
        "other_client": await create_api(other_client),
        "unassigned_member": await create_api(member),
    }


def test_every_openapi_operation_has_an_entry(app):
    operations = {
        f"{method.upper()} {path}"
        for path, path_item in app.openapi()["paths"].items()
        for method in path_item
    }

    assert {route.operation for route in ROUTES} == operations


@pytest.mark.parametrize("route", RESTRICTED_ROUTES, ids=lambda route: route.operation)
async def test_route_refuses_callers_without_access(
    route, route_context, unauthorized_apis, create_api
):
    method, path = route.operation.split()
    url = path.format(**await route.create_path_parameters(route_context))
    request = await route.create_request(route_context)
    callers = {name: api for name, api in unauthorized_apis.items() if name not in route.open_to}
    callers["signed_out"] = await create_api(getattr(route_context, route.allowed))
    await callers["signed_out"].post("/auth/logout")
    if route.is_staff_only:
        callers["client"] = route_context.client_api

    status_codes = {
        name: (await api.request(method, url, **request)).status_code
        for name, api in callers.items()
    }
    allowed_api = getattr(route_context, f"{route.allowed}_api")
    allowed_response = await allowed_api.request(method, url, **request)

    assert status_codes == {
        name: 401 if name in ("anonymous", "signed_out") else 403 for name in callers
    }
    assert allowed_response.is_success, allowed_response.text
