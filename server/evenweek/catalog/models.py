from sqlmodel import Field

from evenweek.catalog.schemas import RecipeFields


class CatalogRecipe(RecipeFields, table=True):
    __tablename__ = "catalog_recipes"

    id: str = Field(primary_key=True)
    # Set by the editor's API. The content loader leaves such a row alone, so a deleted recipe keeps its row.
    is_edited: bool = False
    is_deleted: bool = False
