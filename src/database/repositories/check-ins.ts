import { gte, max } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { checkIns } from '@/database/schema/member';
import { AMOUNT_LIMITS, EMPTY_CHECK_IN, isCheckInEmpty, type CheckInValues } from '@/domain/check-in/measures';
import type { LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/records';

/** The id of a check-in is its date, so two phones cannot create two for one day. */
export function findCheckIn(database: Database, date: LocalDate): Promise<CheckIn | null> {
  return findRecord(database, 'checkIn', date);
}

export function listCheckIns(database: Database, startDate?: LocalDate): Promise<CheckIn[]> {
  return database
    .select()
    .from(checkIns)
    .where(startDate ? gte(checkIns.id, startDate) : undefined)
    .orderBy(checkIns.id);
}

export async function findLatestCheckInDate(database: Database): Promise<LocalDate | null> {
  const [row] = await database.select({ date: max(checkIns.id) }).from(checkIns);
  return row?.date ?? null;
}

/** Merges `values` into the day's check-in. A check-in without any value is not stored. */
export async function saveCheckIn(
  writer: RecordWriter,
  date: LocalDate,
  values: Partial<CheckInValues>
): Promise<void> {
  const storedCheckIn = await findCheckIn(writer.database, date);
  const checkIn = { ...EMPTY_CHECK_IN, ...storedCheckIn, ...values, id: date, date };
  if (!isCheckInEmpty(checkIn)) await writer.saveRecord('checkIn', checkIn);
  else if (storedCheckIn) await writer.deleteRecords('checkIn', [date]);
}

export async function addWaterGlass(writer: RecordWriter, date: LocalDate): Promise<void> {
  const storedCount = (await findCheckIn(writer.database, date))?.waterGlasses ?? 0;
  await saveCheckIn(writer, date, { waterGlasses: Math.min(storedCount + 1, AMOUNT_LIMITS.waterGlasses.max) });
}
