from dataclasses import dataclass

from evenweek.accounts.deletion import complete_deletions
from evenweek.jobs.cleanup import clean_up_media, expire_rows
from evenweek.jobs.queue import Job


@dataclass(frozen=True)
class Schedule:
    minute: int
    # None is every hour.
    hour: int | None = None


SCHEDULES_BY_JOB: dict[Job, Schedule] = {
    complete_deletions: Schedule(minute=0),
    expire_rows: Schedule(minute=10),
    clean_up_media: Schedule(hour=3, minute=20),
}
