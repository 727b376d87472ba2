import { fireEvent, screen } from '@testing-library/react-native';
import { createPantryItem } from '@test/factories/meals';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { PantryView } from './pantry-view';

beforeEach(async () => {
  const store = await createStore();
  await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'onion', qty: 1 })]);
  await renderScreen(<PantryView />, { store });
  fireEvent.press(await screen.findByRole('button', { name: 'Onion' }));
});

it('shows the edited quantity', async () => {
  fireEvent.changeText(screen.getByLabelText('Quantity'), '4');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('4')).toBeOnTheScreen();
});

it('explains an invalid quantity under its field', async () => {
  fireEvent.changeText(screen.getByLabelText('Quantity'), 'lots');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number, like 2 or 1.5');
});

it('shows the empty state after the last item is deleted', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Add what you have to shorten your list.')).toBeOnTheScreen();
});

it('restores a deleted item on Undo', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await screen.findByText('Your pantry is empty');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: 'Onion' })).toBeOnTheScreen();
});

it('clears the items that are used up', async () => {
  fireEvent.changeText(screen.getByLabelText('Quantity'), '0');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));

  expect(await screen.findByText('Your pantry is empty')).toBeOnTheScreen();
});
