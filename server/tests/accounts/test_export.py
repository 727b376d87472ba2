import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from evenweek.export.service import ROWS_PER_CHUNK
from evenweek.sync.registry import RECORD_TYPES
from tests.accounts.account_data import count_rows_by_table, populate_account, post_feedback
from tests.factories import create_change, create_pantry_change, create_plan_entry_change, create_set_change
from tests.images import upload_photo
from tests.transactions import open_transaction, wait_until_blocked

SECTIONS_BY_TABLE = {record_type.table.name: name for name, record_type in RECORD_TYPES.items()} | {
    "feedback": "feedback",
    "photos": "photo",
}
CREDENTIAL_TABLES = {"auth_tokens", "passkey_challenges", "passkey_credentials", "password_resets"}
# An account that can export has no row in pending_deletions.
EXCLUDED_TABLES = CREDENTIAL_TABLES | {"pending_deletions"}


def get_export(member):
    return member.send_request("GET", "/export").raise_for_status()


def test_every_table_with_a_user_id_is_exported_or_deliberately_excluded(member):
    populate_account(member)
    expected_counts = {
        name: count for name, count in count_rows_by_table(member).items() if name not in EXCLUDED_TABLES
    }

    export = get_export(member).json()

    assert {name: len(export[section]) for name, section in SECTIONS_BY_TABLE.items()} == expected_counts


def test_export_omits_the_records_of_another_member(member, other_member):
    populate_account(other_member)

    export = get_export(member).json()

    assert [item["id"] for section in SECTIONS_BY_TABLE.values() for item in export[section]] == ["profile"]


def test_export_has_no_section_for_credentials(member):
    export = get_export(member).json()

    assert export.keys() - SECTIONS_BY_TABLE.values() == {"formatVersion", "exportedAt", "account"}


def test_export_has_format_version_1(member):
    assert get_export(member).json()["formatVersion"] == 1


def test_export_has_the_public_fields_of_the_account(member):
    assert get_export(member).json()["account"] == member.send_request("GET", "/me").json()


@pytest.mark.parametrize("change", [create_pantry_change(name='"jalapeño"\\\n],'), create_plan_entry_change()])
def test_record_has_every_pushed_field(member, change):
    member.sync_changes([change])

    [record] = get_export(member).json()[change["type"]]

    assert record == {"id": "record-1", **change["content"], "updatedAt": "1970-01-01T00:00:00.001+00:00"}


@pytest.mark.parametrize(
    ("timestamp_ms", "expected_prefix"),
    [(1_800_000_000_123, "2027-01-15T08:00:00.123+00:00"), (2**53 - 1, "287396-10-12T08:59:00")],
)
def test_timestamp_is_exported_as_a_readable_time(member, timestamp_ms, expected_prefix):
    member.sync_changes([create_set_change(completedAt=timestamp_ms)])

    assert get_export(member).json()["setEntry"][0]["completedAt"].startswith(expected_prefix)


def test_deleted_record_is_omitted(member):
    member.sync_changes([create_change("pantryItem", None)])

    assert get_export(member).json()["pantryItem"] == []


def test_photo_is_listed_by_its_url(member):
    url = upload_photo(member)

    assert get_export(member).json()["photo"] == [{"url": url}]


def test_each_record_has_its_own_line(member):
    member.sync_changes([create_pantry_change("a"), create_pantry_change("b")])

    lines = [line for line in get_export(member).text.splitlines() if "onion" in line]

    assert [json.loads(line.rstrip(","))["id"] for line in lines] == ["a", "b"]


def test_records_keep_their_write_order_across_chunks(member):
    record_ids = [str(index) for index in range(ROWS_PER_CHUNK + 1)]
    member.sync_changes([create_pantry_change(record_id) for record_id in record_ids])

    assert [record["id"] for record in get_export(member).json()["pantryItem"]] == record_ids


def test_write_during_the_export_is_not_included(client, member):
    with ThreadPoolExecutor() as executor, open_transaction(client) as session:
        # Suspends the export at a section that precedes the feedback.
        client.portal.call(session.exec, text("LOCK TABLE favourites"))
        export_future = executor.submit(get_export, member)
        wait_until_blocked(client)
        post_feedback(member).raise_for_status()

    assert export_future.result().json()["feedback"] == []
