import type { Database } from '@/database/database';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import type { Profile } from '@/domain/records';

// The server creates the one profile of an account under this id.
const PROFILE_ID = 'profile';

export function findProfile(database: Database): Promise<Profile | null> {
  return findRecord(database, 'profile', PROFILE_ID);
}

export async function updateProfile(writer: RecordWriter, fields: Partial<Profile>): Promise<void> {
  await writer.updateRecord('profile', PROFILE_ID, fields);
}
