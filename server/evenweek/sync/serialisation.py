"""Builds each change's JSON in PostgreSQL, which avoids creating a Python object for every pulled value."""

from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy import Label, Text, case, cast

from evenweek.sql_json import build_json_object, quote_constant
from evenweek.sync.registry import RECORD_TYPES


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
