from typing import Annotated

from annotated_types import Interval
from pydantic import StringConstraints, model_validator
from sqlmodel import Field, Text

from evenweek.database import JSON_COLUMN
from evenweek.pagination import PageQuery
from evenweek.schemas import ApiModel, Name, RecordId, StorableText
from evenweek.vocabularies import Aisle, Cuisine, DietTag, MealSlot, Unit

Servings = Annotated[int, Interval(ge=1, le=12)]
PrepMinutes = Annotated[int, Interval(ge=0, le=1440)]
Quantity = Annotated[float, Interval(ge=0, le=1_000_000_000)]
FdcId = Annotated[int, Interval(ge=1, le=2**31 - 1)]
Step = Annotated[StorableText, StringConstraints(min_length=1, max_length=2000)]
# A path on this server. The app sends its token with the request, so another host must never appear here.
MediaUrl = Annotated[str, StringConstraints(pattern=r"^/media/[A-Za-z0-9/_-]+\.webp$", max_length=200)]


class Macros(ApiModel):
    kcal: Quantity
    protein: Quantity
    carbs: Quantity
    fat: Quantity


class NutrientMatch(Macros):
    """The USDA food chosen for a recipe ingredient. The macros are per 100 g."""

    ndb_number: Name
    name: StorableText = Field(max_length=200)
    # The weight of one of the ingredient's unit, so that the match stays valid when the quantity changes.
    grams_per_unit: Quantity


class RecipeIngredient(ApiModel):
    name: Name
    qty: Quantity = Field(description='0 means that no amount is stated, as in "salt to taste".')
    unit: Unit
    aisle: Aisle
    fdc_id: FdcId | None
    substitutes: list[Name] = Field(max_length=20)
    nutrient_match: NutrientMatch | None


class RecipeFields(Macros):
    """The macros are per serving."""

    name: Name
    servings: Servings
    prep_minutes: PrepMinutes
    cuisine: Cuisine = Field(sa_type=Text)
    diet_tags: list[DietTag] = Field(max_length=len(DietTag), sa_type=JSON_COLUMN)
    meal_slots: list[MealSlot] = Field(max_length=len(MealSlot), sa_type=JSON_COLUMN)
    ingredients: list[RecipeIngredient] = Field(max_length=100, sa_type=JSON_COLUMN)
    steps: list[Step] = Field(max_length=100, sa_type=JSON_COLUMN)
    image_url: MediaUrl | None


class Recipe(RecipeFields):
    id: RecordId
    owner_id: RecordId | None = Field(description="Null for a catalog recipe.")


class Ingredient(Macros):
    """A row of the curated ingredient table. The macros are per 100 g."""

    name: Name
    aliases: list[Name]
    aisle: Aisle
    ndb_number: str
    default_unit: Unit = Field(description="The unit that catalog recipes use for this ingredient.")
    grams_per_unit: dict[Unit, float]
    diet_tags: list[DietTag] = Field(description="The diets that this ingredient does not rule out.")
    substitutes: list[Name]


class RecipeQuery(PageQuery):
    cuisine: Cuisine | None = None
    diet: list[DietTag] = Field(default=[], description="A recipe must have every listed tag.")
    max_prep: PrepMinutes | None = None
    q: StorableText = Field(default="", max_length=120, description="Matches recipe and ingredient names.")

    @model_validator(mode="before")
    @classmethod
    def remove_blank_parameters(cls, parameters: dict[str, object]) -> dict[str, object]:
        """Read `?cuisine=&diet=` as no filter."""
        return {name: value for name, value in parameters.items() if value not in ("", [""])}
