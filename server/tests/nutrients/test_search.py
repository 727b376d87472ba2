import pytest


def fetch_foods(client, query, **params):
    return client.get("/nutrients", params={"q": query, **params}).raise_for_status().json()


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("egg", "egg"),
        ("milk", "milk"),
        ("courgette", "courgette"),
        ("mince", "beef mince"),
        ("chick", "chickpeas"),
        ("brocoli", "broccoli"),
        ("2 Large EGGS", "egg"),
        ("creme fraiche", "crème fraîche"),
        ("heinz baked beans", "baked beans"),
        ("tesco cheddar", "cheddar"),
        ("lychee", "Litchis, raw"),
    ],
)
def test_everyday_food_comes_first(client, query, expected_name):
    assert fetch_foods(client, query)[0]["name"] == expected_name


def test_food_outside_the_ingredient_table_has_its_usda_values(client):
    assert fetch_foods(client, "papaya")[0] == {
        "name": "Papayas, raw",
        "ndbNumber": "09226",
        "usdaDescription": "Papayas, raw",
        "form": None,
        "kcal": 43,
        "protein": 0.47,
        "carbs": 10.82,
        "fat": 0.26,
        "gramsPerUnit": {"g": 1, "kg": 1000, "oz": 28.35, "lb": 453.592},
    }


def test_ingredient_has_its_unit_weights(client):
    assert fetch_foods(client, "egg")[0]["gramsPerUnit"]["piece"] == 50


def test_ingredient_with_an_approximate_usda_row_keeps_its_name(client):
    food = fetch_foods(client, "halloumi")[0]

    assert (food["name"], food["usdaDescription"]) == ("halloumi", "Cheese, white, queso blanco")


def test_ingredient_is_listed_once_for_its_aliases_and_usda_row(client):
    foods = fetch_foods(client, "salted butter", limit=50)

    assert [food["name"] for food in foods if food["ndbNumber"] == "01001"] == ["butter"]


@pytest.mark.parametrize(
    ("query", "expected_form"),
    [("rice", "dry"), ("cooked rice", "cooked"), ("red lentils", "dry"), ("chickpeas", "cooked"), ("apple", None)],
)
def test_dry_and_cooked_forms_are_labelled(client, query, expected_form):
    assert fetch_foods(client, query)[0]["form"] == expected_form


@pytest.mark.parametrize("query", ["", "  ", "%(*", "🥦", "zzzzzz", "dragon fruit", "x" * 120])
def test_query_that_names_no_food_finds_nothing(client, query):
    assert fetch_foods(client, query) == []


@pytest.mark.parametrize(("params", "expected_count"), [({}, 20), ({"limit": 50}, 50)])
def test_result_count_is_limited(client, params, expected_count):
    assert len(fetch_foods(client, "beef", **params)) == expected_count


@pytest.mark.parametrize(
    ("params", "field"), [({}, "q"), ({"q": "x" * 121}, "q"), ({"q": "\0"}, "q"), ({"q": "egg", "limit": 51}, "limit")]
)
def test_invalid_parameter_is_named(client, params, field):
    response = client.get("/nutrients", params=params)

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"query.{field}:")


@pytest.mark.parametrize(("query", "is_okra_listed"), [("ok", False), ("okr", True)])
def test_usda_table_is_searched_from_the_third_letter(client, query, is_okra_listed):
    names = [food["name"] for food in fetch_foods(client, query)]

    assert ("Okra, raw" in names) == is_okra_listed
