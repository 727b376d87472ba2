import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { calculateDailyTotals } from './daily-totals';

const recipe = createRecipe({ kcal: 400, protein: 20, carbs: 50, fat: 10 });

it('sums each per-serving value times the servings', () => {
  const entries = [createPlanEntry({ recipe, servings: 2 }), createPlanEntry({ recipe, servings: 1 })];

  expect(calculateDailyTotals(entries).total).toEqual({ kcal: 1200, protein: 60, carbs: 150, fat: 30 });
});

it.each([
  ['an eaten-out meal', createPlanEntry({ recipe, status: 'eaten_out' })],
  ['a free-text meal', createPlanEntry({ recipe: null, note: 'Pizza' })],
])('adds 0 for %s', (_, entry) => {
  expect(calculateDailyTotals([entry]).total.kcal).toBe(0);
});

it('has no portion when every entry is one serving', () => {
  expect(calculateDailyTotals([createPlanEntry({ recipe, servings: 1 })]).portion).toBeNull();
});

it('counts one serving of each entry in the portion', () => {
  expect(calculateDailyTotals([createPlanEntry({ recipe, servings: 4 })]).portion?.kcal).toBe(400);
});

it('counts a skipped meal in the total but not in the portion', () => {
  const totals = calculateDailyTotals([createPlanEntry({ recipe, servings: 1, status: 'skipped' })]);

  expect(totals).toMatchObject({ total: { kcal: 400 }, portion: { kcal: 0 } });
});
