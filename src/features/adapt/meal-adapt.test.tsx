import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { DietTag } from '@/api/generated/schema';
import { findRecord } from '@/database/record-tables';
import { listMeals } from '@/database/repositories/plan-entries';
import { buildMeals, type Meal } from '@/domain/meal-plan/meals';
import type { PlanEntry } from '@/domain/records';
import { MoveMealSheet } from '@/features/plan-entries/move-meal-sheet';
import { createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient, createPlanEntry, createRecipe } from '@test/factories/meals';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { MealAdaptSheet } from './meal-adapt-sheet';
import { MealSubstituteSheet } from './meal-substitute-sheet';
import { MealSwapSheet } from './meal-swap-sheet';

const onion = createIngredient({ name: 'onion', qty: 1, substitutes: ['shallot'] });
const stew = createRecipe({ name: 'Stew', prepMinutes: 30, servings: 2, ingredients: [onion] });
const omelette = createRecipe({ id: 'omelette', name: 'Omelette', prepMinutes: 15 });
const catalog = {
  recipes: [stew, omelette],
  ingredients: [
    createTableIngredient({ name: 'onion', gramsPerUnit: { piece: 120 } }),
    createTableIngredient({ name: 'shallot', gramsPerUnit: { piece: 40 } }),
  ],
};

/** Renders `MealSheet` for four servings of stew, and returns a function that waits for the saved entry. */
async function renderSheet(
  MealSheet: ComponentType<{ meal: Meal; onClose: () => void }>,
  { dietTags = [], ...entryFields }: Partial<PlanEntry> & { dietTags?: DietTag[] } = {}
) {
  const store = await createStore();
  const entry = createPlanEntry({ recipe: stew, date: '2027-01-12', servings: 4, ...entryFields });
  await saveRecords(store, 'planEntry', [entry]);
  await renderScreen(<MealSheet meal={buildMeals([entry])[0]} onClose={jest.fn()} />, {
    store,
    catalog,
    profile: { dietTags },
  });

  return async function waitForSavedEntry() {
    await screen.findByRole('button', { name: 'Undo' });
    return findRecord(store.database, 'planEntry', entry.id);
  };
}

it('swaps to a quicker recipe', async () => {
  const waitForSavedEntry = await renderSheet(MealAdaptSheet);

  await pressButton('Omelette');

  expect(await waitForSavedEntry()).toMatchObject({ recipeId: 'omelette' });
});

it('exchanges days with a quicker recipe that is planned later', async () => {
  const store = await createStore();
  const entries = [
    createPlanEntry({ recipe: stew, date: '2027-01-12' }),
    createPlanEntry({ recipe: omelette, date: '2027-01-14' }),
  ];
  await saveRecords(store, 'planEntry', entries);
  await renderScreen(<MealAdaptSheet meal={buildMeals(entries)[0]} onClose={jest.fn()} />, { store, catalog });

  await pressButton('Omelette');

  await screen.findByRole('button', { name: 'Undo' });
  expect(await listMeals(store.database, { startDate: '2027-01-12', endDate: '2027-01-14' })).toMatchObject([
    { date: '2027-01-12', recipeId: omelette.id },
    { date: '2027-01-14', recipeId: stew.id },
  ]);
});

it('offers the nearest recipe when none is within the time limit', async () => {
  await renderSheet(MealAdaptSheet);

  fireEvent.press(await screen.findByRole('radio', { name: '10 minutes or less' }));

  expect(await screen.findByText('Nothing fits in 10 minutes. These come closest.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Omelette' })).toBeOnTheScreen();
});

it('points to the other options when no recipe fits the diet', async () => {
  await renderSheet(MealAdaptSheet, { dietTags: ['vegan'] });

  expect(await screen.findByText(/No other recipe fits your diet/)).toBeOnTheScreen();
});

it('marks the meal as eaten out', async () => {
  const waitForSavedEntry = await renderSheet(MealAdaptSheet);

  await pressButton('Eating out');

  expect(await waitForSavedEntry()).toMatchObject({ status: 'eaten_out' });
});

it('moves the meal to another day', async () => {
  const waitForSavedEntry = await renderSheet(MoveMealSheet);

  fireEvent.press(await screen.findByRole('radio', { name: /^Fri.* lunch$/ }));

  expect(await waitForSavedEntry()).toMatchObject({ date: '2027-01-15', slot: 'lunch' });
});

it('swaps to a typed meal', async () => {
  const waitForSavedEntry = await renderSheet(MealSwapSheet);

  fireEvent.changeText(await screen.findByRole('searchbox'), 'Toast');
  await pressButton('Add “Toast”');

  expect(await waitForSavedEntry()).toMatchObject({ recipeId: null, note: 'Toast' });
});

describe('a missing ingredient', () => {
  it('is replaced by a suggested substitute of the same weight', async () => {
    const waitForSavedEntry = await renderSheet(MealSubstituteSheet);

    await pressButton('Onion');
    await pressButton('Shallot');

    expect((await waitForSavedEntry())?.substitutions).toMatchObject({ onion: { name: 'shallot', qty: 3 } });
  });

  it('is replaced by a typed substitute, stored for the servings of the recipe', async () => {
    const waitForSavedEntry = await renderSheet(MealSubstituteSheet);

    await pressButton('Onion');
    await pressButton('Type your own');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fennel');
    fireEvent.changeText(screen.getByLabelText('Quantity'), '1');
    await pressButton('Save');

    expect((await waitForSavedEntry())?.substitutions).toMatchObject({ onion: { name: 'Fennel', qty: 0.5 } });
  });

  it('is left out', async () => {
    const waitForSavedEntry = await renderSheet(MealSubstituteSheet);

    await pressButton('Onion');
    await pressButton('Leave it out');

    expect((await waitForSavedEntry())?.substitutions).toEqual({ onion: null });
  });

  it('is restored', async () => {
    const waitForSavedEntry = await renderSheet(MealSubstituteSheet, { substitutions: { onion: null } });

    await pressButton('Onion');
    await pressButton('Go back to onion');

    expect((await waitForSavedEntry())?.substitutions).toEqual({});
  });
});
