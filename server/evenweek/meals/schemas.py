import datetime
from enum import StrEnum, auto
from typing import Literal

from sqlmodel import BigInteger, Field, Text

from evenweek.catalog.schemas import Quantity, Recipe, RecipeFields, Servings
from evenweek.database import JSON_COLUMN
from evenweek.schemas import ApiModel, Name, RecordId, StorableText, TimestampMs
from evenweek.vocabularies import Aisle, MealSlot, Unit


class PlanEntryStatus(StrEnum):
    PLANNED = auto()
    DONE = auto()
    SKIPPED = auto()
    EATEN_OUT = auto()


class ShoppingItemSource(StrEnum):
    PLAN = auto()
    MANUAL = auto()


class OwnRecipeContent(RecipeFields):
    # Tells the app's own recipes from catalog ones. Access is decided by the row's user_id alone.
    owner_id: RecordId


class FavouriteContent(ApiModel):
    """The record id is the recipe id."""

    created_at: TimestampMs = Field(sa_type=BigInteger)


class Substitution(ApiModel):
    """Replaces one ingredient. `qty` is for the recipe's own servings, like the ingredient's."""

    name: Name
    qty: Quantity
    unit: Unit
    aisle: Aisle


class Deduction(ApiModel):
    """What Done subtracted from a pantry item's `qty` or a shopping item's `checkedQty`."""

    record_type: Literal["pantryItem", "shoppingItem"]
    record_id: RecordId
    qty: Quantity
    unit: Unit


class PlanEntryContent(ApiModel):
    date: datetime.date
    slot: MealSlot = Field(sa_type=Text)
    recipe_id: RecordId | None
    recipe_snapshot: Recipe | None = Field(sa_type=JSON_COLUMN)
    servings: Servings
    status: PlanEntryStatus = Field(sa_type=Text)
    note: StorableText = Field(max_length=500)
    substitutions: dict[Name, Substitution | None] = Field(
        max_length=100,
        sa_type=JSON_COLUMN,
        description="Keyed by normalised ingredient name. Null leaves the ingredient out.",
    )
    deductions: list[Deduction] = Field(max_length=500, sa_type=JSON_COLUMN)
    source_entry_id: RecordId | None = Field(description="The entry whose leftovers this one is.")


class ShoppingItemContent(ApiModel):
    week_start: datetime.date
    name: Name
    qty: Quantity
    unit: Unit = Field(sa_type=Text)
    aisle: Aisle = Field(sa_type=Text)
    source: ShoppingItemSource = Field(sa_type=Text)
    checked: bool
    checked_qty: Quantity


class PantryItemContent(ApiModel):
    name: Name
    qty: Quantity | None
    unit: Unit | None = Field(sa_type=Text)
    aisle: Aisle = Field(sa_type=Text)
