"""Loads the bundled recipes, covers and programs: python -m evenweek.load_content"""

import asyncio
import sys
from pathlib import Path

from sqlalchemy.exc import DBAPIError

from evenweek.content.files import CONTENT_DIRECTORY, ContentError
from evenweek.content.loader import Content, prepare_content, store_content
from evenweek.database import open_session_factory
from evenweek.settings import StorageSettings, load_settings


def load_content(settings: StorageSettings, content_directory: Path = CONTENT_DIRECTORY) -> Content:
    content = prepare_content(content_directory, settings.media_directory)
    asyncio.run(commit_content(settings.database_url, content))
    return content


async def commit_content(database_url: str, content: Content) -> None:
    async with open_session_factory(database_url) as session_factory, session_factory.begin() as session:
        await store_content(session, content)


def run_command() -> None:
    try:
        content = load_content(load_settings(StorageSettings))
    except (ContentError, OSError) as error:
        sys.exit(f"Cannot load the content: {error}")
    except DBAPIError as error:
        sys.exit(f"Cannot load the content: {error.orig}. Check DATABASE_URL, and run `alembic upgrade head` first.")
    print(f"Loaded {len(content.recipes)} recipes and {len(content.programs)} programs.")


if __name__ == "__main__":
    run_command()
