"""The bundled USDA SR28 table."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from evenweek.catalog.schemas import Macros
from evenweek.content.files import CONTENT_DIRECTORY


@dataclass(frozen=True)
class UsdaFood:
    ndb_number: str
    description: str
    food_group: str
    manufacturer: str
    macros_per_100_g: Mapping[str, float]


@cache
def read_usda_foods() -> Mapping[str, UsdaFood]:
    """Return every food, keyed by NDB number."""
    with (CONTENT_DIRECTORY / "usda-sr28.csv").open(encoding="utf-8", newline="") as file:
        return {row["ndb_number"]: parse_food(row) for row in csv.DictReader(file)}


def parse_food(row: Mapping[str, str]) -> UsdaFood:
    macros = {macro_name: float(row[macro_name]) for macro_name in Macros.model_fields}
    return UsdaFood(row["ndb_number"], row["description"], row["food_group"], row["manufacturer"], macros)
