from collections import Counter
from itertools import pairwise

import pytest


@pytest.fixture
def programs(bundled_content):
    return {program.id: program for program in bundled_content.programs}


@pytest.fixture
def strength_days(programs):
    return programs["strength-basics"].days


@pytest.fixture
def run_days(programs):
    return programs["first-5k"].days


def get_runs(day):
    return day.exercises[1:-1]


def calculate_volume(prescription):
    return prescription.sets * (prescription.reps or prescription.duration_sec)


@pytest.mark.parametrize(
    ("program_id", "name", "week_count"), [("strength-basics", "Strength basics", 8), ("first-5k", "First 5K", 9)]
)
def test_program_has_three_days_in_every_week(programs, program_id, name, week_count):
    program = programs[program_id]

    assert (program.name, program.weeks) == (name, week_count)
    assert [day.day for day in program.days] == [1, 2, 3] * week_count


def test_strength_alternates_two_full_body_days(strength_days):
    assert [day.name for day in strength_days] == ["Full body A", "Full body B"] * 12


def test_strength_day_has_four_exercises_and_about_12_sets(strength_days):
    sizes = {(len(day.exercises), sum(exercise.sets for exercise in day.exercises)) for day in strength_days}

    assert sizes == {(4, 12), (4, 13)}


@pytest.mark.parametrize("day_name", ["Full body A", "Full body B"])
def test_every_strength_exercise_and_alternative_progresses(strength_days, day_name):
    first_day, *_, last_day = (day for day in strength_days if day.name == day_name)

    for first, last in zip(first_day.exercises, last_day.exercises, strict=True):
        assert calculate_volume(last) > calculate_volume(first)
        assert calculate_volume(last.no_equipment_alt) > calculate_volume(first.no_equipment_alt)


def test_alternatives_are_floor_exercises(strength_days):
    alternatives = {exercise.no_equipment_alt.exercise for day in strength_days for exercise in day.exercises}

    assert alternatives == {
        "Bodyweight squat",
        "Glute bridge",
        "Pike push-up",
        "Plank",
        "Prone Y raise",
        "Push-up",
        "Reverse lunge",
        "Superman",
    }


def test_alternatives_are_distinct_within_a_day(strength_days):
    for day in strength_days:
        assert len({exercise.no_equipment_alt.exercise for exercise in day.exercises}) == 4


def test_run_day_has_its_runs_between_two_walks(run_days):
    for day in run_days:
        assert day.kind == "run"
        assert (day.exercises[0].exercise, day.exercises[-1].exercise) == ("Warm-up walk", "Cool-down walk")
        assert {run.exercise for run in get_runs(day)} == {"Run"}


def test_first_5k_goes_from_one_minute_runs_to_30_minutes(run_days):
    [first_run] = get_runs(run_days[0])
    [last_run] = get_runs(run_days[-1])

    assert (first_run.sets, first_run.duration_sec) == (8, 60)
    assert (last_run.sets, last_run.duration_sec) == (1, 1800)


def test_every_interval_but_the_last_has_a_walking_break(run_days):
    for day in run_days:
        recoveries = [run.recovery_sec for run in get_runs(day) for _ in range(run.sets)]
        assert None not in recoveries[:-1]


def test_running_time_grows_every_week(run_days):
    seconds_by_week = Counter()
    for day in run_days:
        seconds_by_week[day.week] += sum(calculate_volume(run) for run in get_runs(day))

    assert all(earlier < later for earlier, later in pairwise(seconds_by_week.values()))
