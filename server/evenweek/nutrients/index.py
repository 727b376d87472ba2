"""Maps each word to the food names that contain it. Each worker builds it once, from the bundled files."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache

from evenweek.catalog.drafts import RecipeDraft
from evenweek.catalog.schemas import Ingredient
from evenweek.content.files import CONTENT_DIRECTORY, list_content_files, read_content_file
from evenweek.ingredients.table import read_ingredient_table
from evenweek.nutrients.usda import UsdaFood, read_usda_foods
from evenweek.nutrients.words import split_words

# A category that precedes the food's own name, as in "Fish, herring, Atlantic, raw".
CATEGORY_PREFIX = re.compile(
    r"^(Alcoholic beverages?|Beverages|Candies|Crustaceans|Fish|Game meat|Mollusks|Nuts|Seeds|Snacks|Spices),"
)
# USDA descriptions write brand names in capitals.
BRAND_NAME = re.compile(r"\b(?!USDA)(Mc)?[A-Z]{3,}")
NICHE_FOOD_GROUPS = {"American Indian/Alaska Native Foods", "Baby Foods", "Fast Foods", "Restaurant Foods"}


@dataclass(frozen=True, eq=False)
class FoodName:
    """A USDA description, or the name or one alias of a curated ingredient."""

    text: str
    words: tuple[str, ...]
    # The words that say what the food is: "vinegar" in "rice vinegar", "herring" in "Fish, herring, raw".
    head_words: tuple[str, ...]
    usda_food: UsdaFood
    ingredient: Ingredient | None = None
    recipe_count: int = 0
    is_niche: bool = False


@cache
def build_word_index() -> Mapping[str, list[FoodName]]:
    names_by_word = defaultdict(list)
    for name in [*build_ingredient_names(), *map(build_usda_name, read_usda_foods().values())]:
        for word in name.words:
            names_by_word[word].append(name)
    return dict(names_by_word)


def build_ingredient_names() -> Iterator[FoodName]:
    recipes = [read_content_file(path, RecipeDraft) for path in list_content_files(CONTENT_DIRECTORY / "recipes")]
    recipe_counts = Counter(line.name for recipe in recipes for line in recipe.ingredients)
    for ingredient in read_ingredient_table().values():
        usda_food = read_usda_foods()[ingredient.ndb_number]
        for text in [ingredient.name, *ingredient.aliases]:
            words = tuple(split_words(text))
            yield FoodName(text, words, words[-1:], usda_food, ingredient, recipe_counts[ingredient.name])


def build_usda_name(food: UsdaFood) -> FoodName:
    head, _, _ = CATEGORY_PREFIX.sub("", food.description).partition(",")
    is_branded = bool(food.manufacturer or BRAND_NAME.search(food.description))
    return FoodName(
        text=food.description,
        words=tuple(split_words(food.description)),
        head_words=tuple(split_words(head)),
        usda_food=food,
        is_niche=is_branded or food.food_group in NICHE_FOOD_GROUPS,
    )
