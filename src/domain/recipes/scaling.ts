/** Leaves quantities unrounded, so that three thirds merge to 1. `formatAmount` rounds them for display. */
export function scaleIngredients<Item extends { qty: number }>(
  recipe: { servings: number; ingredients: Item[] },
  servings: number
): Item[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    qty: (ingredient.qty * servings) / recipe.servings,
  }));
}
