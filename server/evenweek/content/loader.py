import re
from dataclasses import dataclass
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.catalog.builder import build_recipe
from evenweek.catalog.drafts import RecipeDraft
from evenweek.catalog.models import CatalogRecipe
from evenweek.catalog.schemas import Recipe
from evenweek.catalog.service import build_recipe_row
from evenweek.content.files import ContentError, list_content_files, read_content_file
from evenweek.content.models import CONTENT_ID_PATTERN
from evenweek.content.storage import build_column_values, replace_bundled_rows
from evenweek.media.covers import store_cover
from evenweek.programs.drafts import ProgramDraft
from evenweek.programs.models import CatalogProgram
from evenweek.programs.schemas import Program
from evenweek.programs.service import build_program


@dataclass(frozen=True)
class Content:
    recipes: list[Recipe]
    programs: list[Program]


def prepare_content(content_directory: Path, media_directory: Path) -> Content:
    """Validate the files of `content_directory`, and copy its covers into `media_directory`."""
    cover_urls = {
        path.stem: store_cover(media_directory, path.read_bytes()) for path in content_directory.glob("covers/*.webp")
    }
    recipes = [
        build_recipe(parse_content_id(path), read_content_file(path, RecipeDraft), cover_urls.get(path.stem))
        for path in list_content_files(content_directory / "recipes")
    ]
    programs = [
        build_program(parse_content_id(path), read_content_file(path, ProgramDraft))
        for path in list_content_files(content_directory / "programs")
    ]
    return Content(recipes, programs)


def parse_content_id(path: Path) -> str:
    if not re.fullmatch(CONTENT_ID_PATTERN, path.stem):
        raise ContentError(path, f"file name must match {CONTENT_ID_PATTERN}")
    return path.stem


async def store_content(session: AsyncSession, content: Content) -> None:
    await replace_bundled_rows(session, CatalogRecipe, [build_recipe_row(recipe) for recipe in content.recipes])
    await replace_bundled_rows(session, CatalogProgram, [build_column_values(program) for program in content.programs])
