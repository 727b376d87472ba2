from dataclasses import replace
from uuid import UUID

from tests.members import create_email, post_signup
from tests.responses import get_error
from tests.transactions import execute_sql


def delete_without_logging(member):
    """Leave the database as a backup that is older than the account does."""
    execute_sql(member.client, "DELETE FROM auth_tokens WHERE user_id = :id", id=member.account_id)
    execute_sql(member.client, "DELETE FROM accounts WHERE id = :id", id=member.account_id)


def sign_up_again(member):
    body = post_signup(member.client, member.email, previousToken=member.token).raise_for_status().json()
    return replace(member, account_id=body["accountId"], token=body["token"])


def test_lost_account_gets_its_id_again(member):
    delete_without_logging(member)

    assert sign_up_again(member).account_id == member.account_id


def test_token_of_a_second_phone_recovers_the_id(member):
    second_phone = member.log_in_again()
    delete_without_logging(member)

    assert sign_up_again(second_phone).account_id == member.account_id


def test_recovered_account_can_be_recovered_again(member):
    delete_without_logging(member)
    recovered_member = sign_up_again(member)
    delete_without_logging(recovered_member)

    assert sign_up_again(recovered_member).account_id == member.account_id


def test_email_alone_does_not_recover_the_id(member):
    delete_without_logging(member)

    assert sign_up_again(replace(member, token=None)).account_id != member.account_id


def test_id_in_place_of_the_recovery_key_does_not_recover_the_id(member):
    delete_without_logging(member)
    token = f"{UUID(member.account_id).hex}.secret"

    assert sign_up_again(replace(member, token=token)).account_id != member.account_id


def test_token_of_another_member_gives_neither_id(member, other_member):
    delete_without_logging(member)

    new_member = sign_up_again(replace(member, token=other_member.token))

    assert new_member.account_id not in (member.account_id, other_member.account_id)


def test_another_email_does_not_recover_the_id(member):
    delete_without_logging(member)

    assert sign_up_again(replace(member, email=create_email())).account_id != member.account_id


def test_existing_account_is_not_replaced(client, member):
    assert get_error(post_signup(client, member.email, previousToken=member.token)) == (409, "email_taken")


def test_id_of_a_deleted_account_is_not_reused(member):
    member.delete_account()

    assert sign_up_again(member).account_id != member.account_id


def test_id_of_a_deletion_that_is_not_logged_yet_is_not_reused(client, member):
    delete_without_logging(member)
    execute_sql(client, "INSERT INTO pending_deletions VALUES (:id)", id=member.account_id)

    assert sign_up_again(member).account_id != member.account_id


def test_recovery_key_does_not_authenticate(member):
    recovery_key, _ = member.token.split(".")

    assert get_error(replace(member, token=f"{recovery_key}.").post_sync()) == (401, "invalid_token")
