from typing import Annotated

from fastapi import APIRouter, Query

from evenweek.nutrients.schemas import Food, NutrientQuery
from evenweek.nutrients.service import search_foods

router = APIRouter(tags=["catalog"])


# Not async, so that FastAPI ranks the matches off the event loop.
@router.get("/nutrients")
def search_nutrients(query: Annotated[NutrientQuery, Query()]) -> list[Food]:
    return search_foods(query.q, query.limit)
