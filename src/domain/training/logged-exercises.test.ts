import { createPrescription, createSetEntry, createWorkoutSession } from '@test/factories/training';
import { buildLoggedExercises, findCurrentExercise } from './logged-exercises';

const session = createWorkoutSession({
  plannedExercises: [createPrescription({ sets: 3 }), createPrescription({ exercise: 'Bench press' })],
});

it.each([
  { orders: [2], expectedSlots: [null, null, 2] },
  { orders: [0, 0], expectedSlots: [0, 0, null] },
  { orders: [7, 8, 9], expectedSlots: [7, 8, 9] },
  { orders: [0, 1, 2, 3], expectedSlots: [0, 1, 2, 3] },
])('assigns the orders $orders to three planned rows as $expectedSlots', ({ orders, expectedSlots }) => {
  const [squat] = buildLoggedExercises({ session, sets: orders.map((order) => createSetEntry({ order })) });

  expect(squat.slots.map((set) => set && set.order)).toEqual(expectedSlots);
});

it('lists sets whose exercise is not in the plan last', () => {
  const sets = [createSetEntry({ exercise: 'Plank', weightKg: null, reps: null, durationSec: 30 })];

  expect(buildLoggedExercises({ session, sets }).at(-1)).toMatchObject({ exercise: 'Plank', measureType: 'duration' });
});

it('continues with the exercise that was logged most recently', () => {
  const exercises = buildLoggedExercises({ session, sets: [createSetEntry({ exercise: 'Bench press' })] });

  expect(findCurrentExercise(exercises)?.exercise).toBe('Bench press');
});
