import { fireEvent, screen } from '@testing-library/react-native';
import type { Enrollment } from '@/domain/records';
import { createEnrollment, createProgram } from '@test/factories/programs';
import { renderScreen } from '@test/render-screen';
import { createStore, saveRecords } from '@test/sqlite';
import { ProgramView } from './program-view';

async function renderProgram(enrollments: Enrollment[], programs = [createProgram()]) {
  const store = await createStore();
  await saveRecords(store, 'enrollment', enrollments);
  await renderScreen(<ProgramView programId="strength-basics" />, { store, catalog: { programs } });
}

async function pressControl(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name, busy: false }));
}

// A Tuesday.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 9), advanceTimers: true }));

it('previews a day of a later week', async () => {
  await renderProgram([]);

  await pressControl('button', 'Next week');
  await pressControl('button', 'Day 2 · Full body B');

  expect(screen.getByText('Week 2, day 2 · 2 exercises · about 20 min')).toBeOnTheScreen();
});

it('enrols for today and the second and fourth day after it', async () => {
  await renderProgram([]);

  await pressControl('button', 'Enrol');
  await pressControl('button', 'Start program');

  expect(await screen.findByText('Tue, Thu, Sat')).toBeOnTheScreen();
});

it('changes the training days', async () => {
  await renderProgram([createEnrollment({ trainingWeekdays: [2] })]);

  await pressControl('button', 'Training days');
  await pressControl('checkbox', 'Sun');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Tue, Sun')).toBeOnTheScreen();
});

it('requires one training day', async () => {
  await renderProgram([createEnrollment({ trainingWeekdays: [2] })]);

  await pressControl('button', 'Training days');
  await pressControl('checkbox', 'Tue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each(['Pause program', 'Leave program'])('resumes in the same week after %j', async (action) => {
  await renderProgram([createEnrollment({ currentWeek: 2 })]);

  await pressControl('button', action);
  await pressControl('button', 'Resume program');

  expect(await screen.findByText('Week 2 of 2')).toBeOnTheScreen();
});

it('shows an enrolled program without the catalog', async () => {
  await renderProgram([createEnrollment()], []);

  expect(await screen.findByRole('button', { name: 'Start Full body A' })).toBeOnTheScreen();
});
