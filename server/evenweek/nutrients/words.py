"""Decides which words of the food names a typed word can mean."""

import re
from collections.abc import Collection
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from evenweek.text import fold_text

# These do not make a different food, so a name matches with or without them.
OPTIONAL_WORDS = frozenset(
    {"a", "and", "of", "or", "with"}
    | {"small", "medium", "large", "fresh", "raw", "ripe", "organic", "boneless", "skinless"}
    | {"chopped", "crushed", "diced", "grated", "peeled", "shredded", "sliced", "finely", "freshly", "thinly"}
)

# The ingredient table is in British English and the USDA table in American English.
USDA_SYNONYMS = {
    "aubergine": "eggplant",
    "beetroot": "beets",
    "chilli": "chili",
    "courgette": "zucchini",
    "lychee": "litchis",
    "prawn": "shrimp",
    "skimmed": "skim",
    "soya": "soy",
    "tinned": "canned",
    "yoghurt": "yogurt",
}

MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 7


@dataclass(frozen=True)
class QueryTerm:
    is_optional: bool
    # The typed word itself, in singular or plural, and its synonym.
    exact_words: set[str]
    # Also its completions, or its corrections when it has none.
    matching_words: set[str]


def split_words(text: str) -> list[str]:
    without_apostrophes = re.sub("['\u2019]", "", fold_text(text))
    return re.findall(r"\w+", without_apostrophes)


def stem_word(word: str) -> str:
    """Give a singular and its plural one stem: "berri" for "berry" and "berries"."""
    return re.sub("y$", "i", re.sub("es?$|(?<!s)s$", "", word))


def parse_term(typed_word: str, vocabulary: Collection[str]) -> QueryTerm:
    synonyms = {USDA_SYNONYMS[word] for word in find_inflections(typed_word, USDA_SYNONYMS)}
    exact_words = find_inflections(typed_word, vocabulary) | synonyms
    completions = {word for word in vocabulary if word.startswith(typed_word)}
    return QueryTerm(
        is_optional=typed_word in OPTIONAL_WORDS or typed_word[0].isdigit(),
        exact_words=exact_words,
        matching_words=(exact_words | completions) or find_corrections(typed_word, vocabulary),
    )


def find_inflections(word: str, vocabulary: Collection[str]) -> set[str]:
    stem = stem_word(word)
    # Testing this prefix first avoids stemming the whole vocabulary.
    prefix = stem[:-1] or word[0]
    return {candidate for candidate in vocabulary if candidate.startswith(prefix) and stem_word(candidate) == stem}


def find_corrections(typed_word: str, vocabulary: Collection[str]) -> set[str]:
    if len(typed_word) < MIN_LENGTH_FOR_ONE_TYPO:
        return set()
    max_distance = 1 if len(typed_word) < MIN_LENGTH_FOR_TWO_TYPOS else 2
    matches = process.extract(typed_word, vocabulary, scorer=OSA.distance, score_cutoff=max_distance, limit=None)
    min_distance = min((distance for _, distance, _ in matches), default=0)
    closest_words = [word for word, distance, _ in matches if distance == min_distance]
    return {inflection for word in closest_words for inflection in find_inflections(word, vocabulary)}
