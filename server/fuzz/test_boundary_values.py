"""Values that random generation seldom hits, in one field of an otherwise valid request."""

import json
from collections import defaultdict
from random import Random

import pytest

from tests.access.rules import load_routes

# Text that does not compress can exceed PostgreSQL's limit on the size of an index row.
FOUR_BYTE_TEXT = "".join(map(chr, Random(0).choices(range(0x20000, 0x2A000), k=2000)))
SCALAR_VALUES = [
    *("", "\x00", "%_\\", "0001-01-01", "9999-12-31", "9999-12-31T23:59:59-23:59"),
    *(FOUR_BYTE_TEXT[:length] for length in (100, 200, 2000)),
    f"https://example.com/{FOUR_BYTE_TEXT}",
    *(-1, 2**31 - 1, 2**31, 2**63, float("nan")),
]
JSON_VALUES = [*SCALAR_VALUES, "\ud800", None, {}, ["\x00"], ["\ud800"], [None]]


def generate_requests(document, operation, request):
    """Yield the name of the changed field, its value and the httpx arguments."""
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "query":
            for value in SCALAR_VALUES:
                params = {**request.get("params", {}), parameter["name"]: value}
                yield parameter["name"], value, request | {"params": params}

    content = operation.get("requestBody", {}).get("content", {})
    if form := content.get("multipart/form-data"):
        for name in sorted(form["schema"]["properties"].keys() - {"file"}):
            for value in SCALAR_VALUES:
                yield name, value, request | {"data": {**request.get("data", {}), name: str(value)}}
    elif reference := content.get("application/json", {}).get("schema", {}).get("$ref"):
        for name in document["components"]["schemas"][reference.split("/")[-1]]["properties"]:
            for value in JSON_VALUES:
                # httpx's own encoder refuses NaN and lone surrogates.
                body = json.dumps({**request.get("json", {}), name: value})
                yield (
                    name,
                    value,
                    {"content": body, "headers": {"Content-Type": "application/json"}},
                )


@pytest.fixture(scope="session")
def document(app):
    return app.openapi()


@pytest.mark.parametrize("route", load_routes(), ids=lambda route: route.operation)
async def test_boundary_value_causes_no_server_error(route, document, route_context):
    method, path = route.operation.split()
    record_ids = await route.create_path_parameters(route_context)
    url = path.format_map(defaultdict(lambda: "%00", record_ids))
    api = getattr(route_context, f"{route.allowed}_api")
    operation = document["paths"][path][method.lower()]

    failures = [
        f"{name}={ascii(value)[:40]}"
        for name, value, request in generate_requests(document, operation, route.request)
        if (await api.request(method, url, **request)).is_server_error
    ]

    assert failures == []
