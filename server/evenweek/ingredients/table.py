"""The curated ingredient table. It changes only with a release, so each worker reads it once."""

from collections.abc import Mapping
from functools import cache

from evenweek.catalog.schemas import Ingredient
from evenweek.content.files import CONTENT_DIRECTORY, ContentError, read_content_file
from evenweek.ingredients.schemas import FoodProperty, IngredientDraft
from evenweek.ingredients.weights import derive_unit_weights
from evenweek.nutrients.usda import read_usda_foods
from evenweek.vocabularies import Aisle, DietTag

EXCLUDED_PROPERTIES: dict[DietTag, set[FoodProperty]] = {
    DietTag.VEGETARIAN: {FoodProperty.MEAT, FoodProperty.FISH},
    DietTag.VEGAN: {FoodProperty.MEAT, FoodProperty.FISH, FoodProperty.DAIRY, FoodProperty.EGG, FoodProperty.HONEY},
    DietTag.PESCATARIAN: {FoodProperty.MEAT},
    DietTag.GLUTEN_FREE: {FoodProperty.GLUTEN},
    DietTag.DAIRY_FREE: {FoodProperty.DAIRY},
    # These two depend on a whole serving, so no single ingredient rules them out.
    DietTag.HIGH_PROTEIN: set(),
    DietTag.LOW_CARB: set(),
}


@cache
def read_ingredient_table() -> Mapping[str, Ingredient]:
    """Return every ingredient, keyed and sorted by name."""
    ingredients: dict[str, Ingredient] = {}
    for aisle in Aisle:
        path = CONTENT_DIRECTORY / "ingredients" / f"{aisle}.toml"
        for name, draft in read_content_file(path, dict[str, IngredientDraft]).items():
            if name in ingredients:
                raise ContentError(path, f"{name!r} is already in aisle {ingredients[name].aisle}")
            ingredients[name] = build_ingredient(name, aisle, draft)
    return dict(sorted(ingredients.items()))


def build_ingredient(name: str, aisle: Aisle, draft: IngredientDraft) -> Ingredient:
    return Ingredient(
        name=name,
        aliases=draft.aliases,
        aisle=aisle,
        ndb_number=draft.ndb_number,
        default_unit=draft.default_unit,
        grams_per_unit=derive_unit_weights(draft.grams_per_unit),
        diet_tags=[tag for tag, properties in EXCLUDED_PROPERTIES.items() if properties.isdisjoint(draft.contains)],
        substitutes=draft.substitutes,
        **read_usda_foods()[draft.ndb_number].macros_per_100_g,
    )
