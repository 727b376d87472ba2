import json
from collections.abc import Iterator
from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, cast, null
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.catalog.models import CatalogRecipe
from evenweek.catalog.schemas import Recipe, RecipeQuery
from evenweek.content.storage import ColumnValues, build_column_values
from evenweek.database import get_table
from evenweek.pagination import build_page
from evenweek.sql_json import build_json_object
from evenweek.text import fold_text


async def find_recipes_json(session: AsyncSession, query: RecipeQuery) -> str:
    """Return a serialised Page[Recipe]. PostgreSQL builds the JSON, which avoids a Python object per ingredient."""
    statement = select(CatalogRecipe.id, build_recipe_json()).where(*build_conditions(query)).order_by(CatalogRecipe.id)
    rows = (await session.exec(statement.limit(query.limit + 1))).all()
    page = build_page(list(rows), query.limit, lambda row: row[0])
    items_json = ",".join(recipe_json for _, recipe_json in page.items)
    return f'{{"items":[{items_json}],"nextCursor":{json.dumps(page.next_cursor)}}}'


def build_conditions(query: RecipeQuery) -> Iterator[ColumnElement[bool]]:
    yield ~col(CatalogRecipe.is_deleted)
    if query.cuisine is not None:
        yield col(CatalogRecipe.cuisine) == query.cuisine
    if query.diet:
        yield col(CatalogRecipe.diet_tags).contains(query.diet)
    if query.max_prep is not None:
        yield col(CatalogRecipe.prep_minutes) <= query.max_prep
    for word in fold_text(query.q).split():
        yield col(CatalogRecipe.search_text).contains(word, autoescape=True)
    if query.cursor is not None:
        yield col(CatalogRecipe.id) > query.cursor


@cache
def build_recipe_json() -> ColumnElement[str]:
    columns = {**get_table(CatalogRecipe).c, "owner_id": null()}
    return cast(build_json_object({to_camel(name): columns[name] for name in Recipe.model_fields}), Text)


def build_recipe_row(recipe: Recipe) -> ColumnValues:
    row = build_column_values(recipe)
    del row["owner_id"]
    names = [recipe.name, *(ingredient.name for ingredient in recipe.ingredients)]
    return row | {"is_deleted": False, "search_text": fold_text(" ".join(names))}
