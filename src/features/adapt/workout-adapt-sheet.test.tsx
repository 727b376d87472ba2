import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ProgramDay } from '@/api/generated/schema';
import type { Profile } from '@/domain/records';
import { NextSessionCard } from '@/features/programs/next-session-card';
import { useNextSessions } from '@/features/programs/use-next-sessions';
import { createEnrollment, createProgram, createRunDay, createStrengthDay } from '@test/factories/programs';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { useAdaptWorkout } from './use-adapt-workout';
import { WorkoutMarkers } from './workout-markers';

function AdaptableCard() {
  const [nextSession] = useNextSessions() ?? [];
  const adaptWorkout = useAdaptWorkout();
  return nextSession && <NextSessionCard nextSession={nextSession} onSwap={adaptWorkout} />;
}

function getCard() {
  return within(screen.getByLabelText('Strength basics'));
}

async function openAdaptSheet(day: ProgramDay = createStrengthDay(), profile: Partial<Profile> = {}) {
  const store = await createStore();
  await saveRecords(store, 'enrollment', [createEnrollment({ programSnapshot: createProgram({ days: [day] }) })]);
  await renderScreen(<AdaptableCard />, { store, profile });
  fireEvent.press(await screen.findByRole('button', { name: 'Swap' }));
}

// A Tuesday. The enrollment trains on Tuesday, Thursday and Saturday.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 9), advanceTimers: true }));

it('selects the short version', async () => {
  await openAdaptSheet();

  await pressButton('4 sets instead of 6');

  expect(await getCard().findByText('Short version')).toBeOnTheScreen();
});

it('selects the no-equipment version', async () => {
  await openAdaptSheet();

  await pressButton('Bodyweight squat, Push-up');

  expect(await getCard().findByText('No equipment')).toBeOnTheScreen();
});

it('selects short and no equipment together', async () => {
  await openAdaptSheet();

  await pressButton('Short, no equipment');

  expect(await getCard().findByText('Short version')).toBeOnTheScreen();
  expect(getCard().getByText('No equipment')).toBeOnTheScreen();
});

it('returns to the full version', async () => {
  await openAdaptSheet();
  await pressButton('Short version');
  await getCard().findByText('Short version');

  await pressButton('Swap');
  await pressButton('Full version');

  expect(await getCard().findByText('2 exercises · about 20 min')).toBeOnTheScreen();
});

it('restores the previous version on Undo', async () => {
  await openAdaptSheet();
  await pressButton('Short version');
  await getCard().findByText('Short version');

  await pressButton('Undo');

  await waitFor(() => expect(getCard().queryByText('Short version')).not.toBeOnTheScreen());
});

it('keeps the alternatives when a member without gym access shortens', async () => {
  await openAdaptSheet(createStrengthDay(), { gymAccess: false });

  await pressButton('Short version');

  await getCard().findByText('Short version');
  expect(getCard().getByText('No equipment')).toBeOnTheScreen();
});

it('halves the intervals of a run', async () => {
  await openAdaptSheet(createRunDay({ sets: 8 }));

  await pressButton('4 runs instead of 8');

  expect(await getCard().findByText('4 runs · 19 min with walks')).toBeOnTheScreen();
});

it('offers an early finish instead of a short version for a continuous run', async () => {
  await openAdaptSheet(createRunDay({ sets: 1 }));

  expect(screen.getByRole('button', { name: 'Do as much as suits you' })).toBeOnTheScreen();
  expect(screen.queryByText('Short version')).not.toBeOnTheScreen();
});

it('moves the session to another day', async () => {
  await openAdaptSheet();

  await pressButton('Move to Friday');

  expect(await getCard().findByText('Friday')).toBeOnTheScreen();
});

it('leaves the session until the next training day on the last day of the week', async () => {
  await openAdaptSheet(createStrengthDay(), { weekStart: 3 });

  await pressButton('Leave it until Thursday');

  expect(await screen.findByText('Next: Full body A, Thursday')).toBeOnTheScreen();
});

describe('a marker in the week plan', () => {
  beforeEach(async () => {
    const store = await createStore();
    await saveRecords(store, 'enrollment', [createEnrollment()]);
    const markers = ['2027-01-12', '2027-01-13', '2027-01-14'].map((date) => <WorkoutMarkers key={date} date={date} />);
    await renderScreen(<>{markers}</>, { store });
    await screen.findByText('Full body A');
  });

  it('follows the next session to the day that is chosen in its Adapt sheet', async () => {
    await pressButton('Full body A, workout on Tuesday');
    await pressButton('Move to Wednesday');

    expect(await screen.findByRole('button', { name: 'Full body A, workout on Wednesday' })).toBeOnTheScreen();
  });

  it('previews a later session', async () => {
    await pressButton('Full body B, workout on Thursday');

    expect(screen.getByText('Sessions go in order. Your next one is today.')).toBeOnTheScreen();
  });
});
