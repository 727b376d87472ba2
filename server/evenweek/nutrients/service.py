from collections.abc import Iterator
from itertools import islice

from evenweek.ingredients.weights import GRAMS_PER_MASS_UNIT
from evenweek.nutrients.index import FoodName, build_word_index
from evenweek.nutrients.ranking import sort_by_relevance
from evenweek.nutrients.schemas import Food, FoodForm
from evenweek.nutrients.usda import UsdaFood
from evenweek.nutrients.words import QueryTerm, parse_term, split_words

# One or two letters begin thousands of USDA names, so such a query searches the ingredient table alone.
MIN_USDA_QUERY_LENGTH = 3


def search_foods(query: str, limit: int) -> list[Food]:
    words = split_words(query)
    if not words:
        return []
    vocabulary = list(build_word_index())
    terms = [parse_term(word, vocabulary) for word in dict.fromkeys(words)]
    required_terms = [term for term in terms if not term.is_optional] or terms
    names = find_candidates(required_terms)
    if max(map(len, words)) < MIN_USDA_QUERY_LENGTH:
        names = {name for name in names if name.ingredient}
    return [build_food(name) for name in islice(deduplicate_foods(sort_by_relevance(names, terms)), limit)]


def find_candidates(terms: list[QueryTerm]) -> set[FoodName]:
    return set.intersection(*map(find_names, terms)) or find_trailing_ingredients(terms) or find_partial_matches(terms)


def find_trailing_ingredients(terms: list[QueryTerm]) -> set[FoodName]:
    """Return the ingredients that the query names after a brand or another unknown word, as in "leftover chicken"."""
    words = {word for term in terms for word in term.exact_words}
    return {name for name in find_names(terms[-1]) if name.ingredient and words.issuperset(name.words)}


def find_partial_matches(terms: list[QueryTerm]) -> set[FoodName]:
    """Start from the rarest term, and ignore a later one that would leave nothing, as in "collard greens"."""
    candidates, *other_matches = sorted(map(find_names, terms), key=len)
    for names in other_matches:
        candidates = (candidates & names) or candidates
    return candidates


def find_names(term: QueryTerm) -> set[FoodName]:
    return {name for word in term.matching_words for name in build_word_index()[word]}


def deduplicate_foods(names: list[FoodName]) -> Iterator[FoodName]:
    """Skip the further aliases of a listed ingredient, and the USDA row that it already stands for."""
    listed_names = set()
    for name in names:
        if get_display_name(name) not in listed_names:
            listed_names |= {get_display_name(name), name.usda_food.description}
            yield name


def get_display_name(name: FoodName) -> str:
    # Some ingredients borrow the row of a similar food, so its description would be the wrong name.
    return name.ingredient.name if name.ingredient else name.usda_food.description


def build_food(name: FoodName) -> Food:
    return Food(
        name=get_display_name(name),
        ndb_number=name.usda_food.ndb_number,
        usda_description=name.usda_food.description,
        form=derive_form(name.usda_food),
        grams_per_unit=name.ingredient.grams_per_unit if name.ingredient else GRAMS_PER_MASS_UNIT,
        **name.usda_food.macros_per_100_g,
    )


def derive_form(food: UsdaFood) -> FoodForm | None:
    """Grains and pulses absorb water, so 100 g has about three times the energy dry as cooked."""
    qualifiers = set(food.description.split(", "))
    is_pulse = food.food_group == "Legumes and Legume Products" and bool(qualifiers & {"mature seeds", "Lentils"})
    is_grain = food.food_group == "Cereal Grains and Pasta"
    if "cooked" in qualifiers or (is_pulse and "canned" in qualifiers):
        return FoodForm.COOKED
    if (is_pulse or is_grain) and qualifiers & {"dry", "raw", "uncooked"}:
        return FoodForm.DRY
    return None
