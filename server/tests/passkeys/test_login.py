from dataclasses import replace
from datetime import timedelta

import pytest

from tests.auth.password_requests import post_password_change, post_reset_confirmation, request_reset
from tests.passkeys.authenticator import generate_private_key
from tests.passkeys.passkey_requests import (
    create_assertion,
    list_passkeys,
    log_in_with_passkey,
    post_assertion,
    post_login_options,
    post_registration_options,
    register_passkey,
    remove_passkey,
)
from tests.responses import get_error, send_concurrently
from tests.rows import backdate_rows


@pytest.fixture
def authenticator(member):
    return register_passkey(member)


def test_passkey_signs_in_to_its_own_account_without_an_email(client, member, other_member):
    register_passkey(other_member)
    authenticator = register_passkey(member)

    body = log_in_with_passkey(client, authenticator).json()

    assert (body["accountId"], body["email"]) == (member.account_id, member.email)
    assert replace(member, token=body["token"]).post_sync().status_code == 200


def test_login_records_the_last_use(client, member, authenticator):
    log_in_with_passkey(client, authenticator)

    assert list_passkeys(member)[0]["lastUsedAt"] is not None


def test_extra_and_null_keys_of_a_platform_are_ignored(client, authenticator):
    assertion = create_assertion(client, authenticator) | {"rawId": None, "authenticatorAttachment": None}
    assertion["response"] |= {"userHandle": None, "attestationObject": None}

    assert post_assertion(client, assertion).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"origin": "https://evenweek.example.other.example"}, id="wrong origin"),
        pytest.param({"private_key": generate_private_key()}, id="bad signature"),
        pytest.param({"is_user_verified": False}, id="no user verification"),
    ],
)
def test_invalid_assertion_is_refused(client, authenticator, overrides):
    assert get_error(log_in_with_passkey(client, replace(authenticator, **overrides))) == (400, "invalid_passkey")


def test_assertion_for_another_relying_party_is_refused(client, authenticator):
    options = post_login_options(client).json() | {"rpId": "other.example"}

    assert get_error(post_assertion(client, authenticator.create_assertion(options))) == (400, "invalid_passkey")


def test_replayed_challenge_is_refused_under_concurrent_requests(client, authenticator):
    assertion = create_assertion(client, authenticator)

    assert send_concurrently(lambda: post_assertion(client, assertion), 3) == [200, 400, 400]


def test_failed_attempt_consumes_its_challenge(client, authenticator):
    options = post_login_options(client).json()
    post_assertion(client, replace(authenticator, is_user_verified=False).create_assertion(options))

    assert get_error(post_assertion(client, authenticator.create_assertion(options))) == (400, "invalid_challenge")


def test_registration_challenge_is_refused(client, member, authenticator):
    options = post_registration_options(member).json() | {"rpId": "evenweek.example"}

    assert get_error(post_assertion(client, authenticator.create_assertion(options))) == (400, "invalid_challenge")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(4, 200), (5, 400)])
def test_challenge_expires_after_five_minutes(client, authenticator, age_minutes, expected_status):
    assertion = create_assertion(client, authenticator)
    backdate_rows(client, "passkey_challenges", timedelta(minutes=age_minutes))

    assert post_assertion(client, assertion).status_code == expected_status


@pytest.mark.parametrize(
    ("first_count", "second_count", "expected_status"),
    [
        pytest.param(0, 0, 200, id="synced passkey without a counter"),
        pytest.param(5, 2**32 - 1, 200, id="increased"),
        pytest.param(5, 5, 400, id="cloned authenticator"),
    ],
)
def test_signature_count_must_increase(client, authenticator, first_count, second_count, expected_status):
    log_in_with_passkey(client, replace(authenticator, sign_count=first_count))

    assert log_in_with_passkey(client, replace(authenticator, sign_count=second_count)).status_code == expected_status


def test_removed_passkey_is_refused(client, member, authenticator):
    remove_passkey(member, list_passkeys(member)[0])

    assert get_error(log_in_with_passkey(client, authenticator)) == (400, "unknown_passkey")


def test_password_reset_removes_only_the_members_passkeys(client, mailer, member, other_member, authenticator):
    other_authenticator = register_passkey(other_member)

    post_reset_confirmation(client, request_reset(client, mailer, member.email))

    assert get_error(log_in_with_passkey(client, authenticator)) == (400, "unknown_passkey")
    assert log_in_with_passkey(client, other_authenticator).status_code == 200


def test_password_change_removes_the_passkeys(client, member, authenticator):
    post_password_change(member)

    assert get_error(log_in_with_passkey(client, authenticator)) == (400, "unknown_passkey")
