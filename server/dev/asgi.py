"""The development entry: `uvicorn dev.asgi:app`."""

from behalfly.core.logs import configure_logging
from dev.app import create_dev_app
from dev.settings import create_dev_settings

app = create_dev_app(create_dev_settings())
configure_logging()
