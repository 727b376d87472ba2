from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.models import Account
from evenweek.sync.registry import RECORD_TYPES
from evenweek.sync.serialisation import build_change_json
from evenweek.sync.validation import ValidChange


async def push_changes(session: AsyncSession, account: Account, changes: list[ValidChange]) -> list[str]:
    """Store each change that is newer than its stored row, and return the stored row's JSON for the others.

    The caller holds the row lock of `account`, so that versions become visible in ascending order.
    """
    changes_by_type = defaultdict(list)
    for change in changes:
        changes_by_type[change.type].append(change)

    last_version = account.sync_version
    stored_changes_json: list[str] = []
    for type_name, typed_changes in changes_by_type.items():
        rows = build_rows(account.id, type_name, typed_changes, first_version=last_version + 1)
        last_version += len(rows)
        result = await session.exec(build_upsert(type_name), params={"rows_json": to_json(rows).decode()})
        if losing_ids := {change.id for change in typed_changes} - set(result.scalars()):
            columns = RECORD_TYPES[type_name].table.c
            query = select(build_change_json(type_name)).where(
                columns.user_id == account.id, columns.id.in_(losing_ids)
            )
            stored_changes_json.extend(await session.exec(query))
    account.sync_version = last_version
    return stored_changes_json


@cache
def build_upsert(type_name: str) -> ReturningInsert[str]:
    """Return the statement that stores a JSON array of rows at once, and yields the ids of those that won."""
    table = RECORD_TYPES[type_name].table
    rows_json = cast(bindparam("rows_json", type_=Text), JSON)
    rows = func.json_to_recordset(rows_json).table_valued(*table.columns).render_derived(with_types=True)
    statement = insert(table).from_select(table.columns.keys(), rows.select())
    return statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={column.name: statement.excluded[column.name] for column in table.columns if not column.primary_key},
        where=statement.excluded.updated_at > table.c.updated_at,
    ).returning(table.c.id)


def build_rows(user_id: UUID, type_name: str, changes: list[ValidChange], first_version: int) -> list[dict[str, Any]]:
    keys_by_column = {name: to_camel(name) for name in RECORD_TYPES[type_name].content_model.model_fields}
    rows = []
    for sync_version, change in enumerate(changes, start=first_version):
        content = change.content.model_dump() if change.content else {}
        rows.append(
            {
                "user_id": user_id,
                "id": change.id,
                "updated_at": change.updated_at,
                "is_deleted": change.content is None,
                "sync_version": sync_version,
                **{column: content.get(key) for column, key in keys_by_column.items()},
            }
        )
    return rows
