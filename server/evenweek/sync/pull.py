from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, union_all
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from evenweek.sync.registry import RECORD_TYPES
from evenweek.sync.serialisation import build_change_json

# 1,000 plan entries are several MB, which a phone on a slow connection would have to receive without an interruption.
MAX_PAGE_CHARACTERS = 500_000
ROWS_PER_FETCH = 100


@dataclass(frozen=True)
class PulledPage:
    changes_json: list[str]
    last_version: int


async def pull_changes(
    session: AsyncSession, user_id: UUID, *, after_version: int, until_version: int, limit: int
) -> PulledPage:
    """Return changes in version order, until there are `limit` of them or they reach MAX_PAGE_CHARACTERS.

    `until_version` is the account's counter, read before this call. A row that is written meanwhile gets a higher
    version and is left for the next pull.
    """
    if after_version == until_version:
        return PulledPage([], until_version)

    parameters = {"user_id": user_id, "after_version": after_version, "until_version": until_version, "limit": limit}
    changes_json: list[str] = []
    character_count = 0
    # The end of the transaction closes the result.
    result = await session.stream(build_pull_query(), parameters, execution_options={"yield_per": ROWS_PER_FETCH})
    async for rows in result.partitions():
        for sync_version, change_json in rows:
            changes_json.append(change_json)
            character_count += len(change_json)
            if len(changes_json) == limit or character_count >= MAX_PAGE_CHARACTERS:
                return PulledPage(changes_json, sync_version)
    return PulledPage(changes_json, until_version)


@cache
def build_pull_query() -> Select[int, str]:
    changes = union_all(*map(build_table_query, RECORD_TYPES)).subquery()
    return (
        select(changes.c.sync_version, changes.c.change_json).order_by(changes.c.sync_version).limit(bindparam("limit"))
    )


def build_table_query(type_name: str) -> Select[int, str]:
    columns = RECORD_TYPES[type_name].table.c
    return (
        select(columns.sync_version, build_change_json(type_name))
        .where(
            columns.user_id == bindparam("user_id"),
            columns.sync_version > bindparam("after_version"),
            columns.sync_version <= bindparam("until_version"),
        )
        .order_by(columns.sync_version)
        .limit(bindparam("limit"))
    )
