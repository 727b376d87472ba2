import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DeviceRegistration, Profile, Reminder } from '@/domain/records';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  units: text().$type<Profile['units']>().notNull(),
  weekStart: integer().notNull(),
  dietTags: text({ mode: 'json' }).$type<Profile['dietTags']>().notNull(),
  gymAccess: integer({ mode: 'boolean' }).notNull(),
  dayStartHour: integer().notNull(),
  defaultServings: integer().notNull(),
  restDurationSec: integer().notNull(),
  effortType: text().$type<Profile['effortType']>().notNull(),
});

export const checkIns = sqliteTable('check_ins', {
  id: text().primaryKey(),
  date: text().notNull(),
  sleepHours: real(),
  waterGlasses: integer(),
  mood: integer(),
  energy: integer(),
  soreness: integer(),
});

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  kind: text().$type<Reminder['kind']>().notNull(),
  time: text().notNull(),
  days: text({ mode: 'json' }).$type<number[]>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
});

export const deviceRegistrations = sqliteTable('device_registrations', {
  id: text().primaryKey(),
  deviceId: text().notNull(),
  permission: text().$type<DeviceRegistration['permission']>().notNull(),
  askedAt: integer(),
});
