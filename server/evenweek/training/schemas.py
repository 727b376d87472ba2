import datetime
from enum import StrEnum, auto
from typing import Self

from pydantic import model_validator
from sqlmodel import BigInteger, Field, Text

from evenweek.database import JSON_COLUMN
from evenweek.programs.schemas import DistanceM, DurationSec, Prescription, Program, ProgramDayRef, Reps, WorkoutKind
from evenweek.schemas import ApiModel, Name, RecordId, TimestampMs, Weekday
from evenweek.vocabularies import EffortType

VALID_EFFORT_VALUES: dict[EffortType | None, set[float | None]] = {
    EffortType.RPE: {half_steps / 2 for half_steps in range(2, 21)},
    EffortType.RIR: set(range(11)),
    None: {None},
}


class EnrollmentStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    LEFT = auto()
    COMPLETED = auto()


class WorkoutVariant(StrEnum):
    FULL = auto()
    SHORT = auto()
    NO_EQUIPMENT = auto()


class WorkoutStatus(StrEnum):
    IN_PROGRESS = auto()
    SAVED = auto()
    DISCARDED = auto()


class EnrollmentContent(ApiModel):
    program_id: RecordId
    program_snapshot: Program = Field(sa_type=JSON_COLUMN)
    start_date: datetime.date
    status: EnrollmentStatus = Field(sa_type=Text)
    current_week: int = Field(ge=1, le=52)
    current_day: int = Field(ge=1, le=7)
    training_weekdays: list[Weekday] = Field(min_length=1, max_length=7, sa_type=JSON_COLUMN)


class ScheduleOverrideContent(ApiModel):
    enrollment_id: RecordId
    date: datetime.date
    target_date: datetime.date | None = Field(description="The day that the session moved to. Null is a skip.")


class WorkoutSessionContent(ApiModel):
    name: Name
    kind: WorkoutKind = Field(sa_type=Text)
    date: datetime.date
    started_at: TimestampMs = Field(sa_type=BigInteger)
    ended_at: TimestampMs | None = Field(sa_type=BigInteger)
    enrollment_id: RecordId | None
    program_day_ref: ProgramDayRef | None = Field(sa_type=JSON_COLUMN)
    variant: WorkoutVariant = Field(sa_type=Text)
    status: WorkoutStatus = Field(sa_type=Text)
    planned_exercises: list[Prescription] = Field(max_length=100, sa_type=JSON_COLUMN)


class SetEntryContent(ApiModel):
    session_id: RecordId
    exercise: Name
    order: int = Field(ge=0, le=10_000, description="Sorts the sets of one exercise within a session.")
    weight_kg: float | None = Field(ge=0, le=500)
    reps: Reps | None
    distance_m: DistanceM | None
    duration_sec: DurationSec | None
    effort_type: EffortType | None = Field(sa_type=Text)
    effort_value: float | None
    is_warmup: bool
    completed_at: TimestampMs = Field(sa_type=BigInteger)

    @model_validator(mode="after")
    def validate_effort(self) -> Self:
        if self.effort_value not in VALID_EFFORT_VALUES[self.effort_type]:
            raise ValueError(
                "effortValue must be 1 to 10 in steps of 0.5 for rpe, an integer from 0 to 10 for rir, "
                f"and null without effortType, received {self.effort_value}"
            )
        return self
