import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { formatSessionTime, listWorkoutTotals } from './workout-format';

it("totals a strength workout in the member's units", () => {
  const workout = { session: createWorkoutSession(), sets: [createSetEntry({ weightKg: 100, reps: 5 })] };

  expect(listWorkoutTotals(workout, 'imperial')).toEqual([
    { label: 'Time', text: '40 min' },
    { label: 'Set', text: '1' },
    { label: 'Volume', text: '1,102 lb' },
  ]);
});

it("takes a run's time and pace from its set", () => {
  const set = createSetEntry({ weightKg: null, reps: null, distanceM: 5000, durationSec: 1710 });

  expect(listWorkoutTotals({ session: createWorkoutSession({ kind: 'run' }), sets: [set] }, 'metric')).toEqual([
    { label: 'Time', text: '28:30' },
    { label: 'Distance', text: '5 km' },
    { label: 'Pace per km', text: '5:42' },
  ]);
});

it('names the year of a session from another year', () => {
  expect(formatSessionTime(createWorkoutSession({ date: '2022-02-11' }), '2027-01-12')).toContain('2022');
});
