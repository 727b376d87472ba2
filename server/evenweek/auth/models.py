from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from evenweek.database import DATETIME_COLUMN


class AuthToken(SQLModel, table=True):
    __tablename__ = "auth_tokens"

    token_hash: str = Field(primary_key=True)
    # Null once the account is deleted, which tells the account's other phones to wipe themselves.
    user_id: UUID | None = Field(foreign_key="accounts.id", ondelete="SET NULL", index=True)
    # Null once the token is revoked or expired. The row stays, so that its phone still learns of a later deletion.
    last_used_at: datetime | None = Field(sa_type=DATETIME_COLUMN)
