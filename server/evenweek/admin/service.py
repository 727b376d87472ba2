from http import HTTPStatus
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.catalog.builder import build_recipe
from evenweek.catalog.drafts import EditorRecipeDraft
from evenweek.catalog.models import CatalogRecipe
from evenweek.catalog.schemas import Recipe
from evenweek.catalog.service import build_recipe_row
from evenweek.content.storage import build_column_values, save_edited_row
from evenweek.errors import ApiError
from evenweek.media.covers import is_stored_cover
from evenweek.programs.drafts import ProgramDraft
from evenweek.programs.models import CatalogProgram
from evenweek.programs.schemas import Program
from evenweek.programs.service import build_program


async def save_recipe(session: AsyncSession, media_directory: Path, recipe_id: str, draft: EditorRecipeDraft) -> Recipe:
    if draft.image_url is not None and not is_stored_cover(media_directory, draft.image_url):
        message = f"body.imageUrl: {draft.image_url} is not a cover; upload one with POST /admin/media"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    recipe = build_recipe(recipe_id, draft, draft.image_url)
    await save_edited_row(session, CatalogRecipe, build_recipe_row(recipe))
    return recipe


async def mark_recipe_deleted(session: AsyncSession, recipe_id: str) -> None:
    row = await session.get(CatalogRecipe, recipe_id, with_for_update=True)
    if row is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"recipe {recipe_id!r} is not in the catalog")
    row.is_edited = True
    row.is_deleted = True


async def save_program(session: AsyncSession, program_id: str, draft: ProgramDraft) -> Program:
    program = build_program(program_id, draft)
    await save_edited_row(session, CatalogProgram, build_column_values(program))
    return program
