import type { Database } from '@/database/database';
import { findRecord } from '@/database/record-tables';
import { listVersions } from '@/database/record-versions';
import { formatDate } from '@/domain/date-format';
import type { RecordOf, RecordType } from '@/domain/records';
import { formatReminderTime } from '@/domain/reminders/reminder-times';

const MAX_LISTED_COUNT = 50;

const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  profile: 'Preferences',
  ownRecipe: 'Recipe',
  favourite: 'Favourite',
  planEntry: 'Planned meal',
  shoppingItem: 'Shopping item',
  pantryItem: 'Pantry item',
  enrollment: 'Program',
  scheduleOverride: 'Moved or skipped session',
  workoutSession: 'Workout',
  setEntry: 'Set',
  checkIn: 'Check-in',
  reminder: 'Reminder',
  deviceRegistration: 'Notification setting',
};

type RejectedRecordSummary = { key: string; typeLabel: string; name: string | undefined };

function getRecordName(record: RecordOf<RecordType>): string | undefined {
  if ('name' in record) return record.name;
  if ('exercise' in record) return record.exercise;
  if ('date' in record) return formatDate(record.date, 'dayMonthYear');
  if ('time' in record) return formatReminderTime(record.time);
  return undefined;
}

/** Names the first rejected records so that the member can find them. */
export async function listRejectedRecords(database: Database): Promise<RejectedRecordSummary[]> {
  const versions = await listVersions(database, 'rejected', MAX_LISTED_COUNT);
  return Promise.all(
    versions.map(async ({ type, id }) => {
      const record = await findRecord(database, type, id);
      const name = record ? getRecordName(record) : undefined;
      return { key: `${type}:${id}`, typeLabel: RECORD_TYPE_LABELS[type], name };
    })
  );
}
