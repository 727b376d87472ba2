import os
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev.databases import SERVER_DIRECTORY
from dev.job_queue import InProcessJobQueue
from dev.mailer import FileMailer
from evenweek.main import create_app
from evenweek.services import Services
from evenweek.settings import Settings, load_settings


def get_data_directory(database_url: str) -> Path:
    return SERVER_DIRECTORY / ".data" / str(make_url(database_url).database)


def create_dev_settings(database_url: str) -> Settings:
    data_directory = get_data_directory(database_url)
    deletion_log_directory = data_directory / "deleted-accounts"
    media_directory = data_directory / "media"
    for directory in (deletion_log_directory, media_directory):
        directory.mkdir(parents=True, exist_ok=True)
    overrides = {
        "database_url": database_url,
        "media_directory": media_directory,
        "deletion_log_directory": deletion_log_directory,
        # Browser tests create all of their accounts from one address.
        "ip_rate_limit_multiplier": 10_000,
        "passkey_domain": "localhost",
        "passkey_origin": f"http://localhost:{os.environ.get('PREVIEW_PORT', '8082')}",
    }
    return load_settings(Settings, overrides)


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = FileMailer(get_data_directory(settings.database_url) / "mail")
    app = create_app(settings, Services(mailer=mailer, job_queue=InProcessJobQueue(settings)))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
