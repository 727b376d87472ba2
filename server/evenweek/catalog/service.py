from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.catalog.models import CatalogRecipe
from evenweek.catalog.schemas import Recipe, RecipeQuery
from evenweek.content.storage import ColumnValues, build_column_values
from evenweek.pagination import build_page
from evenweek.schemas import Page
from evenweek.text import fold_text


async def find_recipes(session: AsyncSession, query: RecipeQuery) -> Page[Recipe]:
    statement = select(CatalogRecipe).where(~col(CatalogRecipe.is_deleted)).order_by(CatalogRecipe.id)
    if query.cuisine is not None:
        statement = statement.where(CatalogRecipe.cuisine == query.cuisine)
    if query.diet:
        statement = statement.where(col(CatalogRecipe.diet_tags).contains(query.diet))
    if query.max_prep is not None:
        statement = statement.where(CatalogRecipe.prep_minutes <= query.max_prep)
    for word in fold_text(query.q).split():
        statement = statement.where(col(CatalogRecipe.search_text).contains(word, autoescape=True))
    if query.cursor is not None:
        statement = statement.where(CatalogRecipe.id > query.cursor)

    rows = await session.exec(statement.limit(query.limit + 1))
    recipes = [Recipe.model_validate(row, update={"owner_id": None}) for row in rows]
    return build_page(recipes, query.limit, lambda recipe: recipe.id)


def build_recipe_row(recipe: Recipe) -> ColumnValues:
    row = build_column_values(recipe)
    del row["owner_id"]
    names = [recipe.name, *(ingredient.name for ingredient in recipe.ingredients)]
    return row | {"is_deleted": False, "search_text": fold_text(" ".join(names))}
