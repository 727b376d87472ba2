"""Builds each change's JSON in PostgreSQL, which avoids creating a Python object for every pulled value."""

from collections.abc import Mapping
from functools import cache
from itertools import chain
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Label, Text, case, cast, func, literal_column

from evenweek.sync.registry import RECORD_TYPES


def quote_constant(text: str) -> ColumnElement[str]:
    """Inline a field or type name from the registry. `text` is never user input."""
    return literal_column(f"'{text}'")


def build_json_object(columns: Mapping[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable((quote_constant(key), value) for key, value in columns.items()))


@cache
def build_change_json(type_name: str) -> Label[str]:
    record_type = RECORD_TYPES[type_name]
    columns = record_type.table.c
    content = build_json_object({to_camel(name): columns[name] for name in record_type.content_model.model_fields})
    change = build_json_object(
        {
            "type": quote_constant(type_name),
            "id": columns.id,
            "updatedAt": columns.updated_at,
            "content": case((~columns.is_deleted, content)),
        }
    )
    return cast(change, Text).label("change_json")
