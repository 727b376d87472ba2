from typing import Annotated

from fastapi import APIRouter, Query

from evenweek.catalog.schemas import Ingredient
from evenweek.ingredients.schemas import IngredientQuery
from evenweek.ingredients.table import read_ingredient_table
from evenweek.pagination import build_page
from evenweek.schemas import Page

router = APIRouter(tags=["catalog"])


@router.get("/ingredients")
async def list_ingredients(query: Annotated[IngredientQuery, Query()]) -> Page[Ingredient]:
    ingredients = [ingredient for name, ingredient in read_ingredient_table().items() if name > (query.cursor or "")]
    return build_page(ingredients, query.limit, lambda ingredient: ingredient.name)
