import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Store } from '@/database/store';
import { getWeekRange, shiftDate, toLocalDate } from '@/domain/dates';
import {
  createIngredient,
  createPantryItem,
  createPlanEntry,
  createRecipe,
  createShoppingItem,
} from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { ShoppingListView } from './shopping-list-view';

const recipe = createRecipe({
  ingredients: [
    createIngredient({ name: 'carrot', qty: 2 }),
    createIngredient({ name: 'onion', qty: 1 }),
    createIngredient({ name: 'butter', qty: 2, unit: 'tbsp' }),
  ],
});

let store: Store;

function planRecipeForToday() {
  return saveRecords(store, 'planEntry', [createPlanEntry({ recipe, date: toLocalDate(new Date()) })]);
}

beforeEach(async () => {
  // FlatList batches its updates on a timer, which would otherwise fire outside `act`.
  jest.useFakeTimers();
  store = await createStore();
  await planRecipeForToday();
  await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'butter', qty: 250, unit: 'g' })]);
  await renderScreen(<ShoppingListView />, { store });
  await screen.findByRole('checkbox', { name: 'Carrot 2' });
});

afterEach(() => jest.useRealTimers());

it('collapses what the pantry covers', () => {
  expect(screen.getByRole('button', { name: /Have \(1\)/ })).toBeCollapsed();
  expect(screen.queryByText('Butter')).not.toBeOnTheScreen();
});

it('opens the pantry item of a line that says "check amount"', async () => {
  fireEvent.press(screen.getByRole('button', { name: /Have \(1\)/ }));

  fireEvent.press(await screen.findByText('check amount'));

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('250');
});

it('lists an added manual item', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Add item' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Bin bags');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('checkbox', { name: 'Bin bags' })).not.toBeChecked();
});

it('carries an unchecked manual item over from the week before', async () => {
  const weekStart = getWeekRange(shiftDate(toLocalDate(new Date()), -7), 1).startDate;
  await saveRecords(store, 'shoppingItem', [
    createShoppingItem({ weekStart, name: 'apple', source: 'manual', checked: false, checkedQty: 0 }),
  ]);

  fireEvent.press(await screen.findByText('Carry over 1 item'));

  expect(await screen.findByRole('checkbox', { name: 'Apple 1' })).toBeOnTheScreen();
});

it('moves a staple that the member already has under "Have"', async () => {
  const ingredients = [createIngredient({ name: 'salt', unit: 'tsp', aisle: 'spices' })];
  await saveRecords(store, 'planEntry', [
    createPlanEntry({ recipe: createRecipe({ ingredients }), date: toLocalDate(new Date()) }),
  ]);
  fireEvent.press(await screen.findByText('Already have these?'));

  fireEvent.press(within(screen.getByLabelText('What you have')).getByText('Salt'));
  fireEvent.press(screen.getByRole('button', { name: 'Add to pantry' }));

  expect(await screen.findByText('Have (2)')).toBeOnTheScreen();
});

describe('the sheet of a manual item', () => {
  beforeEach(async () => {
    const weekStart = getWeekRange(toLocalDate(new Date()), 1).startDate;
    await saveRecords(store, 'shoppingItem', [
      createShoppingItem({ weekStart, name: 'apple', source: 'manual', checked: false, checkedQty: 0 }),
    ]);
    fireEvent.press(await screen.findByRole('button', { name: 'Edit apple' }));
  });

  it('changes its quantity', async () => {
    fireEvent.changeText(screen.getByLabelText('Quantity'), '6');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('checkbox', { name: 'Apple 6' })).toBeOnTheScreen();
  });

  it('deletes it', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(screen.queryByText('Apple')).not.toBeOnTheScreen());
  });
});

describe('after checking a line', () => {
  beforeEach(async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Carrot 2' }));
    await screen.findByRole('button', { name: 'Move 1 to pantry' });
  });

  it('moves it below the unchecked lines', async () => {
    await waitFor(() => expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('Carrot 2'));
  });

  it('takes in a grown need with a tap on "2 more"', async () => {
    await planRecipeForToday();

    fireEvent.press(await screen.findByText('2 more'));

    expect(await screen.findByRole('checkbox', { name: 'Carrot 4' })).toBeChecked();
  });

  it('moves it alone to the pantry', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Move carrot to pantry' }));

    expect(await screen.findByText('Have (2)')).toBeOnTheScreen();
  });

  it('restores the check when a move to the pantry is undone', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Move 1 to pantry' }));
    await screen.findByText('Have (2)');

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByRole('checkbox', { name: 'Carrot 2' })).toBeChecked();
  });
});
