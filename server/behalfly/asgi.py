"""The production entry: `uvicorn behalfly.asgi:app`."""

import gc

from behalfly.app import create_app
from behalfly.core.logs import configure_logging
from behalfly.core.settings import Settings
from behalfly.gateways import Gateways
from behalfly.gateways.object_storage import ObjectStorage

settings = Settings()
app = create_app(settings, Gateways(storage=ObjectStorage(settings.storage_url)))
configure_logging()

# With the defaults, garbage collection rescans the imported modules and pauses requests.
gc.freeze()
gc.set_threshold(20_000)
