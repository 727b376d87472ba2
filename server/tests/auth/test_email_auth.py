import pytest

from tests.members import PASSWORD, create_email, create_member, post_login, post_signup
from tests.responses import get_error


def test_signup_creates_a_profile_that_any_edit_outranks(client):
    [profile] = create_member(client).pull_changes("profile")

    assert profile["updatedAt"] == 0


def test_password_of_a_signup_logs_in(client):
    assert post_login(client, create_member(client).email).status_code == 200


def test_signup_refuses_a_registered_email_in_another_case(client, member):
    response = post_signup(client, member.email.upper())

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "no-at-sign"),
        ("email", "=?utf-8?q?other?=@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
    ],
)
def test_signup_names_the_invalid_field(client, field, value):
    response = client.post("/auth/signup", json={"email": create_email(), "password": PASSWORD, field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}:")


def test_validation_error_does_not_echo_the_password(client):
    response = post_signup(client, create_email(), password="s3cret")

    assert "s3cret" not in response.text


def test_login_ignores_case_and_surrounding_spaces_in_the_email(client, member):
    response = post_login(client, f" {member.email.upper()} ")

    assert response.json()["accountId"] == member.account_id


def test_login_answers_a_wrong_password_and_an_unknown_email_alike(client, member):
    wrong_password = post_login(client, member.email, "another password")
    unknown_email = post_login(client, create_email())

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_logout_revokes_the_token(client, member):
    client.post("/auth/logout", headers=member.headers)

    assert member.post_sync().status_code == 401
