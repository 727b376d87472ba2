import pytest

from tests.pages import fetch_items, fetch_names_by_page


@pytest.fixture
def ingredients(client):
    return {ingredient["name"]: ingredient for ingredient in fetch_items(client, "/ingredients")}


def test_ingredient_has_the_macros_of_its_usda_row(ingredients):
    butter = ingredients["butter"]

    assert (butter["ndbNumber"], butter["kcal"], butter["fat"]) == ("01001", 717, 81.11)


def test_one_volume_weight_gives_the_other_volumes(ingredients):
    weights = ingredients["butter"]["gramsPerUnit"]

    assert (weights["tbsp"], weights["tsp"], weights["cup"]) == (14.2, 4.733, 227.2)


def test_ingredient_without_a_volume_weight_has_no_volumes(ingredients):
    assert ingredients["egg"]["gramsPerUnit"].keys() == {"g", "kg", "oz", "lb", "piece"}


def test_diet_tags_are_those_that_the_ingredient_does_not_rule_out(ingredients):
    assert ingredients["butter"]["dietTags"] == ["vegetarian", "pescatarian", "gluten_free", "high_protein", "low_carb"]


def test_pages_hold_each_ingredient_once(client, ingredients):
    first_page, last_page = fetch_names_by_page(client, "/ingredients", limit=299)

    assert first_page + last_page == list(ingredients)


@pytest.mark.parametrize(("limit", "expected_status"), [(500, 200), (501, 422)])
def test_page_size_is_at_most_500(client, limit, expected_status):
    assert client.get("/ingredients", params={"limit": limit}).status_code == expected_status
