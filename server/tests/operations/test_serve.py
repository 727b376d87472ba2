import re
from dataclasses import replace

import pytest
from websockets import ConnectionClosed

from tests.accounts.account_data import post_feedback
from tests.members import create_email, post_login
from tests.responses import get_error
from tests.server_process import start_server
from tests.transactions import execute_sql


@pytest.fixture(scope="module")
def server(settings, tmp_path_factory):
    with start_server(settings, tmp_path_factory.mktemp("server")) as running_server:
        yield running_server


@pytest.fixture
def failing_insert(client):
    """Makes storing feedback fail with a PostgreSQL error that quotes the text."""
    execute_sql(client, "ALTER TABLE feedback ADD CONSTRAINT always_fails CHECK (CAST(text AS integer) = 0) NOT VALID")
    yield
    execute_sql(client, "ALTER TABLE feedback DROP CONSTRAINT always_fails")


def request_resets_through_proxy(server, forwarded_for_values):
    body = {"email": create_email()}
    return [
        server.client.post("/auth/password-reset/request", json=body, headers={"X-Forwarded-For": value}).status_code
        for value in forwarded_for_values
    ]


def test_request_is_logged_by_its_route_name(server):
    server.client.get("/recipes")

    assert re.search(r"INFO evenweek.requests GET list_recipes 200 \d+ms\n", server.wait_for_log("list_recipes"))


def test_log_holds_no_personal_data(server, member):
    headers = member.headers | {"X-Forwarded-For": "192.0.2.7"}
    with server.connect_socket(member, f"?token={member.token}"):
        post_login(server.client, member.email)
        server.client.get(f"/{member.email}", headers=headers)
        server.client.get("/nutrients?q=prunes", headers=headers)

    log = server.wait_for_log("nutrients")

    assert [text for text in (member.email, member.token, "prunes", "192.0.2.7", "127.0.0.1") if text in log] == []


def test_unexpected_error_has_the_error_shape(server, member, failing_insert):
    assert get_error(post_feedback(replace(member, client=server.client))) == (500, "internal_error")


def test_traceback_holds_frames_but_no_personal_data(server, member, failing_insert):
    post_feedback(replace(member, client=server.client), member.email)
    server.client.get("/programs")

    log = server.wait_for_log("list_programs")

    assert "in store_feedback" in log
    assert member.email not in log


def test_trusted_proxy_sets_the_client_address(server):
    forwarded_for_values = ["192.0.2.1"] * 4 + ["192.0.2.2"]

    assert request_resets_through_proxy(server, forwarded_for_values) == [202, 202, 202, 429, 202]


def test_address_that_a_client_prepends_is_ignored(server):
    forwarded_for_values = [f"198.51.100.{index}, 192.0.2.3" for index in range(4)]

    assert request_resets_through_proxy(server, forwarded_for_values) == [202, 202, 202, 429]


def test_untrusted_peer_cannot_set_the_client_address(settings, tmp_path):
    with start_server(settings, tmp_path, TRUSTED_PROXIES="192.0.2.0/24") as server:
        forwarded_for_values = [f"198.51.100.{index}" for index in range(4)]

        assert request_resets_through_proxy(server, forwarded_for_values) == [202, 202, 202, 429]


def test_shutdown_closes_an_open_socket_without_an_error(settings, tmp_path, member):
    with start_server(settings, tmp_path) as server, server.connect_socket(member) as websocket:
        server.process.terminate()

        with pytest.raises(ConnectionClosed, match="received 1012"):
            for _notification in websocket:
                pass
        server.process.wait(timeout=10)

    assert [line for line in server.log_path.read_text().splitlines() if " INFO " not in line] == []
