from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from evenweek.main import create_app
from evenweek.rate_limits.limits import FAILED_LOGIN_LIMIT
from tests.auth.password_requests import WRONG_PASSWORD, post_password_change, post_reset_confirmation, request_reset
from tests.members import create_email, post_login
from tests.passkeys.passkey_requests import log_in_with_passkey, register_passkey
from tests.rate_limits.attempts import record_attempts
from tests.responses import send_concurrently
from tests.rows import backdate_rows


def record_failures(client, email, failure_count):
    record_attempts(client, FAILED_LOGIN_LIMIT, failure_count, email=email, client_ip="192.0.2.1")


def post_wrong_logins(client, email, attempt_count):
    return [post_login(client, email, WRONG_PASSWORD).status_code for _ in range(attempt_count)]


def test_only_ten_of_many_concurrent_failures_are_verified(limited_client, member):
    status_codes = send_concurrently(lambda: post_login(limited_client, member.email, WRONG_PASSWORD), 30)

    assert status_codes == [401] * 10 + [429] * 20


def test_unknown_email_has_the_same_limit(limited_client):
    email = create_email()
    record_failures(limited_client, email, 9)

    assert post_wrong_logins(limited_client, email, 2) == [401, 429]


def test_refusal_names_the_limit_and_the_remaining_time(limited_client, member):
    record_failures(limited_client, member.email, 10)

    response = post_login(limited_client, member.email)

    assert response.json() == {
        "code": "rate_limited",
        "message": "at most 10 failed logins in 15 minutes per email and IP address",
    }
    assert 840 < int(response.headers["Retry-After"]) <= 900


def test_successful_logins_do_not_count(limited_client, member):
    record_failures(limited_client, member.email, 9)

    assert [post_login(limited_client, member.email).status_code for _ in range(2)] == [200, 200]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_limit_ends_after_15_minutes(limited_client, member, elapsed_minutes, expected_status):
    record_failures(limited_client, member.email, 10)
    backdate_rows(limited_client, "rate_limit_counters", timedelta(minutes=elapsed_minutes))

    assert post_login(limited_client, member.email).status_code == expected_status


def test_limit_applies_again_in_the_next_window(limited_client, member):
    record_failures(limited_client, member.email, 10)
    backdate_rows(limited_client, "rate_limit_counters", timedelta(minutes=15))
    record_failures(limited_client, member.email, 9)

    assert post_wrong_logins(limited_client, member.email, 2) == [401, 429]


def test_limit_holds_on_another_worker(limited_client, settings, services, member):
    record_failures(limited_client, member.email, 10)

    with TestClient(create_app(settings, services), client=("192.0.2.1", 50000)) as other_worker_client:
        assert post_login(other_worker_client, member.email).status_code == 429


def test_failures_for_one_email_do_not_limit_another_member(limited_client, member, other_member):
    record_failures(limited_client, member.email, 10)

    assert post_login(limited_client, other_member.email).status_code == 200


def test_one_address_cannot_lock_the_member_out_elsewhere(limited_client, member):
    record_failures(limited_client, member.email, 10)
    post_wrong_logins(limited_client, member.email, 41)
    limited_client.headers["X-Forwarded-For"] = "192.0.2.2"

    assert post_login(limited_client, member.email).status_code == 200


def test_email_has_50_failures_across_addresses(limited_client, member):
    record_attempts(limited_client, FAILED_LOGIN_LIMIT, 49, email=member.email)

    assert post_wrong_logins(limited_client, member.email, 2) == [401, 429]


def test_address_has_100_failures_across_emails(limited_client):
    record_attempts(limited_client, FAILED_LOGIN_LIMIT, 99, client_ip="192.0.2.1")

    assert post_wrong_logins(limited_client, create_email(), 2) == [401, 429]


def test_wrong_current_password_counts_as_a_failed_login(limited_client, member):
    record_failures(limited_client, member.email, 9)
    limited_member = replace(member, client=limited_client)

    assert [post_password_change(limited_member, WRONG_PASSWORD).status_code for _ in range(2)] == [403, 429]


def test_passkey_bypasses_the_limit(limited_client, member):
    record_failures(limited_client, member.email, 10)

    assert log_in_with_passkey(limited_client, register_passkey(member)).status_code == 200


def test_password_reset_bypasses_the_limit(limited_client, mailer, member):
    record_failures(limited_client, member.email, 10)
    confirmation = request_reset(limited_client, mailer, member.email)

    assert post_reset_confirmation(limited_client, confirmation).status_code == 200
