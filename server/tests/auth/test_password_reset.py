from datetime import timedelta

import pytest

from tests.auth.password_requests import NEW_PASSWORD, post_reset_confirmation, post_reset_request, request_reset
from tests.members import Member, create_email, post_login
from tests.responses import get_error, send_concurrently
from tests.rows import backdate_rows


@pytest.fixture
def confirmation(client, mailer, member):
    return request_reset(client, mailer, member.email)


def post_wrong_code(client, confirmation):
    wrong_code = f"{(int(confirmation['code']) + 1) % 10**8:08}"
    return post_reset_confirmation(client, confirmation | {"code": wrong_code})


def test_reset_replaces_the_password(client, member, confirmation):
    post_reset_confirmation(client, confirmation)

    assert post_login(client, member.email, NEW_PASSWORD).status_code == 200
    assert post_login(client, member.email).status_code == 401


def test_reset_signs_in(client, member, confirmation):
    body = post_reset_confirmation(client, confirmation).json()

    assert (body["accountId"], body["email"]) == (member.account_id, member.email)
    assert Member(client, body["accountId"], body["email"], body["token"]).post_sync().status_code == 200


def test_reset_revokes_earlier_tokens(client, member, confirmation):
    post_reset_confirmation(client, confirmation)

    assert get_error(member.post_sync()) == (401, "invalid_token")


def test_reset_does_not_affect_another_member(client, other_member, confirmation):
    post_reset_confirmation(client, confirmation).raise_for_status()

    assert other_member.post_sync().status_code == 200
    assert post_login(client, other_member.email).status_code == 200


def test_request_answers_a_registered_and_an_unknown_email_alike(client, member):
    registered_response = post_reset_request(client, member.email)
    unknown_response = post_reset_request(client, create_email())

    assert registered_response.status_code == unknown_response.status_code == 202
    assert registered_response.headers == unknown_response.headers


def test_wrong_code_is_answered_alike_for_a_registered_and_an_unknown_email(client, confirmation):
    unknown_confirmation = confirmation | post_reset_request(client, create_email()).json()

    assert post_wrong_code(client, confirmation).json() == post_wrong_code(client, unknown_confirmation).json()


def test_unknown_email_receives_no_mail(client, mailer):
    email = create_email()

    post_reset_request(client, email)

    assert mailer.find_mails(email) == []


def test_code_is_single_use_under_concurrent_requests(client, confirmation):
    assert send_concurrently(lambda: post_reset_confirmation(client, confirmation), 3) == [200, 400, 400]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, confirmation, wrong_attempt_count, expected_status):
    send_concurrently(lambda: post_wrong_code(client, confirmation), wrong_attempt_count)

    assert post_reset_confirmation(client, confirmation).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_code_expires_after_15_minutes(client, member, confirmation, age_minutes, expected_status):
    backdate_rows(client, "password_resets", timedelta(minutes=age_minutes))

    assert post_reset_confirmation(client, confirmation).status_code == expected_status


def test_code_of_another_member_is_refused(client, mailer, other_member, confirmation):
    other_code = request_reset(client, mailer, other_member.email)["code"]

    assert get_error(post_reset_confirmation(client, confirmation | {"code": other_code})) == (400, "invalid_code")


def test_wrong_codes_for_a_second_request_leave_the_first_code_valid(client, mailer, member, confirmation):
    second_confirmation = request_reset(client, mailer, member.email)
    send_concurrently(lambda: post_wrong_code(client, second_confirmation), 5)

    assert post_reset_confirmation(client, confirmation).status_code == 200
