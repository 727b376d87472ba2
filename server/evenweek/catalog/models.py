from evenweek.catalog.schemas import RecipeFields
from evenweek.content.models import ContentRow


class CatalogRecipe(RecipeFields, ContentRow, table=True):
    __tablename__ = "catalog_recipes"

    # A recipe that the editor deleted keeps its row, so that the content loader does not recreate it.
    is_deleted: bool = False
    # The names of the recipe and its ingredients, without case or accents.
    search_text: str
