"""Runs the background jobs: python -m evenweek.worker"""

import logging.config
import sys
from typing import Any

from arq import Worker, cron
from arq.cron import CronJob
from pydantic_core import from_json, to_json
from redis import RedisError

from evenweek.jobs.queue import Job, parse_redis_url, run_job
from evenweek.jobs.schedule import SCHEDULES_BY_JOB, Schedule
from evenweek.logs import LOGGING_CONFIG
from evenweek.settings import ProductionSettings, Settings, load_settings

JOB_TIMEOUT_SECONDS = 30 * 60


def create_cron_job(job: Job, schedule: Schedule, settings: Settings) -> CronJob:
    """The worker runs `job` at start, on `schedule`, and whenever its name is enqueued."""

    async def run_scheduled_job(ctx: dict[Any, Any]) -> None:
        await run_job(job, settings)

    return cron(run_scheduled_job, name=job.__name__, hour=schedule.hour, minute=schedule.minute, run_at_startup=True)


def create_worker(settings: ProductionSettings) -> Worker:
    return Worker(
        cron_jobs=[create_cron_job(job, schedule, settings) for job, schedule in SCHEDULES_BY_JOB.items()],
        redis_settings=parse_redis_url(settings.redis_url),
        job_timeout=JOB_TIMEOUT_SECONDS,
        keep_result=0,
        # arq's default is pickle, with which write access to Redis would allow running code.
        job_serializer=to_json,
        job_deserializer=from_json,
    )


def run_command() -> None:
    settings = load_settings(ProductionSettings)
    logging.config.dictConfig(LOGGING_CONFIG)
    try:
        create_worker(settings).run()
    except (OSError, RedisError) as error:
        sys.exit(f"Cannot use Redis ({type(error).__name__}). Start it, or correct REDIS_URL.")


if __name__ == "__main__":
    run_command()
