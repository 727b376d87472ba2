import pytest

from tests.editors import create_exercise, create_program_day
from tests.pages import fetch_items, fetch_names, fetch_names_by_page


def test_new_program_is_listed(client, editor):
    program = editor.save_program()

    assert fetch_items(client, "/programs") == [program]


def test_listed_days_can_be_sent_back_to_replace_the_program(client, editor):
    days = editor.save_program()["days"]

    editor.save_program(name="Press-ups", days=days)

    assert fetch_names(client, "/programs") == ["Press-ups"]


def test_omitted_measures_are_null(editor):
    [exercise] = editor.save_program()["days"][0]["exercises"]

    assert exercise == create_exercise(durationSec=None, distanceM=None, recoverySec=None, noEquipmentAlt=None)


def test_pages_hold_each_program_once(client, editor):
    for program_id in ["c", "a", "b"]:
        editor.save_program(program_id, name=program_id)

    assert fetch_names_by_page(client, "/programs", limit=2) == [["a", "b"], ["c"]]


@pytest.mark.parametrize(("week_count", "expected_status"), [(52, 200), (53, 422)])
def test_program_has_at_most_52_weeks(editor, week_count, expected_status):
    days = [create_program_day(week=week + 1, day=day + 1) for week in range(week_count) for day in range(7)]

    assert editor.put_program(weeks=week_count, days=days).status_code == expected_status


@pytest.mark.parametrize(
    ("positions", "expected_reason"),
    [
        ([(1, 1)], "days must cover weeks 1 to 2, received weeks [1]"),
        ([(1, 1), (2, 1), (3, 1)], "days must cover weeks 1 to 2, received weeks [1, 2, 3]"),
        ([(1, 1), (1, 1), (2, 1)], "days.1 must be week 1, day 2"),
        ([(1, 1), (2, 2)], "days.1 must be week 2, day 1"),
        ([(2, 1), (1, 1)], "days.0 must be week 1, day 1"),
    ],
)
def test_days_must_be_consecutive(editor, positions, expected_reason):
    response = editor.put_program(weeks=2, days=[create_program_day(week=week, day=day) for week, day in positions])

    assert response.status_code == 422
    assert expected_reason in response.json()["message"]


@pytest.mark.parametrize(
    ("exercise", "expected_reason"),
    [
        (create_exercise(sets=0), "sets: Input should be greater than or equal to 1"),
        (create_exercise(reps=None), "reps is required"),
        (create_exercise(measureType="duration"), "durationSec is required"),
        (create_exercise(measureType="distance_duration"), "distanceM or durationSec is required"),
        (create_exercise(noEquipmentAlt=create_exercise(reps=None)), "noEquipmentAlt: Value error, reps is required"),
    ],
)
def test_invalid_exercise_is_reported_with_its_path(editor, exercise, expected_reason):
    message = editor.put_program(days=[create_program_day(exercises=[exercise])]).json()["message"]

    assert message.startswith("body.days.0.exercises.0")
    assert expected_reason in message


def test_run_day_needs_a_duration_for_every_exercise(editor):
    response = editor.put_program(days=[create_program_day(kind="run")])

    assert "durationSec is required for every exercise" in response.json()["message"]
