from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Text

from evenweek.catalog.schemas import Servings
from evenweek.database import JSON_COLUMN
from evenweek.schemas import ApiModel, Weekday
from evenweek.vocabularies import DietTag, EffortType, UnitSystem


class AccountResponse(ApiModel):
    id: UUID
    email: str
    created_at: datetime


class ProfileContent(ApiModel):
    units: UnitSystem = Field(sa_type=Text)
    week_start: Weekday
    diet_tags: list[DietTag] = Field(max_length=len(DietTag), sa_type=JSON_COLUMN)
    gym_access: bool
    day_start_hour: int = Field(ge=0, le=23)
    default_servings: Servings
    rest_duration_sec: int = Field(ge=15, le=600)
    effort_type: EffortType = Field(sa_type=Text)
