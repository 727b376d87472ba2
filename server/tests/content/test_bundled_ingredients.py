from collections import Counter

import pytest

from evenweek.ingredients.table import read_ingredient_table
from evenweek.nutrients.usda import read_usda_foods
from evenweek.text import fold_text


@pytest.fixture
def ingredients():
    return read_ingredient_table().values()


def test_table_has_300_ingredients(ingredients):
    assert len(ingredients) >= 300


def test_usda_table_is_complete():
    assert len(read_usda_foods()) == 8789


def test_names_and_aliases_are_lower_case_and_trimmed(ingredients):
    names = [name for ingredient in ingredients for name in [ingredient.name, *ingredient.aliases]]

    assert [name for name in names if name != name.lower().strip()] == []


def test_each_name_or_alias_belongs_to_one_ingredient(ingredients):
    owner_counts = Counter()
    for ingredient in ingredients:
        owner_counts.update({fold_text(name) for name in [ingredient.name, *ingredient.aliases]})

    assert [name for name, owner_count in owner_counts.items() if owner_count > 1] == []


def test_every_substitute_is_in_the_table(ingredients):
    substitutes = {name for ingredient in ingredients for name in ingredient.substitutes}

    assert substitutes - {ingredient.name for ingredient in ingredients} == set()


def test_no_ingredient_is_its_own_substitute(ingredients):
    assert [ingredient.name for ingredient in ingredients if ingredient.name in ingredient.substitutes] == []
