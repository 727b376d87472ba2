from dataclasses import dataclass

from evenweek.jobs.queue import Job, run_job
from evenweek.settings import Settings


@dataclass(frozen=True)
class InProcessJobQueue:
    """Runs each job at once, so that development needs neither Redis nor the worker."""

    settings: Settings

    async def enqueue_job(self, job: Job) -> None:
        await run_job(job, self.settings)
