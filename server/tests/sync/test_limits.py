import json

import pytest

from tests.factories import create_pantry_change, create_recipe_change, create_recipe_fields
from tests.responses import get_error
from tests.rows import count_rows

MAX_BODY_BYTES = 4 * 1024 * 1024

for_each_recipe_limit = pytest.mark.parametrize(
    ("field", "shortest_value", "max_length"),
    [("name", "x", 120), ("ingredients", create_recipe_fields()["ingredients"], 100), ("steps", ["Stir."], 100)],
)


def create_changes(indexes):
    return [create_pantry_change(str(index)) for index in indexes]


def create_padded_body(byte_count):
    return json.dumps({"cursor": None, "changes": [create_pantry_change()]}).encode().ljust(byte_count)


def post_content(member, content):
    return member.client.post("/sync", content=content, headers=member.headers | {"Content-Type": "application/json"})


def test_body_of_4_mb_is_stored(member):
    post_content(member, create_padded_body(MAX_BODY_BYTES))

    assert count_rows(member, "pantry_items") == 1


def test_body_above_4_mb_is_refused_and_not_stored(member):
    response = post_content(member, create_padded_body(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert "at most 4194304 bytes" in response.json()["message"]
    assert count_rows(member, "pantry_items") == 0


def test_chunked_body_above_4_mb_is_refused(member):
    response = post_content(member, iter([create_padded_body(MAX_BODY_BYTES), b" "]))

    assert get_error(response) == (413, "body_too_large")


def test_declared_length_above_4_mb_is_refused_before_the_body_arrives(member):
    response = member.client.post("/sync", headers=member.headers | {"Content-Length": str(MAX_BODY_BYTES + 1)})

    assert get_error(response) == (413, "body_too_large")


def test_push_of_500_records_is_stored(member):
    member.sync_changes(create_changes(range(500)))

    assert count_rows(member, "pantry_items") == 500


def test_push_of_501_records_is_refused_and_not_stored(member):
    response = member.post_sync(create_changes(range(501)))

    assert get_error(response) == (422, "invalid_request")
    assert "at most 500" in response.json()["message"]
    assert count_rows(member, "pantry_items") == 0


def test_page_holds_1000_of_1001_records(member):
    # The profile is the 1,001st record.
    member.sync_changes(create_changes(range(500)))
    member.sync_changes(create_changes(range(500, 1000)))

    page = member.sync_changes(limit=1000)

    assert (len(page["changes"]), page["hasMore"]) == (1000, True)


def test_page_limit_of_1001_is_refused(member):
    response = member.post_sync(limit=1001)

    assert get_error(response) == (422, "invalid_request")
    assert "less than or equal to 1000" in response.json()["message"]


@for_each_recipe_limit
def test_recipe_at_its_limit_is_stored(member, field, shortest_value, max_length):
    change = create_recipe_change(**{field: shortest_value * max_length})

    member.sync_changes([change])

    assert member.pull_changes("ownRecipe") == [change]


@for_each_recipe_limit
def test_recipe_above_its_limit_is_rejected_and_not_stored(member, field, shortest_value, max_length):
    change = create_recipe_change(**{field: shortest_value * (max_length + 1)})

    [rejected_record] = member.sync_changes([change])["rejectedRecords"]

    assert f"at most {max_length}" in rejected_record["reason"]
    assert member.pull_changes("ownRecipe") == []
