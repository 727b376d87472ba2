from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev.databases import SERVER_DIRECTORY
from evenweek.main import create_app
from evenweek.settings import Settings


def create_dev_settings(database_url: str) -> Settings:
    data_directory = SERVER_DIRECTORY / ".data" / str(make_url(database_url).database)
    return Settings(database_url=database_url, media_directory=data_directory / "media")


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings)
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
