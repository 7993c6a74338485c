"""Routes with which the app's tests arrange server state. Only `dev.test_server` serves them."""

from importlib import import_module
from pkgutil import iter_modules

from fastapi import APIRouter


def create_control_router() -> APIRouter:
    """Combine the `router` of every module in this package under /dev."""
    router = APIRouter(prefix="/dev", include_in_schema=False)
    for module in iter_modules(__path__, prefix=f"{__name__}."):
        router.include_router(import_module(module.name).router)
    return router
