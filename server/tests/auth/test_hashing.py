from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from evenweek.auth.passwords import hashing_limiter
from tests.auth.password_requests import post_password_change, post_reset_confirmation, request_reset
from tests.members import create_email, post_login, post_signup
from tests.polling import wait_until
from tests.responses import get_error
from tests.transactions import execute_sql


@contextmanager
def suspend_at_hashing(client, send_request):
    """Occupy the hashing thread, and yield the future of a request that is waiting for it."""
    with ThreadPoolExecutor() as executor:
        client.portal.call(hashing_limiter.acquire_on_behalf_of, executor)
        try:
            future = executor.submit(send_request)
            wait_until(lambda: hashing_limiter.statistics().tasks_waiting == 1)
            yield future
        finally:
            client.portal.call(hashing_limiter.release_on_behalf_of, executor)


def count_connections_in_use(client):
    return client.app_state["session_factory"].kw["bind"].pool.checkedout()


def test_signup_waits_without_a_connection(client):
    with suspend_at_hashing(client, lambda: post_signup(client, create_email())):
        assert count_connections_in_use(client) == 0


def test_login_waits_without_a_connection(client, member):
    with suspend_at_hashing(client, lambda: post_login(client, member.email)):
        assert count_connections_in_use(client) == 0


def test_password_change_waits_without_a_connection(client, member):
    with suspend_at_hashing(client, lambda: post_password_change(member)):
        assert count_connections_in_use(client) == 0


def test_password_reset_waits_without_a_connection(client, mailer, member):
    confirmation = request_reset(client, mailer, member.email)

    with suspend_at_hashing(client, lambda: post_reset_confirmation(client, confirmation)):
        assert count_connections_in_use(client) == 0


def test_login_refuses_a_password_that_is_replaced_during_its_verification(client, member):
    with suspend_at_hashing(client, lambda: post_login(client, member.email)) as login:
        execute_sql(client, "UPDATE accounts SET password_hash = 'replaced' WHERE id = :id", id=member.account_id)

    assert get_error(login.result()) == (401, "invalid_credentials")
