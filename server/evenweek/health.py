from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from evenweek.database import SessionDependency
from evenweek.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDependency) -> HealthResponse:
    """Responds with 503 while PostgreSQL is unavailable. The API works without Redis and SMTP."""
    await session.exec(select(literal(1)))
    return HealthResponse(status="ok")
