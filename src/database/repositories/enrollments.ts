import { eq } from 'drizzle-orm';
import type { Program } from '@/api/generated/schema';
import type { Database } from '@/database/database';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { enrollments, workoutSessions } from '@/database/schema/training';
import { applySavedDays, selectCurrentEnrollments } from '@/domain/programs/enrollments';
import type { Enrollment, WorkoutSession } from '@/domain/records';

type ProgramSession = Pick<WorkoutSession, 'date' | 'status' | 'programDayRef'>;

export function listProgramSessions(database: Database, enrollmentId: string): Promise<ProgramSession[]> {
  const { date, status, programDayRef } = workoutSessions;
  return database
    .select({ date, status, programDayRef })
    .from(workoutSessions)
    .where(eq(workoutSessions.enrollmentId, enrollmentId));
}

async function resolvePosition(database: Database, enrollment: Enrollment): Promise<Enrollment> {
  if (enrollment.status === 'completed') return enrollment;
  const sessions = await listProgramSessions(database, enrollment.id);
  const savedSessions = sessions.filter(({ status }) => status === 'saved');
  const savedDayRefs = savedSessions.flatMap(({ programDayRef }) => programDayRef ?? []);
  return applySavedDays(enrollment, savedDayRefs);
}

/** A stale phone can overwrite the stored position, so every read resolves it against the saved sessions. */
export async function listCurrentEnrollments(database: Database): Promise<Enrollment[]> {
  const rows = await database.select().from(enrollments);
  return selectCurrentEnrollments(await Promise.all(rows.map((row) => resolvePosition(database, row))));
}

/** Starts `program` at its first day. */
export async function addEnrollment(
  writer: RecordWriter,
  program: Program,
  fields: Pick<Enrollment, 'startDate' | 'trainingWeekdays'>
): Promise<void> {
  const enrollmentCount = await writer.database.$count(enrollments, eq(enrollments.programId, program.id));
  await writer.saveRecord('enrollment', {
    ...fields,
    // Two phones that enrol while offline derive the same id, and so share one enrollment.
    id: `${program.id}:${enrollmentCount + 1}`,
    programId: program.id,
    programSnapshot: program,
    status: 'active',
    currentWeek: 1,
    currentDay: 1,
  });
}

/** Call after `session` is stored as saved. Does nothing for a session outside a program. */
export async function advanceEnrollment(
  writer: RecordWriter,
  { enrollmentId }: Pick<WorkoutSession, 'enrollmentId'>
): Promise<void> {
  if (enrollmentId === null) return;
  const enrollment = await findRecord(writer.database, 'enrollment', enrollmentId);
  if (enrollment) await writer.saveRecord('enrollment', await resolvePosition(writer.database, enrollment));
}

/** Call after `session` is deleted: returns the position to the day after the highest session that remains. */
export async function rewindEnrollment(
  writer: RecordWriter,
  { enrollmentId }: Pick<WorkoutSession, 'enrollmentId'>
): Promise<void> {
  if (enrollmentId === null) return;
  const enrollment = await findRecord(writer.database, 'enrollment', enrollmentId);
  if (!enrollment || enrollment.status === 'completed') return;
  const restartedEnrollment = { ...enrollment, currentWeek: 1, currentDay: 1 };
  await writer.saveRecord('enrollment', await resolvePosition(writer.database, restartedEnrollment));
}
