import { createPrescription, createWorkoutSession } from '@test/factories/training';
import { listRepeatableSessions } from './workout-sessions';

describe('listRepeatableSessions', () => {
  it('keeps the latest of the workouts that have the same name and exercises', () => {
    const [squat, deadlift] = ['Back squat', 'Deadlift'].map((exercise) => createPrescription({ exercise }));
    const sessions = [
      createWorkoutSession({ id: 'latest', plannedExercises: [squat, deadlift] }),
      createWorkoutSession({ id: 'reordered', plannedExercises: [deadlift, squat] }),
      createWorkoutSession({ id: 'different', plannedExercises: [squat] }),
    ];

    expect(listRepeatableSessions(sessions).map(({ id }) => id)).toEqual(['latest', 'different']);
  });

  it('lists every name before a second version of one', () => {
    const sessions = [
      createWorkoutSession({ name: 'Pull', plannedExercises: [createPrescription({ exercise: 'Deadlift' })] }),
      createWorkoutSession({ name: 'Pull' }),
      createWorkoutSession({ name: 'Legs' }),
    ];

    expect(listRepeatableSessions(sessions).map(({ name }) => name)).toEqual(['Pull', 'Legs', 'Pull']);
  });

  it('leaves out program days', () => {
    expect(listRepeatableSessions([createWorkoutSession({ enrollmentId: 'first-5k:1' })])).toEqual([]);
  });
});
