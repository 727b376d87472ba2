import { eq } from 'drizzle-orm';
import type { Database } from '@/database/database';
import type { RecordWriter } from '@/database/record-writer';
import { scheduleOverrides } from '@/database/schema/training';
import type { LocalDate } from '@/domain/dates';
import type { NextSession } from '@/domain/programs/next-session';
import { findPendingMove, getDueDate, listSkipDates, type Schedule } from '@/domain/programs/schedule';
import type { Enrollment, ScheduleOverride } from '@/domain/records';
import { listProgramSessions } from './enrollments';

function getOverrideId(enrollment: Enrollment, date: LocalDate): string {
  return `${enrollment.id}:${date}`;
}

function buildOverride(enrollment: Enrollment, date: LocalDate, targetDate: LocalDate | null): ScheduleOverride {
  return { id: getOverrideId(enrollment, date), enrollmentId: enrollment.id, date, targetDate };
}

function deleteOverrides(
  writer: RecordWriter,
  enrollment: Enrollment,
  overrides: Schedule['overrides']
): Promise<void> {
  const ids = overrides.map(({ date }) => getOverrideId(enrollment, date));
  return writer.deleteRecords('scheduleOverride', ids);
}

export async function readSchedule(database: Database, { id, trainingWeekdays }: Enrollment): Promise<Schedule> {
  const overrides = await database.select().from(scheduleOverrides).where(eq(scheduleOverrides.enrollmentId, id));
  const sessions = await listProgramSessions(database, id);
  const savedDates = sessions.filter(({ status }) => status === 'saved').map(({ date }) => date);
  return { trainingWeekdays, overrides, savedDates };
}

export async function skipSession(writer: RecordWriter, nextSession: NextSession, today: LocalDate): Promise<void> {
  const { enrollment, schedule, dueDate } = nextSession;
  const skips = listSkipDates(schedule, today, dueDate).map((date) => buildOverride(enrollment, date, null));
  await writer.saveRecords('scheduleOverride', skips);
}

/** Replaces the next session's earlier skips and move. A move to its regular day therefore stores nothing. */
export async function moveSession(
  writer: RecordWriter,
  enrollment: Enrollment,
  { today, targetDate }: { today: LocalDate; targetDate: LocalDate }
): Promise<void> {
  const { overrides } = await readSchedule(writer.database, enrollment);
  const upcomingSkips = overrides.filter((override) => override.targetDate === null && override.date >= today);
  await deleteOverrides(writer, enrollment, upcomingSkips);

  const pendingMove = findPendingMove(await readSchedule(writer.database, enrollment), today);
  if (pendingMove) await deleteOverrides(writer, enrollment, [pendingMove]);

  const dueDate = getDueDate(await readSchedule(writer.database, enrollment), today);
  if (dueDate !== targetDate)
    await writer.saveRecord('scheduleOverride', buildOverride(enrollment, dueDate, targetDate));
}
