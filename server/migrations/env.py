import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import evenweek.router  # noqa: F401 (importing the routes registers every table)
from evenweek.database import create_engine
from evenweek.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        # A schema change waits for running requests, however long they take.
        context.execute("SET lock_timeout = 0")
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or load_settings(DatabaseSettings).database_url))
