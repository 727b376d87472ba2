"""Creates, migrates and drops databases on the developer's PostgreSQL server."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or the local default, with its database replaced by `database_name` if given."""
    url = make_url(os.environ.get("DATABASE_URL", "postgresql:///evenweek_dev"))
    return url.set(database=database_name).render_as_string(hide_password=False)


async def execute_maintenance_statement(statement: str) -> None:
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        database_name = make_url(database_url).database
        await execute_maintenance_statement(f"CREATE DATABASE \"{database_name}\" ENCODING 'UTF8' TEMPLATE template0")
    else:
        await connection.close()


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    database_name = make_url(database_url).database
    asyncio.run(execute_maintenance_statement(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_url = get_database_url(f"evenweek_test_{uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
