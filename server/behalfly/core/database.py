"""Database connections and the transaction of a request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import Depends, Request
from psycopg import AsyncRawCursor
from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_TIMEOUT_SECONDS = 5

# Without these libpq parameters, a connection to an unreachable host blocks for minutes.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 3,
    "tcp_user_timeout": 5000,
    "keepalives_idle": 5,
    "keepalives_interval": 1,
}

# A failed or lost connection, and an exhausted pool.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


def to_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str, pool_size: int = 5, **options: Any) -> AsyncEngine:
    return create_async_engine(
        to_driver_url(database_url),
        # With native placeholders, psycopg does not parse a long statement on each execution.
        paramstyle="numeric_dollar",
        connect_args={
            **CONNECTION_PARAMETERS,
            "cursor_factory": AsyncRawCursor,
            "options": "-c timezone=UTC",
        },
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        **options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Run one transaction on a connection of its own, outside the API process."""
    engine = create_engine(database_url)
    try:
        async with create_session_factory(engine)() as session:
            yield session
            await session.commit()
    finally:
        await engine.dispose()


async def open_autocommit_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.autocommit_session_factory() as session:
        yield session


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    # Under READ COMMITTED each statement has its own snapshot, so a transaction would change
    # nothing for a request that only reads. Autocommit saves it two round trips.
    if request.method == "GET":
        async with request.app.state.autocommit_session_factory() as session:
            yield session
    else:
        async with request.app.state.session_factory() as session:
            yield session
            await session.commit()


# The function scope commits before the response starts, so a 2xx means that the write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]

# For a route whose whole write is one statement. Nothing is rolled back on an error.
AutocommitSession = Annotated[AsyncSession, Depends(open_autocommit_session, scope="function")]
