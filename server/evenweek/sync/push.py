from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ARRAY, String, any_, bindparam
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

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
    winning_changes: list[str] = []
    for type_name, typed_changes in changes_by_type.items():
        rows = build_rows(account.id, type_name, typed_changes, first_version=last_version + 1)
        await session.exec(build_upsert(type_name), params=rows)
        last_version += len(rows)

        parameters = {"user_id": account.id, "ids": [row["id"] for row in rows], "version": account.sync_version}
        winning_changes.extend(await session.exec(build_unchanged_rows_query(type_name), params=parameters))
    account.sync_version = last_version
    return winning_changes


@cache
def build_unchanged_rows_query(type_name: str) -> SelectOfScalar[str]:
    columns = RECORD_TYPES[type_name].table.c
    return select(build_change_json(type_name)).where(
        columns.user_id == bindparam("user_id"),
        columns.id == any_(bindparam("ids", type_=ARRAY(String))),
        columns.sync_version <= bindparam("version"),
    )


@cache
def build_upsert(type_name: str) -> Insert:
    table = RECORD_TYPES[type_name].table
    statement = insert(table)
    return statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={column.name: statement.excluded[column.name] for column in table.columns if not column.primary_key},
        where=statement.excluded.updated_at > table.c.updated_at,
    )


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
