"""Expressions that make PostgreSQL build JSON."""

from collections.abc import Mapping
from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement, func, literal_column


def quote_constant(text: str) -> ColumnElement[str]:
    """Inline the name of a field or a record type. `text` is never user input."""
    return literal_column(f"'{text}'")


def build_json_object(columns: Mapping[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable((quote_constant(key), value) for key, value in columns.items()))
