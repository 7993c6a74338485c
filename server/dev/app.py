from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from behalfly.app import create_app
from behalfly.core.settings import Settings
from behalfly.gateways import Gateways
from behalfly.gateways.object_storage import ObjectStorage


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, Gateways(storage=ObjectStorage(settings.storage_url)))
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
