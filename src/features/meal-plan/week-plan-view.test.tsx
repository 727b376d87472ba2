import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { findRecord } from '@/database/record-tables';
import { toLocalDate } from '@/domain/dates';
import { createMeal, createPlanEntry, createRecipe } from '@test/factories/meals';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { EntryNoteSheet } from './entry-note-sheet';
import { WeekPlanView } from './week-plan-view';

// Jest has no native scroll view, and useScrollOffset warns about that on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const recipe = createRecipe({ name: 'Stew', kcal: 300, protein: 20, carbs: 40, fat: 10 });

/** Each of `entryOverrides` adds two servings of stew to today's dinner, unless it says otherwise. */
async function renderPlan(entryOverrides: Parameters<typeof createPlanEntry>[0][] = [{}]) {
  const store = await createStore();
  const date = toLocalDate(new Date());
  const entries = entryOverrides.map((overrides) => createPlanEntry({ recipe, date, servings: 2, ...overrides }));
  await saveRecords(store, 'planEntry', entries);
  await renderScreen(<WeekPlanView />, { store, catalog: { recipes: [recipe] } });
}

it('opens the empty grid from the empty state', async () => {
  await renderPlan([]);

  await pressButton('Fill it in myself');

  expect(screen.getAllByLabelText(/^Add to /)).toHaveLength(28);
});

it('adds a typed meal, which is not counted', async () => {
  await renderPlan();

  await pressButton('Add to Monday lunch');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Canteen');
  await pressButton('Add “Canteen”');

  expect(await screen.findByLabelText('Canteen, Monday lunch, not counted')).toBeOnTheScreen();
});

it('shows the daily total beside one portion', async () => {
  await renderPlan();

  expect(await screen.findByText('Total 600 kcal · P 40 · C 80 · F 20')).toBeOnTheScreen();
  expect(screen.getByText('Your portion 300 kcal · P 20 · C 40 · F 10')).toBeOnTheScreen();
});

it('shows every entry of a slot', async () => {
  await renderPlan([{}, {}]);

  expect(await screen.findAllByLabelText(/^Stew, /)).toHaveLength(2);
});

describe('the entry sheet', () => {
  beforeEach(async () => {
    await renderPlan();
    await pressButton(/^Stew, /);
  });

  it('updates the total when the servings change', async () => {
    await pressButton('Increase servings');

    expect(await screen.findByText('900 kcal')).toBeOnTheScreen();
  });

  it('labels an eaten-out meal as not counted', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Eaten out' }));

    expect(await screen.findByText('not counted')).toBeOnTheScreen();
  });

  it('leads to the empty state when the last entry is deleted', async () => {
    await pressButton('Delete');

    expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('restores a deleted entry on Undo', async () => {
    await pressButton('Delete');
    await screen.findByText('Nothing planned yet');

    await pressButton('Undo');

    expect(await screen.findByLabelText(/^Stew, /)).toBeOnTheScreen();
  });
});

describe('the note sheet', () => {
  it('saves the trimmed note', async () => {
    const store = await createStore();
    const meal = createMeal();
    await saveRecords(store, 'planEntry', [meal]);
    await renderScreen(<EntryNoteSheet meal={meal} onClose={jest.fn()} />, { store });

    fireEvent.changeText(screen.getByLabelText('Note'), ' Defrost first ');
    await pressButton('Save');
    await screen.findByText('Note saved');

    expect(await findRecord(store.database, 'planEntry', meal.id)).toMatchObject({ note: 'Defrost first' });
  });

  it('explains a note that is too long', async () => {
    await renderScreen(<EntryNoteSheet meal={createMeal()} onClose={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(501));
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 500 characters');
  });

  it('requires a name for a free-text meal', async () => {
    await renderScreen(<EntryNoteSheet meal={createMeal({ recipe: null, note: 'Pizza' })} onClose={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('Name'), ' ');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
  });
});
