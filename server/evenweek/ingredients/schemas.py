from enum import StrEnum, auto
from typing import Annotated, Self

from annotated_types import Interval
from pydantic import field_validator, model_validator
from sqlmodel import Field

from evenweek.ingredients.weights import derive_unit_weights
from evenweek.nutrients.usda import read_usda_foods
from evenweek.pagination import PageQuery
from evenweek.schemas import ApiModel, Name
from evenweek.vocabularies import Unit

WeightG = Annotated[float, Interval(gt=0, le=10_000)]


class FoodProperty(StrEnum):
    MEAT = auto()
    FISH = auto()
    DAIRY = auto()
    EGG = auto()
    HONEY = auto()
    GLUTEN = auto()


class IngredientDraft(ApiModel):
    """An ingredient as it is written, before its macros, diet tags and other weights are derived."""

    aliases: list[Name] = Field(default=[], max_length=20)
    ndb_number: Name
    default_unit: Unit
    grams_per_unit: dict[Unit, WeightG] = Field(default={})
    contains: set[FoodProperty]
    substitutes: list[Name] = Field(default=[], max_length=20)

    @field_validator("ndb_number")
    @classmethod
    def validate_ndb_number(cls, ndb_number: str) -> str:
        if ndb_number not in read_usda_foods():
            raise ValueError(f"{ndb_number!r} is not in the USDA table")
        return ndb_number

    @model_validator(mode="after")
    def validate_default_unit(self) -> Self:
        if self.default_unit not in derive_unit_weights(self.grams_per_unit):
            raise ValueError(f"gramsPerUnit has no weight for defaultUnit '{self.default_unit}'")
        return self


class IngredientQuery(PageQuery):
    limit: int = Field(default=500, ge=1, le=500)
