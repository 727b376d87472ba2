"""Runs the API in production: python -m evenweek.serve"""

import uvicorn
from fastapi import FastAPI

from evenweek.jobs.queue import ArqJobQueue
from evenweek.logs import LOGGING_CONFIG
from evenweek.mail import SmtpMailer
from evenweek.main import create_app
from evenweek.services import Services
from evenweek.settings import ProductionSettings, load_settings

SHUTDOWN_TIMEOUT_SECONDS = 20
# Exceeds the usual idle timeouts of clients and proxies, which would otherwise reuse a connection as it is closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 125
# A phone sends only its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    return create_app(settings, Services(mailer=SmtpMailer(settings), job_queue=ArqJobQueue(settings.redis_url)))


def run_command() -> None:
    settings = load_settings(ProductionSettings)
    uvicorn.run(
        "evenweek.serve:create_production_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_worker_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=LOGGING_CONFIG,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


if __name__ == "__main__":
    run_command()
