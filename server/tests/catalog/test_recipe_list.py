import pytest

from tests.editors import create_ingredient_line
from tests.factories import create_change, create_recipe_fields
from tests.pages import fetch_names, fetch_names_by_page


@pytest.fixture(autouse=True)
def recipes(editor):
    eggs_and_jalapeno = [create_ingredient_line("egg", 2, "piece"), create_ingredient_line("jalapeño", 1, "piece")]
    editor.save_recipe("burger", name="Burger", prepMinutes=21, ingredients=[create_ingredient_line("beef mince")])
    editor.save_recipe("huevos", name="Huevos", prepMinutes=20, cuisine="mexican", ingredients=eggs_and_jalapeno)
    editor.save_recipe("porridge", name="Porridge", prepMinutes=30)


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Burger", "Huevos", "Porridge"]),
        ({"cuisine": "mexican"}, ["Huevos"]),
        ({"diet": "vegetarian"}, ["Huevos", "Porridge"]),
        ({"diet": ["vegetarian", "gluten_free"]}, ["Huevos"]),
        ({"maxPrep": 20}, ["Huevos"]),
        ({"maxPrep": 21, "cuisine": "british"}, ["Burger"]),
    ],
)
def test_recipe_must_pass_every_filter(client, params, expected_names):
    assert fetch_names(client, "/recipes", **params) == expected_names


def test_blank_filters_are_ignored(client):
    assert fetch_names(client, "/recipes", cuisine="", diet="", maxPrep="", q="") == ["Burger", "Huevos", "Porridge"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        pytest.param("BURG", ["Burger"], id="recipe name"),
        pytest.param("oats", ["Porridge"], id="ingredient name"),
        pytest.param("jalapeno", ["Huevos"], id="without the accent"),
        pytest.param("mince burger", ["Burger"], id="words in any order"),
        pytest.param("turkey", [], id="not a substitute"),
        pytest.param("%", [], id="not a wildcard"),
    ],
)
def test_query_matches_recipe_and_ingredient_names(client, query, expected_names):
    assert fetch_names(client, "/recipes", q=query) == expected_names


@pytest.mark.parametrize(
    ("limit", "expected_pages"), [(2, [["Burger", "Huevos"], ["Porridge"]]), (3, [["Burger", "Huevos", "Porridge"]])]
)
def test_pages_hold_each_recipe_once(client, limit, expected_pages):
    assert fetch_names_by_page(client, "/recipes", limit=limit) == expected_pages


def test_own_recipe_of_a_member_is_not_listed(client, member):
    member.sync_changes([create_change("ownRecipe", create_recipe_fields(name="Stew", ownerId=member.account_id))])

    assert fetch_names(client, "/recipes", q="stew") == []


@pytest.mark.parametrize(("field", "value"), [("limit", 200), ("q", "x" * 120)])
def test_parameter_at_its_limit_is_accepted(client, field, value):
    assert client.get("/recipes", params={field: value}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cuisine", "lunar"),
        ("diet", "keto"),
        ("maxPrep", -1),
        ("limit", 0),
        ("limit", 201),
        ("q", "x" * 121),
        ("q", "\0"),
    ],
)
def test_invalid_parameter_is_named(client, field, value):
    response = client.get("/recipes", params={field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"query.{field}")
