import { fireEvent, screen } from '@testing-library/react-native';
import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createEnrollment } from '@test/factories/programs';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { MakeItEasierSheet } from './make-it-easier-sheet';

const onAccept = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 9), advanceTimers: true });
  const store = await createStore();
  await saveRecords(store, 'planEntry', [createPlanEntry({ recipe: createRecipe({ name: 'Stew', prepMinutes: 45 }) })]);
  await saveRecords(store, 'enrollment', [createEnrollment()]);
  const recipes = [createRecipe({ name: 'Omelette', prepMinutes: 10 })];
  await renderScreen(<MakeItEasierSheet onAccept={onAccept} onSwap={jest.fn()} />, { store, catalog: { recipes } });
});

it.each([
  ['Short workout: Full body A', { shortWorkouts: [], dinner: { recipe: { name: 'Omelette' } } }],
  ['Quick dinner: Omelette', { dinner: null, displacedDinner: null }],
  ['Keep for later: Stew', { displacedDinner: { freeCell: null } }],
])('leaves out the part %j when it is switched off', async (name, expectedParts) => {
  fireEvent.press(await screen.findByRole('switch', { name }));

  fireEvent.press(screen.getByRole('button', { name: 'Lighten today' }));

  expect(onAccept.mock.lastCall).toMatchObject([expectedParts]);
});

it('cannot be accepted with every part switched off', async () => {
  fireEvent.press(await screen.findByRole('switch', { name: /^Short workout/ }));
  fireEvent.press(screen.getByRole('switch', { name: /^Quick dinner/ }));

  expect(screen.getByRole('button', { name: 'Lighten today' })).toBeDisabled();
});
