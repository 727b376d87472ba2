from http import HTTPStatus
from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Depends, UploadFile
from pydantic import StringConstraints

from evenweek.admin.dependencies import require_editor
from evenweek.admin.service import mark_recipe_deleted, save_program, save_recipe
from evenweek.catalog.drafts import EditorRecipeDraft
from evenweek.catalog.schemas import Recipe
from evenweek.content.models import CONTENT_ID_PATTERN
from evenweek.database import SessionDependency
from evenweek.media.covers import store_cover
from evenweek.media.images import convert_upload
from evenweek.media.schemas import UploadResponse
from evenweek.programs.drafts import ProgramDraft
from evenweek.programs.schemas import Program
from evenweek.settings import SettingsDependency

ContentId = Annotated[str, StringConstraints(pattern=CONTENT_ID_PATTERN)]

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_editor)])


@router.put("/recipes/{recipe_id}")
async def put_recipe(
    recipe_id: ContentId, draft: EditorRecipeDraft, session: SessionDependency, settings: SettingsDependency
) -> Recipe:
    """Create or replace a catalog recipe. The response has its computed macros and diet tags."""
    return await save_recipe(session, settings.media_directory, recipe_id, draft)


@router.delete("/recipes/{recipe_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_recipe(recipe_id: ContentId, session: SessionDependency) -> None:
    await mark_recipe_deleted(session, recipe_id)


@router.put("/programs/{program_id}")
async def put_program(program_id: ContentId, draft: ProgramDraft, session: SessionDependency) -> Program:
    return await save_program(session, program_id, draft)


@router.post("/media", status_code=HTTPStatus.CREATED)
async def upload_cover(file: UploadFile, settings: SettingsDependency) -> UploadResponse:
    webp_bytes = await convert_upload(file)
    return UploadResponse(url=await to_thread.run_sync(store_cover, settings.media_directory, webp_bytes))
