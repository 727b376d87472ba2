import { fireEvent, screen } from '@testing-library/react-native';
import type { Meal } from '@/domain/meal-plan/meals';
import { createIngredient, createMeal, createPantryItem, createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { CookingView } from './cooking-view';

const ingredients = [createIngredient({ name: 'onion' }), createIngredient({ name: 'leek' })];
const meal = createMeal({ recipe: createRecipe({ ingredients, steps: ['Chop.', 'Simmer.'] }) });

async function renderMeal(overrides: Partial<Meal> = {}) {
  const store = await createStore();
  await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'leek', qty: null })]);
  await renderScreen(<CookingView meal={{ ...meal, ...overrides }} />, { store });
  await screen.findByText('have');
  return store;
}

it('keeps a checked step when the view is opened again', async () => {
  const store = await renderMeal();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Step 1: Chop.' }));
  await screen.findByText('1 of 2 done');
  screen.unmount();

  await renderScreen(<CookingView meal={meal} />, { store });

  expect(await screen.findByRole('checkbox', { name: 'Step 1: Chop.', checked: true })).toBeOnTheScreen();
});

it('scales the ingredients to include leftovers', async () => {
  await renderMeal({ cookedServings: 6 });

  expect(await screen.findByLabelText('Ingredients')).toHaveTextContent(/For 6 servings.*Onion3/);
});

it('names an ingredient that is left out', async () => {
  await renderMeal({ substitutions: { onion: null } });

  expect(await screen.findByText('Left out: onion')).toBeOnTheScreen();
});
