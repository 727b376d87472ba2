from evenweek.meals.schemas import (
    FavouriteContent,
    OwnRecipeContent,
    PantryItemContent,
    PlanEntryContent,
    ShoppingItemContent,
)
from evenweek.sync.models import SyncedRow, configure_synced_table


@configure_synced_table
class OwnRecipe(OwnRecipeContent, SyncedRow, table=True):
    __tablename__ = "own_recipes"


@configure_synced_table
class Favourite(FavouriteContent, SyncedRow, table=True):
    __tablename__ = "favourites"


@configure_synced_table
class PlanEntry(PlanEntryContent, SyncedRow, table=True):
    __tablename__ = "plan_entries"


@configure_synced_table
class ShoppingItem(ShoppingItemContent, SyncedRow, table=True):
    __tablename__ = "shopping_items"


@configure_synced_table
class PantryItem(PantryItemContent, SyncedRow, table=True):
    __tablename__ = "pantry_items"
