import pytest

from tests.auth.password_requests import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    post_password_change,
    post_reset_confirmation,
    request_reset,
)
from tests.members import post_login
from tests.responses import get_error


def test_change_replaces_the_password(client, member):
    post_password_change(member)

    assert post_login(client, member.email, NEW_PASSWORD).status_code == 200
    assert post_login(client, member.email).status_code == 401


def test_wrong_current_password_is_not_a_401(member):
    assert get_error(post_password_change(member, WRONG_PASSWORD)) == (403, "incorrect_password")


def test_wrong_current_password_keeps_the_password(client, member):
    post_password_change(member, WRONG_PASSWORD)

    assert post_login(client, member.email).status_code == 200


def test_change_revokes_every_token_but_the_current_one(member):
    second_phone = member.log_in_again()

    post_password_change(member)

    assert member.post_sync().status_code == 200
    assert get_error(second_phone.post_sync()) == (401, "invalid_token")


def test_change_revokes_a_pending_reset_code(client, mailer, member):
    confirmation = request_reset(client, mailer, member.email)

    post_password_change(member)

    assert get_error(post_reset_confirmation(client, confirmation)) == (400, "invalid_code")


def test_change_does_not_affect_another_member(client, member, other_member):
    post_password_change(member).raise_for_status()

    assert other_member.post_sync().status_code == 200
    assert post_login(client, other_member.email).status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(7, 422), (8, 204), (128, 204), (129, 422)])
def test_new_password_has_8_to_128_characters(member, length, expected_status):
    assert post_password_change(member, new_password="x" * length).status_code == expected_status
