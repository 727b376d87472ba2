import { buildMeals } from '@/domain/meal-plan/meals';
import { createMeal, createPlanEntry, createRecipe } from '@test/factories/meals';
import { createCells } from '@test/factories/planner';
import { repeatLastWeek } from './repeat-week';

const DINNER_CELLS = createCells('dinner');
const recipe = createRecipe();
const mondayMeal = createMeal({ id: 'monday', date: '2027-01-04', recipe, servings: 3 });
const linkedMeals = buildMeals([mondayMeal, createPlanEntry({ date: '2027-01-05', recipe, sourceEntryId: 'monday' })]);

it('copies a meal to the same weekday and slot, with its servings', () => {
  expect(repeatLastWeek([mondayMeal], DINNER_CELLS, [recipe])).toMatchObject([
    { date: '2027-01-11', slot: 'dinner', servings: 3, recipeId: recipe.id },
  ]);
});

it('resets what happened to the original', () => {
  const meal = { ...mondayMeal, status: 'done' as const, substitutions: { onion: null } };

  const [{ status, substitutions }] = repeatLastWeek([meal], DINNER_CELLS, [recipe]);

  expect({ status, substitutions }).toEqual({ status: 'planned', substitutions: {} });
});

it('skips a meal whose cell is not free', () => {
  expect(repeatLastWeek([mondayMeal], DINNER_CELLS.slice(1), [recipe])).toEqual([]);
});

it('uses the current version of a recipe', () => {
  const [entry] = repeatLastWeek([mondayMeal], DINNER_CELLS, [{ ...recipe, name: 'Better soup' }]);

  expect(entry.recipeSnapshot?.name).toBe('Better soup');
});

it('uses the snapshot of a deleted recipe', () => {
  expect(repeatLastWeek([mondayMeal], DINNER_CELLS, [])[0].recipeSnapshot).toEqual(recipe);
});

it('copies a free-text meal', () => {
  const meal = createMeal({ date: '2027-01-08', recipe: null, note: 'Pizza night' });

  expect(repeatLastWeek([meal], DINNER_CELLS, [])).toMatchObject([{ recipeId: null, note: 'Pizza night' }]);
});

it('keeps leftovers linked to their copied source', () => {
  expect(repeatLastWeek(linkedMeals, DINNER_CELLS, [recipe])[1].sourceEntryId).toBe('monday');
});

it('makes leftovers an ordinary meal when their source is not copied', () => {
  expect(repeatLastWeek(linkedMeals, DINNER_CELLS.slice(1), [recipe])).toMatchObject([{ sourceEntryId: null }]);
});
