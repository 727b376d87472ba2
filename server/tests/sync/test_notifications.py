from contextlib import contextmanager

import pytest

from tests.auth.password_requests import post_password_change
from tests.factories import create_pantry_change
from tests.members import Member


@contextmanager
def connect_socket(member):
    """Yield a socket that has received its first notification."""
    with member.client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json({"token": member.token})
        websocket.receive_json()
        yield websocket


def receive_close_code(websocket):
    message = websocket.receive()
    while message["type"] != "websocket.close":
        message = websocket.receive()
    return message["code"]


def log_out(member):
    member.send_request("POST", "/auth/logout")


def change_password_on_another_phone(member):
    post_password_change(member.log_in_again())


def test_push_notifies_a_connected_phone(member):
    with connect_socket(member) as websocket:
        member.sync_changes([create_pantry_change()])

        assert websocket.receive_json() == {"type": "changed"}


def test_deletion_notifies_a_second_phone(member):
    with connect_socket(member.log_in_again()) as websocket:
        member.delete_account()

        assert websocket.receive_json() == {"type": "changed"}


def test_socket_with_an_unknown_token_is_closed(client):
    with client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json({"token": "unknown"})

        assert websocket.receive()["code"] == 1008


@pytest.mark.parametrize("revoke_token", [log_out, change_password_on_another_phone, Member.delete_account])
def test_socket_is_closed_when_its_token_is_revoked(member, revoke_token):
    with connect_socket(member) as websocket:
        revoke_token(member)

        assert receive_close_code(websocket) == 1008


def test_socket_stays_open_when_another_phone_logs_out(member):
    other_phone = member.log_in_again()
    with connect_socket(member) as websocket:
        log_out(other_phone)
        websocket.receive_json()

        member.sync_changes([create_pantry_change()])

        assert websocket.receive_json() == {"type": "changed"}
