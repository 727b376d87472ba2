import asyncio
import os

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import evenweek.router  # noqa: F401 (importing the routes registers every table)
from evenweek.database import create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]))
