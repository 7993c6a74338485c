"""The routes, middleware and OpenAPI document. They need no settings."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema
from starlette.middleware import Middleware
from starlette.types import Lifespan

from behalfly.core.discovery import import_domain_modules
from behalfly.core.error_handlers import EXCEPTION_HANDLERS, handle_outage
from behalfly.core.errors import ErrorResponse
from behalfly.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from behalfly.gateways.errors import StorageUnavailableError
from behalfly.realtime.events import RealtimeEvent
from behalfly.routers import ROUTERS


def build_frame_schemas() -> dict[str, Any]:
    """Return the JSON schema of every realtime event, and of their union, `ServerFrame`."""
    import_domain_modules("events")
    event_classes = sorted(RealtimeEvent.__subclasses__(), key=lambda model: model.__name__)
    references, definitions = models_json_schema(
        [(event_class, "serialization") for event_class in event_classes],
        ref_template="#/components/schemas/{model}",
    )
    return {**definitions["$defs"], "ServerFrame": {"oneOf": list(references.values())}}


class Api(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        schemas = build_frame_schemas() | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = Api(
        title="Behalfly",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        middleware=[Middleware(RequestLogMiddleware), Middleware(BodyLimitMiddleware)],
        exception_handlers={**EXCEPTION_HANDLERS, StorageUnavailableError: handle_outage},
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
