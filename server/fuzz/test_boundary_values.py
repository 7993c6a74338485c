"""Values that random generation seldom hits, in one field of an otherwise valid request."""

import json
from itertools import product
from random import Random

import pytest

from tests.access.rules import load_routes

# Text that does not compress can exceed PostgreSQL's limit on the size of an index row.
FOUR_BYTE_TEXT = "".join(map(chr, Random(0).choices(range(0x20000, 0x2A000), k=2000)))
SCALAR_VALUES = [
    *("", "text with \x00", "%_\\", "0001-01-01", "9999-12-31", "9999-12-31T23:59:59-23:59"),
    *(FOUR_BYTE_TEXT[:length] for length in (100, 200, 2000)),
    f"https://example.com/{FOUR_BYTE_TEXT}",
    *(-1, 2**31 - 1, 2**31, 2**63, float("nan")),
]
JSON_VALUES = [*SCALAR_VALUES, "lone surrogate \ud800", None, {}, ["\x00"], ["\ud800"], [None]]


def generate_mutations(document, operation):
    """Yield the httpx argument that holds a field, the field's name and a value for it."""
    query_names = [
        item["name"] for item in operation.get("parameters", []) if item["in"] == "query"
    ]
    yield from product(["params"], query_names, SCALAR_VALUES)

    content = operation.get("requestBody", {}).get("content", {})
    if form := content.get("multipart/form-data"):
        yield from product(
            ["data"], sorted(form["schema"]["properties"].keys() - {"file"}), SCALAR_VALUES
        )
    elif body := content.get("application/json"):
        # An optional body is a union with null.
        reference = body["schema"].get("anyOf", [body["schema"]])[0]["$ref"]
        body_schema = document["components"]["schemas"][reference.split("/")[-1]]
        yield from product(["json"], body_schema["properties"], JSON_VALUES)


def apply_mutation(request, argument, name, value):
    fields = {**request.get(argument, {}), name: value}
    if argument != "json":
        return request | {argument: fields}
    # httpx's own encoder refuses NaN and lone surrogates.
    return {"content": json.dumps(fields), "headers": {"Content-Type": "application/json"}}


@pytest.fixture(scope="session")
def document(app):
    return app.openapi()


@pytest.mark.parametrize("route", load_routes(), ids=lambda route: route.operation)
async def test_boundary_value_causes_no_server_error(route, document, route_context):
    method, path = route.operation.split()
    url = path.format(**await route.create_path_parameters(route_context))
    api = getattr(route_context, f"{route.allowed}_api")
    operation = document["paths"][path][method.lower()]

    failures = []
    for argument, name, value in generate_mutations(document, operation):
        request = apply_mutation(await route.create_request(route_context), argument, name, value)
        response = await api.request(method, url, **request)
        if response.is_server_error or response.status_code in (423, 429):
            failures.append(f"{response.status_code}: {name}={ascii(value)[:40]}")

    assert failures == []
