from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, union_all
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from evenweek.sync.registry import RECORD_TYPES
from evenweek.sync.serialisation import build_change_json


@dataclass(frozen=True)
class PulledPage:
    changes_json: list[str]
    last_version: int


async def pull_changes(
    session: AsyncSession, user_id: UUID, *, after_version: int, until_version: int, limit: int
) -> PulledPage:
    """Return up to `limit` changes in version order.

    `until_version` is the account's counter, read before this call. A row that is written meanwhile gets a higher
    version and is left for the next pull.
    """
    if after_version == until_version:
        return PulledPage([], until_version)

    parameters = {"user_id": user_id, "after_version": after_version, "until_version": until_version, "limit": limit}
    rows = (await session.exec(build_pull_query(), params=parameters)).all()
    last_version = rows[-1][0] if len(rows) == limit else until_version
    return PulledPage([change_json for _, change_json in rows], last_version)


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
