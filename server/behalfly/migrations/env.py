"""The Alembic environment."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from behalfly.core.database import CONNECTION_PARAMETERS, to_driver_url
from behalfly.core.discovery import import_domain_modules
from behalfly.core.models import Base
from behalfly.core.settings import DatabaseSettings

import_domain_modules("models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    to_driver_url(database_url), connect_args=CONNECTION_PARAMETERS, poolclass=NullPool
)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
