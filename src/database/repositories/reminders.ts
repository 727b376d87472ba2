import type { Database } from '@/database/database';
import { reminders } from '@/database/schema/member';
import type { Reminder } from '@/domain/records';
import { addDefaultReminders } from '@/domain/reminders/reminders';

/** Includes the default reminders that are not stored yet. */
export async function listReminders(database: Database): Promise<Reminder[]> {
  return addDefaultReminders(await database.select().from(reminders));
}
