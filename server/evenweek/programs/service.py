from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.pagination import PageQuery, build_page
from evenweek.programs.drafts import ProgramDraft
from evenweek.programs.models import CatalogProgram
from evenweek.programs.schemas import Program
from evenweek.schemas import Page


async def find_programs(session: AsyncSession, query: PageQuery) -> Page[Program]:
    statement = select(CatalogProgram).order_by(CatalogProgram.id).limit(query.limit + 1)
    if query.cursor is not None:
        statement = statement.where(CatalogProgram.id > query.cursor)
    programs = [Program.model_validate(row) for row in await session.exec(statement)]
    return build_page(programs, query.limit, lambda program: program.id)


def build_program(program_id: str, draft: ProgramDraft) -> Program:
    return Program(id=program_id, **draft.model_dump())
