import asyncio

from evenweek.accounts.deletion import complete_deletions
from evenweek.jobs.queue import run_job
from evenweek.media.photos import get_photo_directory
from tests.rows import count_rows


def test_deletion_stays_pending_while_redis_is_unreachable(member, delete_through_arq):
    delete_through_arq(member)

    assert count_rows(member, "pending_deletions") == 1


def test_deletion_is_logged_before_its_job_runs(settings, member, delete_through_arq):
    delete_through_arq(member)

    assert (settings.deletion_log_directory / member.account_id).exists()


def test_job_writes_a_missing_log_entry(settings, member, delete_through_arq):
    log_entry_path = settings.deletion_log_directory / member.account_id
    delete_through_arq(member)
    log_entry_path.unlink()

    asyncio.run(run_job(complete_deletions, settings))

    assert log_entry_path.exists()


def test_failed_deletion_stays_pending_without_blocking_the_next(
    settings, member, other_member, photo_directory, delete_through_arq
):
    # A file in place of the directory makes its removal fail.
    blocking_path = get_photo_directory(settings.media_directory, other_member.account_id)
    blocking_path.touch()
    delete_through_arq(other_member)
    delete_through_arq(member)

    asyncio.run(run_job(complete_deletions, settings))
    blocking_path.unlink()

    assert (count_rows(other_member, "pending_deletions"), count_rows(member, "pending_deletions")) == (1, 0)
