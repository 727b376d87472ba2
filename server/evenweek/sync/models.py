from typing import TypeVar
from uuid import UUID

from sqlmodel import BigInteger, Field, Index, SQLModel

from evenweek.database import get_table


class SyncedRow(SQLModel):
    """The columns that every synced table has beside its content."""

    user_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    id: str = Field(primary_key=True)
    updated_at: int = Field(sa_type=BigInteger)
    is_deleted: bool
    sync_version: int = Field(sa_type=BigInteger)


RowT = TypeVar("RowT", bound=SyncedRow)


def configure_synced_table(model: type[RowT]) -> type[RowT]:
    """Add the index that pulls use, and make the content columns nullable, because a tombstone keeps no content."""
    table = get_table(model)
    Index(f"ix_{table.name}_sync_version", table.c.user_id, table.c.sync_version)
    for column in table.columns:
        column.nullable = column.name not in SyncedRow.model_fields
    return model
