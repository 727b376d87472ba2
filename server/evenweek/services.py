from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from evenweek.jobs.queue import JobQueue
from evenweek.mail import Mailer


@dataclass(frozen=True)
class Services:
    """The clients of other servers. Each entry point constructs its own."""

    mailer: Mailer
    job_queue: JobQueue


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
