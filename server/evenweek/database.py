from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

JSON_COLUMN = JSONB(none_as_null=True)
DATETIME_COLUMN = DateTime(timezone=True)

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the address itself, so libpq parameters such as sslmode work.
        async_creator=partial(asyncpg.connect, database_url),
        # Statement parameters hold emails and health data, which must not reach the logs.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_transaction(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session


# The function scope commits before the response is sent, so a success status means that the data is stored.
SessionDependency = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
