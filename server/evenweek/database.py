from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, Table, exc
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

JSON_COLUMN = JSONB(none_as_null=True)
DATETIME_COLUMN = DateTime(timezone=True)

POOL_SIZE = 15
CONNECT_TIMEOUT_SECONDS = 5
# Equals the app's request timeout.
POOL_TIMEOUT_SECONDS = 10
# Without it, retries that wait for the row lock of a dead API machine would occupy the whole pool.
LOCK_TIMEOUT = "5s"

# PostgreSQL is unreachable, restarting or overloaded, so the same request can succeed later.
TRANSIENT_DATABASE_ERRORS = (
    ConnectionError,
    exc.InterfaceError,
    # asyncpg raises this when PostgreSQL shuts down between two statements of a transaction.
    exc.InternalError,
    exc.OperationalError,
    exc.TimeoutError,
)

SessionFactory = async_sessionmaker[AsyncSession]


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        # asyncpg parses the address itself, so libpq parameters such as sslmode work.
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings={"lock_timeout": LOCK_TIMEOUT}
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise ConnectionError(f"cannot connect to PostgreSQL at DATABASE_URL: {error!r}") from error


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url),
        # Replaces the connections that a restart of PostgreSQL has closed, before a request uses them.
        pool_pre_ping=True,
        # An overflow connection is closed after each use, so a burst would pay for a new backend per request.
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold emails and health data, which must not reach the logs.
        hide_parameters=True,
    )


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_engine(database_url)
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_transaction(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session


# The function scope commits before the response is sent, so a success status means that the data is stored.
SessionDependency = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
