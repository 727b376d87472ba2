import * as z from 'zod/v3';
import type { NotificationPermission } from '@/api/generated/schema';
import type { Database } from '@/database/database';
import { readLocalValue, saveLocalValue, type LocalValue } from '@/database/local-values';
import { createRecordId } from '@/database/record-id';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import type { DeviceRegistration } from '@/domain/records';

// Random and wiped with the account, so that it cannot link two accounts to one phone.
const DEVICE_ID: LocalValue<string | null> = { key: 'deviceId', schema: z.string().nullable(), defaultValue: null };

/** Returns this phone's own registration, which exists once the phone has been asked for permission. */
export async function findDeviceRegistration(database: Database): Promise<DeviceRegistration | null> {
  const deviceId = await readLocalValue(database, DEVICE_ID);
  return deviceId === null ? null : findRecord(database, 'deviceRegistration', deviceId);
}

export async function saveDevicePermission(
  writer: RecordWriter,
  permission: NotificationPermission,
  now: number
): Promise<void> {
  const registration = await findDeviceRegistration(writer.database);
  if (permission === (registration?.permission ?? 'unasked')) return;

  const deviceId = registration?.deviceId ?? createRecordId();
  const askedAt = registration?.askedAt ?? now;
  await saveLocalValue(writer, DEVICE_ID, deviceId);
  await writer.saveRecord('deviceRegistration', { id: deviceId, deviceId, permission, askedAt });
}
