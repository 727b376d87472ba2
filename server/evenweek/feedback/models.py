from datetime import datetime
from uuid import UUID

from sqlmodel import BigInteger, Column, Field, Identity, SQLModel

from evenweek.database import DATETIME_COLUMN


class Feedback(SQLModel, table=True):
    __tablename__ = "feedback"

    user_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    id: str = Field(primary_key=True)
    text: str
    created_at: datetime = Field(sa_type=DATETIME_COLUMN)
    # The page cursor. An id is chosen by the phone, so it is neither ordered nor unique across accounts.
    sequence_number: int = Field(sa_column=Column(BigInteger, Identity(), unique=True))
