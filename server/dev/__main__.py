"""The development entry: python -m dev"""

import argparse
import asyncio
import os
import sys

import asyncpg
import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.databases import drop_database, get_database_url, prepare_database
from evenweek.content.files import ContentError
from evenweek.jobs.queue import run_job
from evenweek.jobs.schedule import SCHEDULES_BY_JOB
from evenweek.load_content import load_content
from evenweek.serve import KEEP_ALIVE_TIMEOUT_SECONDS


def run_dev_server() -> None:
    parser = argparse.ArgumentParser(description="Run the Evenweek API for development.")
    parser.add_argument("--scratch-database", metavar="NAME", help="drop and recreate this database, and serve it")
    scratch_database: str | None = parser.parse_args().scratch_database

    settings = create_dev_settings(get_database_url(scratch_database))
    try:
        if scratch_database:
            drop_database(settings.database_url)
        prepare_database(settings.database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL ({error}). Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/NAME."
        )

    try:
        load_content(settings)
        for job in SCHEDULES_BY_JOB:
            asyncio.run(run_job(job, settings))
    except ContentError as error:
        sys.exit(f"Cannot load the content: {error}")

    port = int(os.environ.get("API_PORT", "8000"))
    print(f"API: http://localhost:{port}", flush=True)
    # A phone on the local network has to reach the development server; a scratch server is for this machine only.
    host = "127.0.0.1" if scratch_database else "0.0.0.0"
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    run_dev_server()
