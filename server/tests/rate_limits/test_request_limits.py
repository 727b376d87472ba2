from datetime import timedelta

import pytest

from evenweek.rate_limits.dependencies import normalise_client_ip
from evenweek.rate_limits.limits import PASSKEY_CHALLENGE_LIMIT, RESET_MAIL_LIMIT, SIGN_UP_LIMIT
from tests.auth.password_requests import post_reset_request
from tests.members import create_email, post_signup
from tests.passkeys.passkey_requests import post_login_options
from tests.rate_limits.attempts import record_attempts
from tests.rows import backdate_rows


def post_reset_requests(client, email, request_count):
    return [post_reset_request(client, email).status_code for _ in range(request_count)]


def test_fourth_reset_request_sends_no_mail(limited_client, mailer, member):
    assert post_reset_requests(limited_client, member.email, 4) == [202, 202, 202, 429]
    assert len(mailer.find_mails(member.email)) == 3


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (60, 202)])
def test_reset_limit_ends_after_an_hour(limited_client, elapsed_minutes, expected_status):
    email = create_email()
    post_reset_requests(limited_client, email, 3)
    backdate_rows(limited_client, "rate_limit_counters", timedelta(minutes=elapsed_minutes))

    assert post_reset_request(limited_client, email).status_code == expected_status


def test_email_has_10_reset_requests_across_addresses(limited_client):
    email = create_email()
    record_attempts(limited_client, RESET_MAIL_LIMIT, 9, email=email)

    assert post_reset_requests(limited_client, email, 2) == [202, 429]


def test_address_has_30_reset_requests_across_emails(limited_client):
    record_attempts(limited_client, RESET_MAIL_LIMIT, 29, client_ip="192.0.2.1")

    assert post_reset_requests(limited_client, create_email(), 2) == [202, 429]


def test_address_has_30_sign_ups(limited_client):
    record_attempts(limited_client, SIGN_UP_LIMIT, 29, client_ip="192.0.2.1")

    assert [post_signup(limited_client, create_email()).status_code for _ in range(2)] == [201, 429]


def test_address_has_300_passkey_challenges(limited_client):
    record_attempts(limited_client, PASSKEY_CHALLENGE_LIMIT, 299, client_ip="192.0.2.1")

    assert [post_login_options(limited_client).status_code for _ in range(2)] == [200, 429]


@pytest.mark.parametrize(
    ("host", "expected_ip"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
        ("fe80::1%eth0", "fe80::/64"),
    ],
)
def test_client_ip_identifies_one_subscriber(host, expected_ip):
    assert normalise_client_ip(host) == expected_ip
