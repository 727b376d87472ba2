import { screen } from '@testing-library/react-native';
import { createIngredient, createPantryItem, createRecipe } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { RecipeIngredients } from './recipe-ingredients';

const porridge = createRecipe({ servings: 4, ingredients: [createIngredient({ name: 'oats', qty: 200, unit: 'g' })] });

async function renderTwoServings() {
  const store = await createStore();
  await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'oats', qty: 100, unit: 'g' })]);
  const element = <RecipeIngredients recipe={porridge} date="2027-01-12" servings={2} onServingsChange={jest.fn()} />;
  await renderScreen(element, { store });
}

it('scales each amount to the servings', async () => {
  await renderTwoServings();

  expect(await screen.findByText('100 g')).toBeOnTheScreen();
});

it('marks an ingredient whose scaled amount the pantry covers', async () => {
  await renderTwoServings();

  expect(await screen.findByText('have')).toBeOnTheScreen();
});
