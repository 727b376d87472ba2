from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest

from evenweek.accounts.deletion import delete_account_rows
from evenweek.accounts.locking import lock_account
from tests.accounts.account_data import post_feedback
from tests.auth.password_requests import post_password_change, post_reset_request
from tests.factories import create_pantry_change
from tests.images import create_image_bytes, post_photo
from tests.members import post_login
from tests.passkeys.passkey_requests import post_registration_options
from tests.responses import get_error
from tests.rows import backdate_last_use
from tests.transactions import open_transaction, wait_until_blocked


def send_during_deletion(member, send_request):
    """Let the request authenticate while the account exists, and commit the deletion before the request writes."""
    client, account_id = member.client, UUID(member.account_id)
    with ThreadPoolExecutor() as executor, open_transaction(client) as session:
        client.portal.call(lock_account, session, account_id)
        response_future = executor.submit(send_request, member)
        wait_until_blocked(client)
        client.portal.call(delete_account_rows, session, account_id)
    return response_future.result()


def post_change(member):
    return member.post_sync([create_pantry_change()])


@pytest.mark.parametrize(
    "send_request",
    [
        post_change,
        post_feedback,
        post_password_change,
        post_registration_options,
        pytest.param(lambda member: post_photo(member, create_image_bytes()), id="post_photo"),
        pytest.param(lambda member: post_login(member.client, member.email), id="post_login"),
        pytest.param(lambda member: member.send_request("DELETE", "/me"), id="delete_account"),
    ],
)
def test_request_that_races_the_deletion_gets_a_401(member, send_request):
    assert get_error(send_during_deletion(member, send_request)) == (401, "account_deleted")


def test_update_of_a_tokens_last_use_does_not_deadlock_with_the_deletion(member):
    backdate_last_use(member, "auth_tokens", timedelta(days=2))

    assert get_error(send_during_deletion(member, post_change)) == (401, "account_deleted")


def test_reset_request_that_races_the_deletion_is_treated_as_an_unknown_email(client, mailer, member):
    response = send_during_deletion(member, lambda member: post_reset_request(client, member.email))

    assert (response.status_code, mailer.find_mails(member.email)) == (202, [])
