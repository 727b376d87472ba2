from enum import IntEnum, auto
from typing import NamedTuple

from evenweek.nutrients.index import FoodName
from evenweek.nutrients.words import OPTIONAL_WORDS, QueryTerm

UNPROCESSED_WORDS = {"plain", "raw", "uncooked"}
OFFAL_WORDS = {"giblets", "gizzard", "heart", "liver"}


class MatchKind(IntEnum):
    WHOLE_INGREDIENT_NAME = auto()
    # Puts "Buckwheat" above the curated "buckwheat noodles".
    WHOLE_USDA_NAME = auto()
    PARTIAL_INGREDIENT_NAME = auto()
    PARTIAL_USDA_NAME = auto()


class Rank(NamedTuple):
    """A sort key: the first field that differs decides, and the lower value comes first."""

    match_kind: MatchKind
    is_niche: bool
    inexact_term_count: int
    has_unmatched_head: bool
    is_processed: bool
    extra_word_count: int
    is_alias: bool
    negated_recipe_count: int
    text_length: int
    text: str


def sort_by_relevance(names: set[FoodName], terms: list[QueryTerm]) -> list[FoodName]:
    matching_words = {word for term in terms for word in term.matching_words}
    return sorted(names, key=lambda name: calculate_rank(name, terms, matching_words))


def calculate_rank(name: FoodName, terms: list[QueryTerm], matching_words: set[str]) -> Rank:
    inexact_terms = [term for term in terms if term.exact_words.isdisjoint(name.words)]
    extra_words = set(name.words) - matching_words
    is_whole_name = extra_words <= OPTIONAL_WORDS and all(term.is_optional for term in inexact_terms)
    return Rank(
        match_kind=classify_match(name, is_whole_name),
        is_niche=name.is_niche or not OFFAL_WORDS.isdisjoint(extra_words),
        inexact_term_count=len(inexact_terms),
        has_unmatched_head=not matching_words.issuperset(name.head_words),
        is_processed=name.ingredient is None and UNPROCESSED_WORDS.isdisjoint(name.words),
        extra_word_count=len(extra_words),
        is_alias=name.ingredient is not None and name.text != name.ingredient.name,
        negated_recipe_count=-name.recipe_count,
        text_length=len(name.text),
        text=name.text,
    )


def classify_match(name: FoodName, is_whole_name: bool) -> MatchKind:
    if name.ingredient is None:
        return MatchKind.WHOLE_USDA_NAME if is_whole_name else MatchKind.PARTIAL_USDA_NAME
    return MatchKind.WHOLE_INGREDIENT_NAME if is_whole_name else MatchKind.PARTIAL_INGREDIENT_NAME
