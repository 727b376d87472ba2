import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findProfile } from '@/database/repositories/profiles';
import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createProfile } from '@test/factories/profile';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { PlanWeekScreen } from './plan-week-screen';

const SATURDAY_MORNING = new Date(2027, 0, 16, 9);
const catalog = { recipes: [createRecipe({ name: 'Beef stew', prepMinutes: 40, mealSlots: ['lunch', 'dinner'] })] };

beforeEach(() => jest.useFakeTimers({ now: SATURDAY_MORNING, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('proposes the remaining dinners of the week', async () => {
  await renderScreen(<PlanWeekScreen />, { catalog });

  expect(await screen.findByRole('button', { name: 'Add 2 meals to plan' })).toBeOnTheScreen();
});

it('remembers the chosen slots', async () => {
  const { store } = await renderScreen(<PlanWeekScreen />, { catalog });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Lunch' }));
  screen.unmount();

  await renderScreen(<PlanWeekScreen />, { catalog, store });

  expect(await screen.findByRole('checkbox', { name: 'Lunch' })).toBeChecked();
});

it('names a busy day that no recipe fits', async () => {
  await renderScreen(<PlanWeekScreen />, { catalog });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Sun' }));

  expect(await screen.findByText('Write your own for Sunday dinner.')).toBeOnTheScreen();
});

it('offers a next step when the diet matches nothing', async () => {
  await renderScreen(<PlanWeekScreen />, { catalog, profile: { dietTags: ['vegan'] } });

  expect(await screen.findByRole('button', { name: 'Change my diet' })).toBeOnTheScreen();
});

it('offers Retry when the catalog was never downloaded', async () => {
  const emptyCache = new QueryClient({ defaultOptions: { queries: { retry: false } } });

  await renderScreen(
    <QueryClientProvider client={emptyCache}>
      <PlanWeekScreen />
    </QueryClientProvider>
  );

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('offers the next week when this one is full', async () => {
  const store = await createStore();
  await saveRecords(
    store,
    'planEntry',
    ['2027-01-16', '2027-01-17'].map((date) => createPlanEntry({ date }))
  );
  await renderScreen(<PlanWeekScreen />, { catalog, store });

  fireEvent.press(await screen.findByRole('button', { name: 'Plan the next week' }));

  expect(await screen.findByRole('button', { name: 'Add 7 meals to plan' })).toBeOnTheScreen();
});

it('offers the next week when this one is nearly over', async () => {
  await renderScreen(<PlanWeekScreen />, { catalog });

  fireEvent.press(await screen.findByText('Plan next week instead'));

  expect(await screen.findByRole('button', { name: 'Add 7 meals to plan' })).toBeOnTheScreen();
});

it('stores the chosen servings as the default', async () => {
  const { store } = await renderScreen(<PlanWeekScreen />, { catalog });
  await saveRecords(store, 'profile', [createProfile({ defaultServings: 2 })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Increase servings' }));

  await waitFor(async () => expect(await findProfile(store.database)).toMatchObject({ defaultServings: 3 }));
});
