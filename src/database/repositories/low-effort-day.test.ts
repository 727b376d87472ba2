import { writeRecords } from '@/database/record-writer';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { getLookaheadRange, type LowEffortDay } from '@/domain/today/low-effort-day';
import { createMeal, createRecipe } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { applyLowEffortDay } from './low-effort-day';
import { listMeals } from './plan-entries';

const TODAY = '2027-01-12';
const stew = createMeal({ recipe: createRecipe({ name: 'Stew' }) });
const dinner = { recipe: createRecipe({ name: 'Omelette' }), servings: 2, missingCount: 0, plannedMeal: null };

async function applyToPlan(meals: Meal[], parts: Omit<LowEffortDay, 'shortWorkouts'>) {
  const store = await createStore();
  await saveRecords(store, 'planEntry', meals);
  await writeRecords(store, (writer) =>
    applyLowEffortDay(writer, { shortWorkouts: [], ...parts }, { today: TODAY, weekStart: 1 })
  );
  const savedMeals = await listMeals(store.database, getLookaheadRange(TODAY));
  return savedMeals.map((meal) => `${meal.date} ${getMealName(meal)} ${meal.status}`).sort();
}

it('moves a planned quick dinner to today instead of adding a second one', async () => {
  const plannedMeal = createMeal({ recipe: dinner.recipe, date: '2027-01-13' });

  const plan = await applyToPlan([stew, plannedMeal], {
    dinner: { ...dinner, plannedMeal },
    displacedDinner: { meal: stew, freeCell: { date: '2027-01-13', slot: 'dinner' } },
  });

  expect(plan).toEqual(['2027-01-12 Omelette planned', '2027-01-13 Stew planned']);
});

it('skips a displaced dinner that has no free cell', async () => {
  const plan = await applyToPlan([stew], { dinner, displacedDinner: { meal: stew, freeCell: null } });

  expect(plan).toEqual(['2027-01-12 Omelette planned', '2027-01-12 Stew skipped']);
});
