from enum import StrEnum, auto

from sqlmodel import Field

from evenweek.catalog.schemas import Macros
from evenweek.schemas import ApiModel, StorableText
from evenweek.vocabularies import Unit


class FoodForm(StrEnum):
    DRY = auto()
    COOKED = auto()


class Food(Macros):
    """A result of the nutrient search. The macros are per 100 g."""

    name: str = Field(description="The ingredient table's name, or the USDA description of any other food.")
    ndb_number: str = Field(description="Several ingredients can share one.")
    usda_description: str = Field(description="The food that the macros were measured on.")
    form: FoodForm | None
    grams_per_unit: dict[Unit, float] = Field(description="Only mass units for a food outside the ingredient table.")


class NutrientQuery(ApiModel):
    q: StorableText = Field(max_length=120)
    limit: int = Field(default=20, ge=1, le=50)
