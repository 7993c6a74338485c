import asyncio
from datetime import UTC, date, datetime

import pytest
import requests
import schemathesis
from hypothesis import given, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from behalfly.core.fields import MAX_YEAR, MIN_YEAR
from tests.access.rules import load_routes

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="session")
def schema(app):
    # Nearly all unconstrained dates would fail validation and never reach a service.
    dates = strategies.dates(date(MIN_YEAR - 1, 12, 1), date(MAX_YEAR + 1, 1, 31))
    instants = strategies.builds(datetime.combine, dates, strategies.times(), strategies.just(UTC))
    schemathesis.openapi.format("date", dates.map(date.isoformat))
    schemathesis.openapi.format("date-time", instants.map(datetime.isoformat))
    return schemathesis.openapi.from_dict(app.openapi())


@strategies.composite
def generate_case(draw, operation, record_ids, valid_body):
    """Draw a request, and mix in existing ids and valid fields so that it passes more checks."""
    case = draw(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    for name in case.path_parameters.keys() & record_ids.keys():
        case.path_parameters[name] = str(record_ids[name])
    if valid_body and isinstance(case.body, dict) and case.body and draw(strategies.booleans()):
        field = draw(strategies.sampled_from(list(case.body)))
        case.body = valid_body | {field: case.body[field]}
    return case


@pytest.mark.parametrize("route", load_routes(), ids=lambda route: route.operation)
async def test_response_conforms_to_the_schema_for_every_role(
    route, schema, base_url, route_context, sign_in
):
    method, path = route.operation.split()
    operation = schema[path][method]
    record_ids = await route.create_path_parameters(route_context)
    valid_body = (await route.create_request(route_context)).get("json")
    users = (route_context.client, route_context.recruiter, route_context.admin)
    access_tokens = [(await sign_in(user)).access_token for user in users]

    # One request in four keeps its generated, unknown ids.
    @given(
        strategies.sampled_from([record_ids] * 3 + [{}]).flatmap(
            lambda ids: generate_case(operation, ids, valid_body)
        )
    )
    def send_as_every_role(http_session, case):
        for token in access_tokens:
            headers = {"Authorization": f"Bearer {token}"}
            case.call_and_validate(base_url, http_session, headers, CHECKS)

    # The server needs this event loop, and schemathesis blocks.
    with requests.Session() as http_session:
        http_session.trust_env = False
        await asyncio.to_thread(send_as_every_role, http_session)


@pytest.mark.parametrize("route", load_routes(), ids=lambda route: route.operation)
async def test_success_response_conforms_to_the_schema(route, schema, route_context):
    method, path = route.operation.split()
    parameters = await route.create_path_parameters(route_context)
    api = getattr(route_context, f"{route.allowed}_api")

    response = await api.request(
        method, path.format(**parameters), **await route.create_request(route_context)
    )

    assert response.is_success, response.text
    # schemathesis reports the request body, which httpx does not keep for an upload.
    await response.request.aread()
    schema[path][method].Case(path_parameters=parameters).validate_response(response, CHECKS)
