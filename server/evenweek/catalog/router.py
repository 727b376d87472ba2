from typing import Annotated

from fastapi import APIRouter, Query

from evenweek.catalog.schemas import Recipe, RecipeQuery
from evenweek.catalog.service import find_recipes
from evenweek.database import SessionDependency
from evenweek.schemas import Page

router = APIRouter(tags=["catalog"])


@router.get("/recipes")
async def list_recipes(query: Annotated[RecipeQuery, Query()], session: SessionDependency) -> Page[Recipe]:
    return await find_recipes(session, query)
