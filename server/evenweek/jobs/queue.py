"""A job has no arguments: it finds its pending work in PostgreSQL, so a lost queue loses nothing."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, replace
from typing import Protocol
from urllib.parse import unquote

from arq import create_pool
from arq.connections import RedisSettings
from pydantic_core import to_json
from redis import RedisError

from evenweek.database import SessionFactory, open_session_factory
from evenweek.settings import Settings

Job = Callable[[SessionFactory, Settings], Awaitable[None]]

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    async def enqueue_job(self, job: Job) -> None: ...


@dataclass(frozen=True)
class ArqJobQueue:
    redis_url: str

    async def enqueue_job(self, job: Job) -> None:
        # Jobs are rare, and a connection for each lets the API start and run while Redis is down.
        try:
            async with await create_pool(parse_redis_url(self.redis_url), job_serializer=to_json) as redis:
                await redis.enqueue_job(job.__name__)
        except (OSError, RedisError) as error:
            logger.warning("Cannot enqueue %s (%s), leaving it to its schedule", job.__name__, type(error).__name__)


def parse_redis_url(redis_url: str) -> RedisSettings:
    redis_settings = RedisSettings.from_dsn(redis_url)
    # arq neither decodes a percent-encoded password nor checks the host name of a TLS certificate.
    password = redis_settings.password and unquote(redis_settings.password)
    return replace(redis_settings, password=password, ssl_check_hostname=True, conn_retries=0)


async def run_job(job: Job, settings: Settings) -> None:
    async with open_session_factory(settings.database_url) as session_factory:
        await job(session_factory, settings)
