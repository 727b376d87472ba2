import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import drop_database, execute_maintenance_statement, get_database_url, prepare_database
from evenweek.main import create_app
from tests.responses import get_error, send_concurrently
from tests.transactions import BLOCKED_BACKENDS, execute_sql, open_transaction, wait_until_blocked

DATABASE_NAME = f"evenweek_test_{uuid4().hex}"


@pytest.fixture(scope="module")
def client(settings, services):
    """Uses its own database, so that an outage does not disconnect the other tests' application."""
    database_url = get_database_url(DATABASE_NAME)
    prepare_database(database_url)
    with TestClient(create_app(settings.model_copy(update={"database_url": database_url}), services)) as test_client:
        yield test_client
    drop_database(database_url)


@contextmanager
def simulate_outage():
    """Close every connection and refuse new ones, as a stopped PostgreSQL does."""
    terminate_connections = f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '{DATABASE_NAME}'"
    asyncio.run(execute_maintenance_statement(f"ALTER DATABASE {DATABASE_NAME} ALLOW_CONNECTIONS false"))
    asyncio.run(execute_maintenance_statement(terminate_connections))
    try:
        yield
    finally:
        asyncio.run(execute_maintenance_statement(f"ALTER DATABASE {DATABASE_NAME} ALLOW_CONNECTIONS true"))


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_during_an_outage(client):
    with simulate_outage():
        assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_sync_is_503_during_an_outage(member):
    with simulate_outage():
        assert get_error(member.post_sync()) == (503, "database_unavailable")


def test_request_that_loses_its_connection_is_503(client, member):
    with ThreadPoolExecutor() as executor, open_transaction(client) as session:
        client.portal.call(session.exec, text("LOCK TABLE profiles"))
        response_future = executor.submit(member.post_sync)
        wait_until_blocked(client)

        execute_sql(client, f"SELECT pg_terminate_backend(pid) FROM {BLOCKED_BACKENDS}")

        assert get_error(response_future.result()) == (503, "database_unavailable")


def test_request_that_times_out_waiting_for_a_lock_is_503(client, member):
    with open_transaction(client) as session:
        client.portal.call(session.exec, text("LOCK TABLE profiles"))

        assert get_error(member.post_sync()) == (503, "database_unavailable")


def test_socket_is_told_to_retry_during_an_outage(client, member):
    with simulate_outage(), client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json({"token": member.token})

        assert websocket.receive()["code"] == 1013


def test_first_requests_after_an_outage_succeed(member):
    send_concurrently(member.post_sync, 5)
    with simulate_outage():
        pass

    assert send_concurrently(member.post_sync, 5) == [200] * 5
