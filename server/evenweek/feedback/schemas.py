from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints
from sqlmodel import Field

from evenweek.pagination import PageQuery
from evenweek.schemas import ApiModel, RecordId, StorableText


class FeedbackRequest(ApiModel):
    id: RecordId = Field(description="Chosen by the app. A repeated id is stored once.")
    text: StorableText = Field(min_length=1, max_length=2000)


class FeedbackItem(FeedbackRequest):
    user_id: UUID
    created_at: datetime
    sequence_number: int


class FeedbackQuery(PageQuery):
    cursor: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}$")] | None = None
