"""The lists of an export. PostgreSQL builds the JSON of each item."""

from collections.abc import Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import BigInteger, Column, ColumnElement, Table, Text, bindparam, cast, func
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from evenweek.database import get_table
from evenweek.feedback.models import Feedback
from evenweek.media.models import Photo
from evenweek.media.photos import PHOTO_URL_PREFIX
from evenweek.sql_json import build_json_object
from evenweek.sync.registry import RECORD_TYPES, RecordType


def select_items(table: Table, fields: Mapping[str, ColumnElement[Any]]) -> SelectOfScalar[str]:
    return select(cast(build_json_object(fields), Text)).where(table.c.user_id == bindparam("user_id"))


def convert_timestamp(column: Column[Any]) -> ColumnElement[Any]:
    """Turn a column of epoch milliseconds into a time that a person can read. Other columns are unchanged."""
    is_timestamp = column.name.endswith("_at") and isinstance(column.type, BigInteger)
    return func.to_timestamp(column / 1000) if is_timestamp else column


def select_records(record_type: RecordType) -> SelectOfScalar[str]:
    columns = record_type.table.c
    column_names = ["id", *record_type.content_model.model_fields, "updated_at"]
    fields = {to_camel(name): convert_timestamp(columns[name]) for name in column_names}
    return select_items(record_type.table, fields).where(~columns.is_deleted).order_by(columns.sync_version)


def select_feedback() -> SelectOfScalar[str]:
    table = get_table(Feedback)
    fields = {"id": table.c.id, "text": table.c.text, "createdAt": table.c.created_at}
    return select_items(table, fields).order_by(table.c.sequence_number)


def select_photos() -> SelectOfScalar[str]:
    table = get_table(Photo)
    return select_items(table, {"url": PHOTO_URL_PREFIX + table.c.file_name}).order_by(table.c.file_name)


QUERIES_BY_SECTION = {
    **{type_name: select_records(record_type) for type_name, record_type in RECORD_TYPES.items()},
    "feedback": select_feedback(),
    "photo": select_photos(),
}
