from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from evenweek.database import DATETIME_COLUMN


class Photo(SQLModel, table=True):
    __tablename__ = "photos"

    user_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    file_name: str = Field(primary_key=True)
    # The upload, or the last cleanup that found the photo in a recipe or plan entry.
    last_used_at: datetime = Field(sa_type=DATETIME_COLUMN)
