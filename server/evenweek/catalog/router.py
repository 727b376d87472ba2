from typing import Annotated

from fastapi import APIRouter, Query, Response

from evenweek.catalog.schemas import Recipe, RecipeQuery
from evenweek.catalog.service import find_recipes_json
from evenweek.database import SessionDependency
from evenweek.schemas import Page

router = APIRouter(tags=["catalog"])


@router.get("/recipes", response_model=Page[Recipe])
async def list_recipes(query: Annotated[RecipeQuery, Query()], session: SessionDependency) -> Response:
    return Response(await find_recipes_json(session, query), media_type="application/json")
