from collections import defaultdict
from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy.dialects.postgresql import Insert, insert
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

    previous_version = account.sync_version
    winning_changes: list[str] = []
    for type_name, typed_changes in changes_by_type.items():
        await session.exec(build_upsert(type_name), params=build_rows(account, type_name, typed_changes))
        account.sync_version += len(typed_changes)

        columns = RECORD_TYPES[type_name].table.c
        unchanged_rows = select(build_change_json(type_name)).where(
            columns.user_id == account.id,
            columns.id.in_([change.id for change in typed_changes]),
            columns.sync_version <= previous_version,
        )
        winning_changes.extend(await session.exec(unchanged_rows))
    return winning_changes


@cache
def build_upsert(type_name: str) -> Insert:
    table = RECORD_TYPES[type_name].table
    statement = insert(table)
    return statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={column.name: statement.excluded[column.name] for column in table.columns if not column.primary_key},
        where=statement.excluded.updated_at > table.c.updated_at,
    )


def build_rows(account: Account, type_name: str, changes: list[ValidChange]) -> list[dict[str, object]]:
    keys_by_column = {name: to_camel(name) for name in RECORD_TYPES[type_name].content_model.model_fields}
    rows = []
    for sync_version, change in enumerate(changes, start=account.sync_version + 1):
        content = change.content.model_dump() if change.content else {}
        rows.append(
            {
                "user_id": account.id,
                "id": change.id,
                "updated_at": change.updated_at,
                "is_deleted": change.content is None,
                "sync_version": sync_version,
                **{column: content.get(key) for column, key in keys_by_column.items()},
            }
        )
    return rows
