from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, SQLModel

from evenweek.database import DATETIME_COLUMN


class PasskeyCredential(SQLModel, table=True):
    __tablename__ = "passkey_credentials"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    credential_id: bytes = Field(unique=True)
    public_key: bytes
    sign_count: int = Field(sa_type=BigInteger)
    name: str
    created_at: datetime = Field(sa_type=DATETIME_COLUMN)
    last_used_at: datetime | None = Field(default=None, sa_type=DATETIME_COLUMN)


class PasskeyChallenge(SQLModel, table=True):
    __tablename__ = "passkey_challenges"

    challenge: bytes = Field(primary_key=True)
    # The account that is adding a passkey. Null for a login, where the account is not known yet.
    user_id: UUID | None = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_type=DATETIME_COLUMN)
