from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, SQLModel

from evenweek.accounts.schemas import ProfileContent
from evenweek.database import DATETIME_COLUMN
from evenweek.sync.models import SyncedRow, configure_synced_table


class Account(SQLModel, table=True):
    __tablename__ = "accounts"

    id: UUID = Field(primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    # The secret from which the id is derived. It signs nobody in.
    recovery_key: str
    created_at: datetime = Field(sa_type=DATETIME_COLUMN)
    # The highest version given to any record of this account.
    sync_version: int = Field(default=0, sa_type=BigInteger)
    # Replaced after a restore from backup, which invalidates every cursor.
    sync_epoch: UUID = Field(default_factory=uuid4)


class PendingDeletion(SQLModel, table=True):
    """A deleted account whose files have yet to be removed."""

    __tablename__ = "pending_deletions"

    user_id: UUID = Field(primary_key=True)


@configure_synced_table
class Profile(ProfileContent, SyncedRow, table=True):
    __tablename__ = "profiles"
