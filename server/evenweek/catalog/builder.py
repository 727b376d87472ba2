"""Completes a recipe draft from the ingredient table."""

from evenweek.catalog.drafts import RecipeDraft, RecipeIngredientDraft
from evenweek.catalog.schemas import Macros, Recipe, RecipeIngredient
from evenweek.vocabularies import DietTag

HIGH_PROTEIN_MIN_G = 25
LOW_CARB_MAX_G = 20


def build_recipe(recipe_id: str, draft: RecipeDraft, image_url: str | None) -> Recipe:
    macros = calculate_macros_per_serving(draft)
    return Recipe(
        id=recipe_id,
        owner_id=None,
        name=draft.name,
        servings=draft.servings,
        prep_minutes=draft.prep_minutes,
        cuisine=draft.cuisine,
        diet_tags=derive_diet_tags(draft, macros),
        meal_slots=draft.meal_slots,
        ingredients=[build_recipe_ingredient(line) for line in draft.ingredients],
        steps=draft.steps,
        image_url=image_url,
        **macros.model_dump(),
    )


def build_recipe_ingredient(line: RecipeIngredientDraft) -> RecipeIngredient:
    ingredient = line.resolve_ingredient()
    return RecipeIngredient(
        name=line.name,
        qty=line.qty,
        unit=line.unit,
        aisle=ingredient.aisle,
        fdc_id=line.fdc_id,
        substitutes=ingredient.substitutes,
        # The app has these values in its ingredient table, and every plan entry would store another copy.
        nutrient_match=None,
    )


def calculate_macros_per_serving(draft: RecipeDraft) -> Macros:
    kcal = protein = carbs = fat = 0.0
    for line in draft.ingredients:
        ingredient = line.resolve_ingredient()
        grams_per_serving = line.calculate_weight_g() / draft.servings
        kcal += ingredient.kcal * grams_per_serving / 100
        protein += ingredient.protein * grams_per_serving / 100
        carbs += ingredient.carbs * grams_per_serving / 100
        fat += ingredient.fat * grams_per_serving / 100
    return Macros(kcal=round(kcal), protein=round(protein, 1), carbs=round(carbs, 1), fat=round(fat, 1))


def derive_diet_tags(draft: RecipeDraft, macros: Macros) -> list[DietTag]:
    tags = set(DietTag).intersection(*(line.resolve_ingredient().diet_tags for line in draft.ingredients))
    if macros.protein < HIGH_PROTEIN_MIN_G:
        tags.discard(DietTag.HIGH_PROTEIN)
    if macros.carbs > LOW_CARB_MAX_G:
        tags.discard(DietTag.LOW_CARB)
    return [tag for tag in DietTag if tag in tags]
