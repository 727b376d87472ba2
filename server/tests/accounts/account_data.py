"""Fills every table that has a user_id, so that the deletion and export tests cover each one."""

from tests.auth.password_requests import post_reset_request
from tests.factories import (
    create_change,
    create_pantry_change,
    create_plan_entry_change,
    create_recipe_change,
    create_set_change,
)
from tests.images import upload_photo
from tests.passkeys.passkey_requests import post_registration_options, register_passkey
from tests.rows import count_rows
from tests.transactions import execute_sql

PRESCRIPTION = {
    "exercise": "Push-up",
    "measureType": "reps",
    "sets": 3,
    "reps": 10,
    "durationSec": None,
    "distanceM": None,
    "recoverySec": None,
}
PROGRAM_DAY = {
    "week": 1,
    "day": 1,
    "name": "Push",
    "kind": "strength",
    "exercises": [PRESCRIPTION | {"noEquipmentAlt": None}],
}
ENROLLMENT = {
    "programId": "push-ups",
    "programSnapshot": {"id": "push-ups", "name": "Push-ups", "description": "", "weeks": 1, "days": [PROGRAM_DAY]},
    "startDate": "2027-01-11",
    "status": "active",
    "currentWeek": 1,
    "currentDay": 1,
    "trainingWeekdays": [1],
}
WORKOUT_SESSION = {
    "name": "Push",
    "kind": "strength",
    "date": "2027-01-15",
    "startedAt": 1_800_000_000_000,
    "endedAt": None,
    "enrollmentId": None,
    "programDayRef": None,
    "variant": "full",
    "status": "in_progress",
    "plannedExercises": [PRESCRIPTION],
}
CHECK_IN = {"date": "2027-01-11", "sleepHours": 7.5, "waterGlasses": None, "mood": 4, "energy": None, "soreness": None}

CHANGES = [
    create_recipe_change(),
    create_change("favourite", {"createdAt": 1_800_000_000_000}),
    create_plan_entry_change(),
    create_change(
        "shoppingItem",
        create_pantry_change(weekStart="2027-01-11", source="manual", checked=False, checkedQty=0)["content"],
    ),
    create_pantry_change(),
    create_change("enrollment", ENROLLMENT),
    create_change("scheduleOverride", {"enrollmentId": "record-1", "date": "2027-01-11", "targetDate": None}),
    create_change("workoutSession", WORKOUT_SESSION),
    create_set_change(),
    create_change("checkIn", CHECK_IN),
    create_change("reminder", {"kind": "meal", "time": "18:00", "days": [1], "enabled": True}),
    create_change("deviceRegistration", {"deviceId": "device-1", "permission": "unasked", "askedAt": None}),
]


def post_feedback(member, text="Add a barcode scanner", feedback_id="feedback-1"):
    return member.send_request("POST", "/feedback", {"id": feedback_id, "text": text})


def populate_account(member):
    member.sync_changes(CHANGES)
    post_feedback(member)
    upload_photo(member)
    register_passkey(member)
    post_registration_options(member)
    post_reset_request(member.client, member.email)


def list_member_tables(client):
    """Return the name of every table of the database that has a user_id."""
    statement = "SELECT table_name FROM information_schema.columns WHERE column_name = 'user_id'"
    return execute_sql(client, statement).scalars().all()


def count_rows_by_table(member):
    return {name: count_rows(member, name) for name in list_member_tables(member.client)}
