"""Creation of development and temporary databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from behalfly.core.database import CONNECTION_PARAMETERS
from behalfly.migrations.runner import migrate_database
from dev.settings import DATABASE_URL


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`, or exit."""
    try:
        return psycopg.connect(
            database_url, dbname="postgres", autocommit=True, **CONNECTION_PARAMETERS
        )
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/NAME "
            f"({reason})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("Add a database name to DATABASE_URL, such as /behalfly_dev")
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))


@contextmanager
def create_temporary_database(*, migrate: bool = True) -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    name = f"behalfly_test_{uuid4().hex}"
    database_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        if migrate:
            migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
