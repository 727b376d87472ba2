"""The queries are model-written and model-labelled. Tune the ranking on the `tuning` split only."""

import csv
import re
from pathlib import Path

import pytest

from evenweek.nutrients.service import search_foods


def read_queries(split):
    with Path(__file__).with_name("queries.csv").open(encoding="utf-8", newline="") as file:
        return [row for row in csv.DictReader(file) if row["split"] == split]


def is_expected_food_first(row):
    return any(re.fullmatch(row["expected_name_pattern"], food.name) for food in search_foods(row["query"], limit=1))


@pytest.mark.parametrize("split", ["tuning", "held_out"])
def test_everyday_food_comes_first_for_95_percent_of_queries(split):
    rows = read_queries(split)

    missed_queries = [row["query"] for row in rows if not is_expected_food_first(row)]

    print(f"{split}: {len(rows) - len(missed_queries)} of {len(rows)} correct, missed {missed_queries}")
    assert len(missed_queries) / len(rows) <= 0.05
