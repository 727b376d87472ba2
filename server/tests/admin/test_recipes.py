import pytest

from tests.editors import create_ingredient_line
from tests.factories import create_change, create_plan_entry_change, create_recipe_fields
from tests.pages import fetch_items, fetch_names

PAPAYA_DEFINITION = {"aisle": "produce", "ndbNumber": "09226", "defaultUnit": "g", "contains": []}


def create_papaya_line(**definition_overrides):
    return create_ingredient_line("papaya", definition=PAPAYA_DEFINITION | definition_overrides)


def test_new_recipe_is_listed(client, editor):
    recipe = editor.save_recipe()

    assert fetch_items(client, "/recipes") == [recipe]


def test_second_put_replaces_the_recipe(client, editor):
    editor.save_recipe(name="Porridge")
    editor.save_recipe(name="Oatmeal")

    assert fetch_names(client, "/recipes") == ["Oatmeal"]


def test_deleted_recipe_is_not_listed(client, editor):
    editor.save_recipe()
    editor.delete_recipe()

    assert fetch_items(client, "/recipes") == []


def test_delete_can_be_repeated(editor):
    editor.save_recipe()

    assert [editor.delete_recipe().status_code for _ in range(2)] == [204, 204]


def test_put_restores_a_deleted_recipe(client, editor):
    editor.save_recipe()
    editor.delete_recipe()
    editor.save_recipe()

    assert fetch_names(client, "/recipes") == ["Porridge"]


def test_plan_entry_survives_the_deletion_of_its_recipe(editor, member):
    plan_entry = create_plan_entry_change(recipeSnapshot=editor.save_recipe())
    member.sync_changes([plan_entry])

    editor.delete_recipe().raise_for_status()

    assert member.pull_changes("planEntry") == [plan_entry]


def test_delete_does_not_find_the_own_recipe_of_a_member(editor, member):
    own_recipe = create_change("ownRecipe", create_recipe_fields(ownerId=member.account_id), "stew")
    member.sync_changes([own_recipe])

    assert editor.delete_recipe("stew").status_code == 404
    assert member.pull_changes("ownRecipe") == [own_recipe]


def test_fdc_id_is_stored(editor):
    recipe = editor.save_recipe(ingredients=[create_ingredient_line(fdcId=123)])

    assert recipe["ingredients"][0]["fdcId"] == 123


def test_ingredient_outside_the_table_is_computed_from_its_definition(editor):
    assert editor.save_recipe(ingredients=[create_papaya_line()])["kcal"] == 43


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "x" * 120),
        ("servings", 12),
        ("ingredients", [create_ingredient_line("butter", 20_000)] * 100),
        ("steps", ["Stir."] * 100),
    ],
)
def test_field_at_its_limit_is_accepted(editor, field, value):
    assert editor.put_recipe(**{field: value}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", "x" * 121),
        ("name", "a\0b"),
        ("servings", 0),
        ("servings", 13),
        ("cuisine", "lunar"),
        ("mealSlots", []),
        ("ingredients", []),
        ("ingredients", [create_ingredient_line()] * 101),
        ("steps", []),
        ("steps", ["Stir."] * 101),
        ("imageUrl", "cover.png"),
        ("kcal", 100),
        ("dietTags", ["vegan"]),
    ],
)
def test_invalid_field_is_named(editor, field, value):
    response = editor.put_recipe(**{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}:")


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (create_ingredient_line("brocoli"), "name 'brocoli' is not in the ingredient table"),
        (create_ingredient_line("brocoli"), "similar names: ['broccoli'"),
        (create_ingredient_line("oats", 1, "cup"), "unit must be 'g' for 'oats', received 'cup'"),
        (create_ingredient_line(qty=20_001), "qty must weigh at most 20000 g"),
        (create_ingredient_line(qty=-1), "qty: Input should be greater than or equal to 0"),
        (create_ingredient_line("oats", definition=PAPAYA_DEFINITION), "definition must be omitted"),
        (create_papaya_line(ndbNumber="9226"), "'9226' is not in the USDA table"),
        (create_papaya_line(defaultUnit="piece"), "gramsPerUnit has no weight for defaultUnit 'piece'"),
    ],
)
def test_invalid_ingredient_is_reported_with_its_index(editor, line, expected_reason):
    message = editor.put_recipe(ingredients=[create_ingredient_line(), line]).json()["message"]

    assert message.startswith("body.ingredients.1")
    assert expected_reason in message


@pytest.mark.parametrize(("recipe_id", "expected_status"), [("x" * 80, 200), ("x" * 81, 422), ("My Recipe", 422)])
def test_id_is_a_slug_of_at_most_80_characters(editor, recipe_id, expected_status):
    assert editor.put_recipe(recipe_id).status_code == expected_status
