import pytest
from fastapi.routing import iter_route_contexts

from evenweek.media.photos import get_photo_directory
from tests.accounts.account_data import list_member_tables, populate_account, post_feedback
from tests.factories import create_pantry_change
from tests.members import insert_member
from tests.passkeys.passkey_requests import register_passkey
from tests.polling import wait_until
from tests.routes.route_requests import REQUEST_BUILDERS, send_request
from tests.transactions import execute_sql

PRIVATE_TEXT = "private text"
# The last test of this file covers it.
WEBSOCKET_ROUTE_NAME = "stream_notifications"

for_each_route = pytest.mark.parametrize("route_name", REQUEST_BUILDERS)


@pytest.fixture(scope="module")
def owner(client):
    member = insert_member(client)
    populate_account(member)
    member.sync_changes([create_pantry_change("record-2", name=PRIVATE_TEXT)])
    post_feedback(member, PRIVATE_TEXT, "feedback-2")
    register_passkey(member, PRIVATE_TEXT)
    return member


def read_rows(member):
    """Return the text of the member's account row and of their rows in every table with a user_id."""
    queries = ["SELECT CAST(accounts AS text) FROM accounts WHERE id = :id"]
    queries += [
        f"SELECT CAST(t AS text) FROM {name} t WHERE user_id = :id" for name in list_member_tables(member.client)
    ]
    return sorted(execute_sql(member.client, " UNION ALL ".join(queries), id=member.account_id).scalars())


def read_photos(settings, member):
    return {path.read_bytes() for path in get_photo_directory(settings.media_directory, member.account_id).iterdir()}


def test_every_route_has_a_request_builder(client):
    route_names = [route.name for route in iter_route_contexts(client.app.routes)]

    assert sorted(route_names) == sorted([*REQUEST_BUILDERS, WEBSOCKET_ROUTE_NAME])


@for_each_route
def test_request_succeeds_with_valid_credentials(client, editor, member, route_name):
    editor.save_recipe()
    request = REQUEST_BUILDERS[route_name](member, member)

    assert send_request(client, request, request.get_valid_headers(member)).is_success


@for_each_route
def test_second_member_cannot_read_the_owners_data(client, settings, owner, other_member, route_name):
    request = REQUEST_BUILDERS[route_name](other_member, owner)
    private_texts = [PRIVATE_TEXT, owner.account_id, owner.email, owner.token]
    private_values = [*map(str.encode, private_texts), *read_photos(settings, owner)]

    response = send_request(client, request, other_member.headers)

    assert [value for value in private_values if value in response.content] == []


@for_each_route
def test_second_member_cannot_change_the_owners_data(client, settings, owner, other_member, route_name):
    request = REQUEST_BUILDERS[route_name](other_member, owner)
    expected_data = (read_rows(owner), read_photos(settings, owner))

    send_request(client, request, other_member.headers)

    assert (read_rows(owner), read_photos(settings, owner)) == expected_data


def test_second_member_is_not_notified_of_the_owners_push(client, member, other_member):
    relay = client.app_state["change_relay"]
    with (
        relay.subscribe(other_member.account_id) as other_subscription,
        relay.subscribe(member.account_id) as subscription,
    ):
        member.sync_changes([create_pantry_change()])
        wait_until(subscription.event.is_set)

        assert not other_subscription.event.is_set()
