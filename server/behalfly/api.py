"""The routes, middleware and OpenAPI document. They need no settings."""

from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema
from starlette.middleware import Middleware
from starlette.types import Lifespan

from behalfly.core.discovery import import_domain_modules
from behalfly.core.error_handlers import EXCEPTION_HANDLERS, handle_outage
from behalfly.core.errors import ErrorResponse
from behalfly.core.middleware import BodyLimitMiddleware, NoStoreMiddleware, RequestLogMiddleware
from behalfly.gateways.errors import StorageUnavailableError
from behalfly.realtime.events import RealtimeEvent
from behalfly.routers import ROUTERS

SCHEMA_REFERENCE = "#/components/schemas/{model}"

# Declared without `model`, which would give a download route's errors the file's media type.
ERROR_RESPONSE = {
    "content": {
        "application/json": {"schema": {"$ref": SCHEMA_REFERENCE.format(model="ErrorResponse")}}
    }
}


def build_extra_schemas() -> dict[str, Any]:
    """Return the schemas of the error body, each realtime event and their union, `ServerFrame`."""
    import_domain_modules("events")
    event_classes = sorted(RealtimeEvent.__subclasses__(), key=lambda model: model.__name__)
    models: list[type[BaseModel]] = [ErrorResponse, *event_classes]
    references, definitions = models_json_schema(
        [(model, "serialization") for model in models],
        ref_template=SCHEMA_REFERENCE,
    )
    event_references = [references[model, "serialization"] for model in event_classes]
    return {**definitions["$defs"], "ServerFrame": {"oneOf": event_references}}


class Api(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        schemas = build_extra_schemas() | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = Api(
        title="Behalfly",
        version="1.1.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        middleware=[
            Middleware(RequestLogMiddleware),
            Middleware(NoStoreMiddleware),
            Middleware(BodyLimitMiddleware),
        ],
        exception_handlers={**EXCEPTION_HANDLERS, StorageUnavailableError: handle_outage},
        responses={"4XX": ERROR_RESPONSE, 503: ERROR_RESPONSE},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
