"""A catalog recipe as it is written, in a content file or by the editor. Its nutrition is computed, never typed."""

from difflib import get_close_matches
from typing import Self

from pydantic import model_validator
from sqlmodel import Field

from evenweek.catalog.schemas import FdcId, Ingredient, MediaUrl, PrepMinutes, Quantity, Servings, Step
from evenweek.ingredients.schemas import IngredientDraft
from evenweek.ingredients.table import build_ingredient, read_ingredient_table
from evenweek.schemas import ApiModel, Name
from evenweek.vocabularies import Aisle, Cuisine, MealSlot, Unit

MAX_INGREDIENT_WEIGHT_G = 20_000


class IngredientDefinition(IngredientDraft):
    aisle: Aisle


class RecipeIngredientDraft(ApiModel):
    name: Name
    qty: Quantity
    unit: Unit
    fdc_id: FdcId | None = None
    definition: IngredientDefinition | None = Field(
        default=None, description="Required when the ingredient table lacks the name, and refused otherwise."
    )

    def resolve_ingredient(self) -> Ingredient:
        if self.definition is None:
            return read_ingredient_table()[self.name]
        return build_ingredient(self.name, self.definition.aisle, self.definition)

    def calculate_weight_g(self) -> float:
        return self.qty * self.resolve_ingredient().grams_per_unit[self.unit]

    @model_validator(mode="after")
    def validate_name(self) -> Self:
        names = read_ingredient_table().keys()
        if self.definition is not None and self.name in names:
            raise ValueError(f"definition must be omitted, because {self.name!r} is in the ingredient table")
        if self.definition is None and self.name not in names:
            raise ValueError(
                f"name {self.name!r} is not in the ingredient table and has no definition "
                f"(similar names: {get_close_matches(self.name, names)})"
            )
        return self

    @model_validator(mode="after")
    def validate_unit(self) -> Self:
        # The shopping list merges by name and unit, so a second unit would give the ingredient a second line.
        expected_unit = self.resolve_ingredient().default_unit
        if self.unit != expected_unit:
            raise ValueError(f"unit must be '{expected_unit}' for {self.name!r}, received '{self.unit}'")
        return self

    @model_validator(mode="after")
    def validate_weight(self) -> Self:
        weight_g = self.calculate_weight_g()
        if weight_g > MAX_INGREDIENT_WEIGHT_G:
            raise ValueError(f"qty must weigh at most {MAX_INGREDIENT_WEIGHT_G} g, received {weight_g:.0f} g")
        return self


class RecipeDraft(ApiModel):
    name: Name
    cuisine: Cuisine
    meal_slots: list[MealSlot] = Field(min_length=1, max_length=len(MealSlot))
    servings: Servings
    prep_minutes: PrepMinutes
    ingredients: list[RecipeIngredientDraft] = Field(min_length=1, max_length=100)
    steps: list[Step] = Field(min_length=1, max_length=100)


class EditorRecipeDraft(RecipeDraft):
    image_url: MediaUrl | None = Field(default=None, description="A URL from POST /admin/media or GET /recipes.")
