from typing import Annotated

from fastapi import APIRouter, Query

from evenweek.database import SessionDependency
from evenweek.pagination import PageQuery
from evenweek.programs.schemas import Program
from evenweek.programs.service import find_programs
from evenweek.schemas import Page

router = APIRouter(tags=["catalog"])


@router.get("/programs")
async def list_programs(query: Annotated[PageQuery, Query()], session: SessionDependency) -> Page[Program]:
    return await find_programs(session, query)
