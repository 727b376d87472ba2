from enum import StrEnum, auto
from typing import Annotated

from pydantic import StringConstraints
from sqlmodel import BigInteger, Field, Text

from evenweek.database import JSON_COLUMN
from evenweek.schemas import ApiModel, RecordId, TimestampMs, Weekday


class ReminderKind(StrEnum):
    MEAL = auto()
    WORKOUT = auto()
    CHECKIN = auto()


class NotificationPermission(StrEnum):
    UNASKED = auto()
    GRANTED = auto()
    DENIED = auto()


class ReminderContent(ApiModel):
    kind: ReminderKind = Field(sa_type=Text)
    time: Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    days: list[Weekday] = Field(max_length=7, sa_type=JSON_COLUMN)
    enabled: bool


class DeviceRegistrationContent(ApiModel):
    device_id: RecordId
    permission: NotificationPermission = Field(sa_type=Text)
    asked_at: TimestampMs | None = Field(sa_type=BigInteger)
