import os
from contextlib import contextmanager

import pytest

from evenweek.jobs.queue import parse_redis_url
from tests.commands import build_environment, run_command, start_command
from tests.polling import wait_until
from tests.rows import count_rows

REDIS_URL = os.environ.get("REDIS_URL")

requires_redis = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


@contextmanager
def start_worker(settings, output_directory):
    """Yield the worker's process once it has completed the jobs that it runs at start."""
    log_path = output_directory / "worker.log"
    with start_command("evenweek.worker", build_environment(settings) | {"REDIS_URL": REDIS_URL}, log_path) as process:
        # arq logs a completed job after this arrow.
        expected_lines = ["← complete_deletions", "← expire_rows", "← clean_up_media"]
        wait_until(lambda: all(line in log_path.read_text() for line in expected_lines))
        yield process


@requires_redis
def test_worker_completes_an_enqueued_deletion(settings, tmp_path, member, photo_directory, delete_through_arq):
    with start_worker(settings, tmp_path):
        delete_through_arq(member, REDIS_URL)
        wait_until(lambda: count_rows(member, "pending_deletions") == 0)

    assert not photo_directory.exists()


@requires_redis
def test_worker_completes_a_deletion_whose_job_was_lost(
    settings, tmp_path, member, photo_directory, delete_through_arq
):
    delete_through_arq(member)

    with start_worker(settings, tmp_path):
        assert not photo_directory.exists()


def test_worker_reports_an_unreachable_redis_in_one_line(settings, tmp_path):
    result = run_command("evenweek.worker", build_environment(settings), tmp_path)

    assert result == (1, ["Cannot use Redis (ConnectionError). Start it, or correct REDIS_URL."])


def test_percent_encoded_redis_password_is_decoded():
    assert parse_redis_url("redis://:a%2Fb@127.0.0.1").password == "a/b"
