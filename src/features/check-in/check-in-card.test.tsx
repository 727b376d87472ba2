import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listCheckIns } from '@/database/repositories/check-ins';
import type { Store } from '@/database/store';
import type { CheckIn, Profile } from '@/domain/records';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { CheckInCard } from './check-in-card';

let store: Store;

async function renderCard(profile?: Partial<Profile>) {
  ({ store } = await renderScreen(<CheckInCard onSwap={jest.fn()} />, { profile }));
  await screen.findByText('How is your energy?');
}

function pressRating(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function expectCheckIns(expected: Partial<CheckIn>[]) {
  return waitFor(async () => {
    expect(await listCheckIns(store.database)).toMatchObject(expected);
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 0, 20), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('saves energy in one tap', async () => {
  await renderCard();

  pressRating('Energy 3');

  await expectCheckIns([{ date: '2027-01-12', energy: 3 }]);
});

it('clears a rating on a second tap', async () => {
  await renderCard();
  pressRating('Energy 3');

  fireEvent.press(await screen.findByRole('radio', { checked: true }));

  await expectCheckIns([]);
});

it('adds a glass of water in one tap', async () => {
  await renderCard();

  await pressButton(/Add a glass/);

  await expectCheckIns([{ waterGlasses: 1 }]);
});

it('stores a check-in at 00:20 under the previous date when the day starts at 04:00', async () => {
  await renderCard({ dayStartHour: 4 });

  pressRating('Energy 3');

  await expectCheckIns([{ date: '2027-01-11' }]);
});

it('creates no check-in on Skip', async () => {
  await renderCard();

  await pressButton('Skip');
  await screen.findByText('Check-in skipped');

  await expectCheckIns([]);
});

it('expands the card again on Undo', async () => {
  await renderCard();
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('How is your energy?')).not.toBeOnTheScreen());

  await pressButton('Undo');

  expect(await screen.findByText('How is your energy?')).toBeOnTheScreen();
});

it('saves the edits of every day that the sheet showed', async () => {
  await renderCard();
  await pressButton('Open check-in');

  pressRating('Mood 4');
  await pressButton('Previous day');
  await pressButton('Increase sleep');
  await pressButton('Save');

  await expectCheckIns([
    { date: '2027-01-11', sleepHours: 7, mood: null },
    { date: '2027-01-12', sleepHours: null, mood: 4 },
  ]);
});

it('clears an amount in the sheet', async () => {
  await renderCard();
  await pressButton(/Add a glass/);
  await pressButton('Open check-in');

  fireEvent.press(await screen.findByRole('button', { name: 'Clear water' }));
  await pressButton('Save');

  await expectCheckIns([]);
});
