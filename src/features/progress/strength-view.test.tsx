import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Profile, SetEntry } from '@/domain/records';
import { createSetEntry } from '@test/factories/training';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords, saveWorkout } from '@test/sqlite';
import { StrengthView } from './strength-view';

type Options = { date?: string; profile?: Partial<Profile> };

async function renderWithSets(setFields: Partial<SetEntry>[], { date = '2027-01-11', profile }: Options = {}) {
  const store = await createStore();
  await saveWorkout(store, { date }, setFields);
  await renderScreen(<StrengthView isFocused />, { store, profile });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 9), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("shows the best set in the member's units", async () => {
  await renderWithSets([{ weightKg: 61.23496995, reps: 10 }], { profile: { units: 'imperial' } });

  expect(await screen.findByText('135 lb × 10 est. 1RM 180 lb')).toBeOnTheScreen();
});

it('charts reps for an exercise without weight', async () => {
  await renderWithSets([{ exercise: 'Push-up', weightKg: null, reps: 12 }]);

  expect(await screen.findByRole('img', { name: /^Best set chart with 1 value.*12 reps/ })).toBeOnTheScreen();
});

it('charts the exercise that the member selects', async () => {
  await renderWithSets([{}, { exercise: 'Plank', weightKg: null, reps: null, durationSec: 45 }]);

  fireEvent.press(await screen.findByRole('button', { name: 'Exercise: Back squat' }));
  fireEvent.press(screen.getByRole('button', { name: /^Plank/ }));

  expect(await screen.findByRole('img', { name: /^Total time chart.*45 s/ })).toBeOnTheScreen();
});

it('opens on all time when the last three months are empty', async () => {
  await renderWithSets([{}], { date: '2024-05-01' });

  expect(await screen.findByRole('img', { name: /^Total volume chart.*2024: 300 kg/ })).toBeOnTheScreen();
});

it('offers all time when the chosen range is empty', async () => {
  await renderWithSets([{}], { date: '2024-05-01' });
  await screen.findByText('Personal best');

  fireEvent.press(screen.getByRole('radio', { name: '1 year' }));

  expect(await screen.findByRole('button', { name: 'Show all time' })).toBeOnTheScreen();
});

it('counts the whole of a week that the range cuts', async () => {
  const store = await createStore();
  await saveWorkout(store, { date: '2026-10-12' }, [{ weightKg: 60, reps: 5 }]);
  await saveWorkout(store, { date: '2026-10-14' }, [{ weightKg: 60, reps: 5 }]);

  await renderScreen(<StrengthView isFocused />, { store });

  expect(await screen.findByRole('img', { name: /^Total volume chart with 1 value.*600 kg/ })).toBeOnTheScreen();
});

it('runs no query while the tab is not focused', async () => {
  const store = await createStore();
  const select = jest.spyOn(store.database, 'select');
  await renderScreen(<StrengthView isFocused={false} />, { store });

  await act(() => saveRecords(store, 'setEntry', [createSetEntry()]));

  expect(select).not.toHaveBeenCalled();
});
