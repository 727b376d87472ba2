import pytest

from evenweek.catalog.builder import build_recipe
from evenweek.catalog.drafts import RecipeDraft
from tests.editors import create_ingredient_line, create_recipe_draft


def build_test_recipe(*lines, servings=1):
    return build_recipe("test", RecipeDraft(**create_recipe_draft(ingredients=lines, servings=servings)), None)


def test_macros_add_up_the_usda_values_of_the_ingredients():
    # Two 50 g eggs are 143 kcal, 12.56, 0.72 and 9.51 g; 100 g of butter is 717 kcal, 0.85, 0.06 and 81.11 g.
    recipe = build_test_recipe(create_ingredient_line("egg", 2, "piece"), create_ingredient_line("butter", 100))

    assert (recipe.kcal, recipe.protein, recipe.carbs, recipe.fat) == (860, 13.4, 0.8, 90.6)


def test_984_kcal_in_two_servings_is_492_a_serving():
    assert build_test_recipe(create_ingredient_line("butter", 137.24), servings=2).kcal == 492


@pytest.mark.parametrize(
    ("name", "unit", "expected_tags"),
    [
        ("carrot", "piece", {"vegan", "vegetarian", "pescatarian", "gluten_free", "dairy_free"}),
        ("spaghetti", "g", {"vegan", "vegetarian", "pescatarian", "dairy_free"}),
        ("honey", "tbsp", {"vegetarian", "pescatarian", "gluten_free", "dairy_free"}),
        ("egg", "piece", {"vegetarian", "pescatarian", "gluten_free", "dairy_free"}),
        ("butter", "g", {"vegetarian", "pescatarian", "gluten_free"}),
        ("prawns", "g", {"pescatarian", "gluten_free", "dairy_free"}),
        ("beef mince", "g", {"gluten_free", "dairy_free"}),
    ],
)
def test_one_ingredient_rules_a_diet_out(name, unit, expected_tags):
    recipe = build_test_recipe(create_ingredient_line("rice"), create_ingredient_line(name, 1, unit))

    assert set(recipe.diet_tags) == expected_tags


@pytest.mark.parametrize(("qty", "protein", "is_tagged"), [(111.1, 25, True), (110.7, 24.9, False)])
def test_high_protein_starts_at_25_g(qty, protein, is_tagged):
    recipe = build_test_recipe(create_ingredient_line("chicken breast", qty))

    assert (recipe.protein, "high_protein" in recipe.diet_tags) == (protein, is_tagged)


@pytest.mark.parametrize(("carbs", "is_tagged"), [(20, True), (20.1, False)])
def test_low_carb_ends_at_20_g(carbs, is_tagged):
    recipe = build_test_recipe(create_ingredient_line("sugar", carbs))

    assert (recipe.carbs, "low_carb" in recipe.diet_tags) == (carbs, is_tagged)


def test_ingredient_takes_its_aisle_and_substitutes_from_the_table():
    [butter] = build_test_recipe(create_ingredient_line("butter")).ingredients

    assert (butter.aisle, butter.substitutes) == ("dairy", ["unsalted butter", "olive oil"])
