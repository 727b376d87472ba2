from datetime import datetime

from sqlmodel import Field, SQLModel

from evenweek.database import DATETIME_COLUMN


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(sa_type=DATETIME_COLUMN)
