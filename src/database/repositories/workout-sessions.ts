import { desc, eq, inArray } from 'drizzle-orm';
import { groupBy, mapValues, sumBy } from 'remeda';
import type { Database } from '@/database/database';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { LocalDate } from '@/domain/dates';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { listFinishedPrescriptions } from '@/domain/training/logged-exercises';
import { applyWorkoutDetails, type WorkoutDetails } from '@/domain/training/workout-details';
import { isWorkoutIdle, selectEndedAt, type Workout } from '@/domain/training/workout-sessions';
import { advanceEnrollment, rewindEnrollment } from './enrollments';
import { buildRunSet, type RunEnd } from './runs';

function listSets(database: Database, sessionIds: string[]): Promise<SetEntry[]> {
  return database
    .select()
    .from(setEntries)
    .where(inArray(setEntries.sessionId, sessionIds))
    .orderBy(setEntries.order, setEntries.completedAt);
}

async function attachSets(database: Database, sessions: WorkoutSession[]): Promise<Workout[]> {
  if (sessions.length === 0) return [];
  const sessionIds = sessions.map((session) => session.id);
  const sets = await listSets(database, sessionIds);
  const setsBySessionId = groupBy(sets, (set) => set.sessionId);
  return sessions.map((session) => ({ session, sets: setsBySessionId[session.id] ?? [] }));
}

export async function findWorkout(database: Database, sessionId: string): Promise<Workout | null> {
  // Queued together, the second statement does not wait for every other query that a saved set refreshes.
  const [session, sets] = await Promise.all([
    findRecord(database, 'workoutSession', sessionId),
    listSets(database, [sessionId]),
  ]);
  return session && { session, sets };
}

function selectNewestSessions(database: Database, status: WorkoutSession['status']) {
  return database
    .select()
    .from(workoutSessions)
    .where(eq(workoutSessions.status, status))
    .orderBy(desc(workoutSessions.date), desc(workoutSessions.startedAt));
}

/** Returns the workouts in progress, newest first. Two phones that were offline can each have started one. */
export async function listOpenWorkouts(database: Database): Promise<Workout[]> {
  return attachSets(database, await selectNewestSessions(database, 'in_progress'));
}

/** Returns the newest `limit` saved sessions, without their sets. */
export function listSavedSessions(database: Database, limit: number): Promise<WorkoutSession[]> {
  return selectNewestSessions(database, 'saved').limit(limit);
}

/** Returns the metres by session id. A session without sets has no entry. */
export async function sumSessionDistances(database: Database, sessionIds: string[]): Promise<Record<string, number>> {
  const setsBySessionId = groupBy(await listSets(database, sessionIds), ({ sessionId }) => sessionId);
  return mapValues(setsBySessionId, (sets) => sumBy(sets, ({ distanceM }) => distanceM ?? 0));
}

/** Stores `session`, new or existing, as saved. The caller sets its `endedAt`. */
export async function saveWorkoutSession(writer: RecordWriter, session: WorkoutSession): Promise<void> {
  const savedSession: WorkoutSession = { ...session, status: 'saved' };
  await writer.saveRecord('workoutSession', savedSession);
  await advanceEnrollment(writer, savedSession);
}

/** Before its first set, moves a workout that was opened hours ago to the present. */
export async function restartIdleWorkout(
  writer: RecordWriter,
  session: WorkoutSession,
  { today, now }: { today: LocalDate; now: number }
): Promise<void> {
  if (session.status !== 'in_progress' || !isWorkoutIdle({ session, sets: [] }, now)) return;
  const sets = await listSets(writer.database, [session.id]);
  if (sets.length === 0) await writer.updateRecord('workoutSession', session.id, { date: today, startedAt: now });
}

/** A run ends with its clock, however much later it is saved. */
export async function finishRun(writer: RecordWriter, session: WorkoutSession, runEnd: RunEnd): Promise<void> {
  const set = await buildRunSet(writer.database, session, runEnd);
  if (set) await writer.saveRecord('setEntry', set);
  await saveWorkoutSession(writer, { ...session, endedAt: set?.completedAt ?? session.startedAt });
}

/** Saves a session that is in progress. A second call changes nothing. */
export async function finishWorkoutSession(writer: RecordWriter, sessionId: string, now: number): Promise<void> {
  const workout = await findWorkout(writer.database, sessionId);
  if (workout?.session.status !== 'in_progress') return;
  if (workout.session.kind === 'run') return finishRun(writer, workout.session, { now, distanceM: null });
  await saveWorkoutSession(writer, {
    ...workout.session,
    endedAt: selectEndedAt(workout, now),
    plannedExercises: listFinishedPrescriptions(workout),
  });
}

export async function discardWorkoutSession(writer: RecordWriter, sessionId: string): Promise<void> {
  await writer.updateRecord('workoutSession', sessionId, { status: 'discarded' });
}

export async function updateWorkoutDetails(
  writer: RecordWriter,
  sessionId: string,
  details: WorkoutDetails,
  now: number
): Promise<void> {
  const workout = await findWorkout(writer.database, sessionId);
  if (!workout) return;
  const { session, sets } = applyWorkoutDetails(workout, details, now);
  await writer.saveRecord('workoutSession', session);
  if (session.startedAt !== workout.session.startedAt) await writer.saveRecords('setEntry', sets);
}

export async function deleteWorkout(writer: RecordWriter, sessionId: string): Promise<void> {
  const workout = await findWorkout(writer.database, sessionId);
  if (!workout) return;
  const setIds = workout.sets.map((set) => set.id);
  await writer.deleteRecords('setEntry', setIds);
  await writer.deleteRecords('workoutSession', [sessionId]);
  await rewindEnrollment(writer, workout.session);
}
