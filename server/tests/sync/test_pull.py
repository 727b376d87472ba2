from tests.factories import create_pantry_change, create_recipe_change, create_set_change
from tests.responses import get_error


def test_pull_omits_the_records_of_another_member(member, other_member):
    other_member.sync_changes([create_pantry_change()])

    assert member.pull_changes("pantryItem") == []


def test_push_is_not_echoed_to_its_sender(member):
    cursor = member.sync_changes()["cursor"]

    push_response = member.sync_changes([create_pantry_change()], cursor)
    next_response = member.sync_changes(cursor=push_response["cursor"])

    assert push_response["changes"] + next_response["changes"] == []


def test_pages_follow_write_order_across_record_types(member):
    cursor = member.sync_changes()["cursor"]
    for change in [create_set_change("a"), create_pantry_change("b"), create_set_change("c")]:
        member.sync_changes([change])

    first_page = member.sync_changes(cursor=cursor, limit=2)
    last_page = member.sync_changes(cursor=first_page["cursor"], limit=2)

    assert ([change["id"] for change in first_page["changes"]], first_page["hasMore"]) == (["a", "b"], True)
    assert ([change["id"] for change in last_page["changes"]], last_page["hasMore"]) == (["c"], False)


def test_page_ends_with_the_record_that_reaches_500_000_characters(member):
    cursor = member.sync_changes()["cursor"]
    member.sync_changes([create_recipe_change(record_id, steps=["x" * 2000] * 100) for record_id in "abcd"])

    first_page = member.sync_changes(cursor=cursor)
    last_page = member.sync_changes(cursor=first_page["cursor"])

    assert ([change["id"] for change in first_page["changes"]], first_page["hasMore"]) == (["a", "b", "c"], True)
    assert ([change["id"] for change in last_page["changes"]], last_page["hasMore"]) == (["d"], False)


def test_cursor_ahead_of_the_account_is_refused(member):
    cursor = member.sync_changes()["cursor"]

    assert get_error(member.post_sync(cursor=f"{cursor}0")) == (409, "cursor_expired")


def test_cursor_of_another_epoch_is_refused(member):
    response = member.post_sync(cursor=f"{'0' * 32}.1")

    assert get_error(response) == (409, "cursor_expired")


def test_sync_requires_a_token(client):
    assert client.post("/sync", json={"cursor": None, "changes": []}).status_code == 401
