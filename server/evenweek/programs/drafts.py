"""A program as it is written, in a content file or by the editor. A measure that does not apply can be omitted."""

from collections import Counter
from typing import Self

from pydantic import model_validator
from sqlmodel import Field

from evenweek.programs.schemas import (
    DistanceM,
    DurationSec,
    MeasureType,
    Prescription,
    ProgramDayRef,
    ProgramSummary,
    Reps,
    WorkoutKind,
)
from evenweek.schemas import Name


class PrescriptionDraft(Prescription):
    reps: Reps | None = None
    duration_sec: DurationSec | None = None
    distance_m: DistanceM | None = None
    recovery_sec: DurationSec | None = None

    @model_validator(mode="after")
    def validate_measure(self) -> Self:
        if self.measure_type in (MeasureType.WEIGHT_REPS, MeasureType.REPS) and self.reps is None:
            raise ValueError(f"reps is required for measureType '{self.measure_type}'")
        if self.measure_type == MeasureType.DURATION and self.duration_sec is None:
            raise ValueError(f"durationSec is required for measureType '{self.measure_type}'")
        if self.measure_type == MeasureType.DISTANCE_DURATION and self.distance_m is None and self.duration_sec is None:
            raise ValueError(f"distanceM or durationSec is required for measureType '{self.measure_type}'")
        return self


class ProgramExerciseDraft(PrescriptionDraft):
    no_equipment_alt: PrescriptionDraft | None = None


class ProgramDayDraft(ProgramDayRef):
    name: Name
    kind: WorkoutKind
    exercises: list[ProgramExerciseDraft] = Field(min_length=1, max_length=30)

    @model_validator(mode="after")
    def validate_run_durations(self) -> Self:
        # The app guides a run by the clock.
        if self.kind == WorkoutKind.RUN and any(exercise.duration_sec is None for exercise in self.exercises):
            raise ValueError("durationSec is required for every exercise when kind is 'run'")
        return self


class ProgramDraft(ProgramSummary):
    days: list[ProgramDayDraft] = Field(min_length=1, max_length=364)

    @model_validator(mode="after")
    def validate_day_sequence(self) -> Self:
        day_counts = Counter(day.week for day in self.days)
        weeks = sorted(day_counts)
        if weeks != list(range(1, self.weeks + 1)):
            raise ValueError(f"days must cover weeks 1 to {self.weeks}, received weeks {weeks}")

        expected_positions = [(week, day) for week in weeks for day in range(1, day_counts[week] + 1)]
        for index, (week, day) in enumerate(expected_positions):
            if (self.days[index].week, self.days[index].day) != (week, day):
                raise ValueError(f"days must be consecutive, so days.{index} must be week {week}, day {day}")
        return self
