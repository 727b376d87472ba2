from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import lock_account
from evenweek.feedback.models import Feedback
from evenweek.feedback.schemas import FeedbackItem, FeedbackQuery, FeedbackRequest
from evenweek.pagination import build_page
from evenweek.schemas import Page


async def store_feedback(session: AsyncSession, account_id: UUID, feedback: FeedbackRequest) -> None:
    await lock_account(session, account_id)
    await session.exec(
        insert(Feedback)
        .values(user_id=account_id, id=feedback.id, text=feedback.text, created_at=datetime.now(UTC))
        .on_conflict_do_nothing(index_elements=["user_id", "id"])
    )


async def find_feedback(session: AsyncSession, query: FeedbackQuery) -> Page[FeedbackItem]:
    statement = select(Feedback).order_by(col(Feedback.sequence_number).desc()).limit(query.limit + 1)
    if query.cursor is not None:
        statement = statement.where(Feedback.sequence_number < int(query.cursor))
    items = [FeedbackItem.model_validate(row) for row in await session.exec(statement)]
    return build_page(items, query.limit, lambda item: str(item.sequence_number))
