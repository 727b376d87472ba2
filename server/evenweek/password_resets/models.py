from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from evenweek.database import DATETIME_COLUMN


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_resets"

    token_hash: str = Field(primary_key=True)
    # Null for an unregistered email, which gets a row too, so that both cases take the same time.
    user_id: UUID | None = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime = Field(sa_type=DATETIME_COLUMN)
