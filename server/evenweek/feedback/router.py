from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from evenweek.admin.dependencies import require_editor
from evenweek.auth.dependencies import CurrentAccount
from evenweek.database import SessionDependency
from evenweek.feedback.schemas import FeedbackItem, FeedbackQuery, FeedbackRequest
from evenweek.feedback.service import find_feedback, store_feedback
from evenweek.schemas import Page

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=HTTPStatus.NO_CONTENT)
async def send_feedback(feedback: FeedbackRequest, account: CurrentAccount, session: SessionDependency) -> None:
    await store_feedback(session, account.id, feedback)


@router.get("/admin/feedback", dependencies=[Depends(require_editor)])
async def list_feedback(query: Annotated[FeedbackQuery, Query()], session: SessionDependency) -> Page[FeedbackItem]:
    """Newest first."""
    return await find_feedback(session, query)
