from tests.factories import create_pantry_change


def test_push_notifies_a_connected_phone(client, member):
    with client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json({"token": member.token})
        websocket.receive_json()

        member.sync_changes([create_pantry_change()])

        assert websocket.receive_json() == {"type": "changed"}


def test_socket_with_an_unknown_token_is_closed(client):
    with client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json({"token": "unknown"})

        assert websocket.receive()["code"] == 1008
