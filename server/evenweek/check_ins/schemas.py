import datetime
from typing import Annotated

from annotated_types import Interval
from sqlmodel import Field

from evenweek.schemas import ApiModel

Rating = Annotated[int, Interval(ge=1, le=5)]


class CheckInContent(ApiModel):
    """The record id is the date, which makes it unique per member."""

    date: datetime.date
    sleep_hours: float | None = Field(ge=0, le=16, multiple_of=0.5)
    water_glasses: int | None = Field(ge=0, le=20)
    mood: Rating | None
    energy: Rating | None
    soreness: Rating | None
