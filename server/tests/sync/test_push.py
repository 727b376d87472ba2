import pytest

from tests.factories import create_change, create_pantry_change, create_plan_entry_change, create_set_change


@pytest.mark.parametrize(
    "change",
    [
        create_pantry_change(name="jalapeño'; DROP TABLE accounts; --"),
        create_set_change(weightKg=105.68702221000001),
        create_plan_entry_change(substitutions={"oats": None}),
    ],
)
def test_pulled_record_equals_the_pushed_record(member, change):
    member.sync_changes([change])

    assert member.pull_changes(change["type"]) == [change]


def test_newer_write_replaces_the_stored_row(member):
    member.sync_changes([create_pantry_change(updated_at=1, qty=1)])
    member.sync_changes([create_pantry_change(updated_at=2, qty=5)])

    assert member.pull_changes("pantryItem") == [create_pantry_change(updated_at=2, qty=5)]


@pytest.mark.parametrize("updated_at", [4, 5])
def test_older_or_tied_write_receives_the_stored_row(member, updated_at):
    stored_change = create_pantry_change(updated_at=5, qty=1)
    cursor = member.sync_changes([stored_change])["cursor"]

    response = member.sync_changes([create_pantry_change(updated_at=updated_at, qty=9)], cursor)

    assert response["changes"] == [stored_change]


def test_older_write_does_not_revive_a_deleted_record(member):
    tombstone = create_change("pantryItem", None, updated_at=5)
    member.sync_changes([tombstone])
    member.sync_changes([create_pantry_change(updated_at=4)])

    assert member.pull_changes("pantryItem") == [tombstone]


def test_newest_duplicate_in_a_batch_is_stored(member):
    member.sync_changes([create_pantry_change(updated_at=9, qty=9), create_pantry_change(updated_at=2, qty=2)])

    assert member.pull_changes("pantryItem") == [create_pantry_change(updated_at=9, qty=9)]


def test_valid_records_commit_beside_an_invalid_record(member):
    member.sync_changes([create_pantry_change("invalid", qty=-1), create_pantry_change("valid")])

    assert member.pull_changes("pantryItem") == [create_pantry_change("valid")]


@pytest.mark.parametrize(
    ("change", "expected_field"),
    [
        (create_pantry_change(name="a\x00b"), "name"),
        (create_pantry_change(colour="red"), "colour"),
        (create_plan_entry_change(servings=13), "servings"),
        (create_plan_entry_change(date="2027-02-30"), "date"),
        (create_set_change(effortType="rpe", effortValue=11), "effortValue"),
        (create_set_change(effortType="rir", effortValue=1.5), "effortValue"),
        (create_change("unknown", {}), "type"),
    ],
)
def test_rejection_names_the_invalid_field(member, change, expected_field):
    [rejected_record] = member.sync_changes([change])["rejectedRecords"]

    assert expected_field in rejected_record["reason"]


def test_push_cannot_overwrite_the_record_of_another_member(member, other_member):
    member.sync_changes([create_pantry_change(updated_at=1, qty=1)])
    other_member.sync_changes([create_pantry_change(updated_at=2, qty=2)])

    assert member.pull_changes("pantryItem") == [create_pantry_change(updated_at=1, qty=1)]
