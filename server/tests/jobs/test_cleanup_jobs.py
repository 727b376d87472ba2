import asyncio
from datetime import timedelta

import pytest

from evenweek.jobs.cleanup import clean_up_media, expire_rows
from evenweek.jobs.queue import run_job
from tests.auth.password_requests import post_reset_request
from tests.members import create_email
from tests.passkeys.passkey_requests import post_login_options
from tests.responses import get_error
from tests.rows import backdate_last_use, backdate_rows, count_rows
from tests.transactions import execute_sql


@pytest.mark.parametrize(
    ("table_name", "elapsed_minutes", "expected_row_count"),
    [
        ("passkey_challenges", 4, 1),
        ("passkey_challenges", 5, 0),
        ("password_resets", 14, 1),
        ("password_resets", 15, 0),
        ("rate_limit_counters", 59, 3),
        ("rate_limit_counters", 60, 0),
    ],
)
def test_row_is_deleted_once_it_has_expired(client, settings, table_name, elapsed_minutes, expected_row_count):
    execute_sql(client, f"DELETE FROM {table_name}")
    post_login_options(client)
    post_reset_request(client, create_email())
    backdate_rows(client, table_name, timedelta(minutes=elapsed_minutes))

    asyncio.run(run_job(expire_rows, settings))

    assert execute_sql(client, f"SELECT count(*) FROM {table_name}").scalar_one() == expected_row_count


@pytest.mark.parametrize(("idle_days", "expected_active_count"), [(179, 1), (180, 0)])
def test_token_is_revoked_after_180_idle_days(client, settings, member, idle_days, expected_active_count):
    backdate_last_use(member, "auth_tokens", timedelta(days=idle_days))

    asyncio.run(run_job(expire_rows, settings))

    statement = "SELECT count(last_used_at) FROM auth_tokens WHERE user_id = :user_id"
    assert execute_sql(client, statement, user_id=member.account_id).scalar_one() == expected_active_count


def test_phone_with_an_expired_token_learns_of_a_later_deletion(settings, member):
    backdate_last_use(member, "auth_tokens", timedelta(days=3650))
    asyncio.run(run_job(expire_rows, settings))

    member.log_in_again().delete_account()
    asyncio.run(run_job(expire_rows, settings))

    assert get_error(member.post_sync()) == (401, "account_deleted")


def test_unused_photo_is_removed(settings, member, photo_directory):
    backdate_last_use(member, "photos", timedelta(days=31))

    asyncio.run(run_job(clean_up_media, settings))

    assert (list(photo_directory.iterdir()), count_rows(member, "photos")) == ([], 0)
