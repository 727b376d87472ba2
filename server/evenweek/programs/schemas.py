from enum import StrEnum, auto
from typing import Annotated

from annotated_types import Interval
from sqlmodel import Field

from evenweek.database import JSON_COLUMN
from evenweek.schemas import ApiModel, Name, RecordId, StorableText

Reps = Annotated[int, Interval(ge=1, le=100)]
DurationSec = Annotated[int, Interval(ge=1, le=86_400)]
DistanceM = Annotated[float, Interval(gt=0, le=1_000_000)]


class MeasureType(StrEnum):
    WEIGHT_REPS = auto()
    REPS = auto()
    DURATION = auto()
    DISTANCE_DURATION = auto()


class WorkoutKind(StrEnum):
    """A strength workout is logged set by set; a run is guided interval by interval."""

    STRENGTH = auto()
    RUN = auto()


class Prescription(ApiModel):
    exercise: Name
    measure_type: MeasureType
    sets: int = Field(ge=1, le=100)
    reps: Reps | None
    duration_sec: DurationSec | None
    distance_m: DistanceM | None
    recovery_sec: DurationSec | None = Field(description="The walking break after each run interval.")


class ProgramExercise(Prescription):
    no_equipment_alt: Prescription | None


class ProgramDayRef(ApiModel):
    week: int = Field(ge=1, le=52)
    day: int = Field(ge=1, le=7)


class ProgramDay(ProgramDayRef):
    name: Name
    kind: WorkoutKind
    exercises: list[ProgramExercise] = Field(min_length=1, max_length=30)


class ProgramSummary(ApiModel):
    name: Name
    description: StorableText = Field(max_length=500)
    weeks: int = Field(ge=1, le=52)


class ProgramFields(ProgramSummary):
    days: list[ProgramDay] = Field(min_length=1, max_length=364, sa_type=JSON_COLUMN)


class Program(ProgramFields):
    id: RecordId
