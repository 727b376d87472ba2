import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Enrollment, PlanEntry } from '@/domain/records';
import { createPantryItem, createPlanEntry, createRecipe } from '@test/factories/meals';
import { createEnrollment } from '@test/factories/programs';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { TodayScreen } from './today-screen';

const recipe = createRecipe({ name: 'Onion soup', prepMinutes: 20, kcal: 400 });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 9), advanceTimers: true }));

async function renderToday(entries: PlanEntry[], enrollments: Enrollment[] = []) {
  const store = await createStore();
  await saveRecords(store, 'planEntry', entries);
  await saveRecords(store, 'enrollment', enrollments);
  await saveRecords(store, 'pantryItem', [createPantryItem({ name: 'onion', qty: 1 })]);
  await renderScreen(<TodayScreen />, { store });
}

async function pressCardButton(cardName: string, buttonName: string) {
  fireEvent.press(within(await screen.findByLabelText(cardName)).getByRole('button', { name: buttonName }));
}

it('shows first steps to a new account', async () => {
  await renderToday([]);

  expect(await screen.findByText('Start here')).toBeOnTheScreen();
});

it('shows an ordinary open day after three weeks away', async () => {
  await renderToday([createPlanEntry({ recipe, date: '2026-12-22' })]);

  expect(await screen.findByText('Today is open')).toBeOnTheScreen();
});

it.each([
  ['today', [2], ['Breakfast bowl', 'Strength basics', 'Check-in', 'Onion soup']],
  ['tomorrow', [3], ['Breakfast bowl', 'Check-in', 'Onion soup', 'Strength basics']],
])('orders the cards with a session due %s', async (_dueDate, trainingWeekdays, expectedNames) => {
  const breakfast = createPlanEntry({ slot: 'breakfast', recipe: createRecipe({ name: 'Breakfast bowl' }) });
  await renderToday([breakfast, createPlanEntry({ recipe })], [createEnrollment({ trainingWeekdays })]);
  await screen.findByLabelText('Check-in');

  const cards = screen.getAllByLabelText(new RegExp(`^(${expectedNames.join('|')})$`));

  expect(cards.map((card) => card.props['aria-label'])).toEqual(expectedNames);
});

it('says when the pantry holds everything for a meal', async () => {
  await renderToday([createPlanEntry({ recipe })]);

  expect(await screen.findByText('20 min · 400 kcal · you have everything')).toBeOnTheScreen();
});

it('labels leftovers and gives them no prep time', async () => {
  const source = createPlanEntry({ recipe, date: '2027-01-11' });
  await renderToday([source, createPlanEntry({ recipe, slot: 'lunch', sourceEntryId: source.id })]);

  expect(await screen.findByLabelText('Onion soup')).toHaveTextContent(/Lunch · Leftovers.*No prep/);
});

it.each([
  ['Done', 'Dinner · Done'],
  ['Skip', 'Dinner · Skipped'],
])('collapses a meal after %s', async (buttonName, expectedText) => {
  await renderToday([createPlanEntry({ recipe })]);

  await pressCardButton('Onion soup', buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('restores the meal and the pantry when Done is undone', async () => {
  await renderToday([createPlanEntry({ recipe })]);
  await pressCardButton('Onion soup', 'Done');
  await screen.findByText('Dinner · Done');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText(/you have everything/)).toBeOnTheScreen();
});

it('reopens a collapsed meal', async () => {
  await renderToday([createPlanEntry({ recipe, status: 'skipped' })]);

  await pressCardButton('Onion soup', 'Reopen Onion soup');

  expect(await screen.findByText('Dinner · Serves 2')).toBeOnTheScreen();
});

it.each([
  [[], 'Nothing to swap today'],
  [['dinner'], 'Change of plan?'],
  [['lunch', 'dinner'], 'Swap which one?'],
] as const)('with meals in %j, Swap on the check-in opens %j', async (slots, expectedTitle) => {
  await renderToday(slots.map((slot) => createPlanEntry({ slot })));

  await pressCardButton('Check-in', 'Swap');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
