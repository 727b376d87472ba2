import { eq } from 'drizzle-orm';
import type { Database } from '@/database/database';
import type { RecordWriter } from '@/database/record-writer';
import { scheduleOverrides } from '@/database/schema/training';
import type { LocalDate } from '@/domain/dates';
import type { NextSession } from '@/domain/programs/next-session';
import { findPendingMove, getDueDate, isSkipped, listSkipDates, type Schedule } from '@/domain/programs/schedule';
import type { Enrollment, ScheduleOverride } from '@/domain/records';
import { listProgramSessions } from './enrollments';

function getOverrideId(enrollment: Enrollment, date: LocalDate): string {
  return `${enrollment.id}:${date}`;
}

function buildOverride(enrollment: Enrollment, date: LocalDate, targetDate: LocalDate | null): ScheduleOverride {
  return { id: getOverrideId(enrollment, date), enrollmentId: enrollment.id, date, targetDate };
}

function deleteOverride(writer: RecordWriter, enrollment: Enrollment, date: LocalDate): Promise<void> {
  return writer.deleteRecords('scheduleOverride', [getOverrideId(enrollment, date)]);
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

/** Moves the next session. A second move replaces the first, and a move to the original day removes it. */
export async function moveSession(
  writer: RecordWriter,
  enrollment: Enrollment,
  { today, targetDate }: { today: LocalDate; targetDate: LocalDate }
): Promise<void> {
  const schedule = await readSchedule(writer.database, enrollment);
  const pendingMove = findPendingMove(schedule, today);
  if (pendingMove) await deleteOverride(writer, enrollment, pendingMove.date);
  if (isSkipped(schedule, targetDate)) await deleteOverride(writer, enrollment, targetDate);

  const dueDate = getDueDate(await readSchedule(writer.database, enrollment), today);
  if (dueDate !== targetDate)
    await writer.saveRecord('scheduleOverride', buildOverride(enrollment, dueDate, targetDate));
}
