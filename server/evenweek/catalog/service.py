from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.catalog.models import CatalogRecipe
from evenweek.catalog.schemas import Recipe, RecipeQuery
from evenweek.schemas import Page


async def find_recipes(session: AsyncSession, query: RecipeQuery) -> Page[Recipe]:
    statement = select(CatalogRecipe).where(~col(CatalogRecipe.is_deleted)).order_by(CatalogRecipe.id)
    if query.cuisine is not None:
        statement = statement.where(CatalogRecipe.cuisine == query.cuisine)
    if query.diet:
        statement = statement.where(col(CatalogRecipe.diet_tags).contains(query.diet))
    if query.max_prep is not None:
        statement = statement.where(CatalogRecipe.prep_minutes <= query.max_prep)
    if query.q:
        statement = statement.where(col(CatalogRecipe.name).icontains(query.q, autoescape=True))
    if query.cursor is not None:
        statement = statement.where(CatalogRecipe.id > query.cursor)

    rows = (await session.exec(statement.limit(query.limit + 1))).all()
    items = [Recipe.model_validate(row, update={"owner_id": None}) for row in rows[: query.limit]]
    return Page(items=items, next_cursor=items[-1].id if len(rows) > query.limit else None)
