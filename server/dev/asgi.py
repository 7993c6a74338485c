"""The development entry: `uvicorn dev.asgi:app`."""

from dev.app import create_dev_app
from dev.logs import configure_dev_logging
from dev.settings import create_dev_settings

app = create_dev_app(create_dev_settings())
configure_dev_logging()
