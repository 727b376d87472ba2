import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Enrollment, SetEntry, WorkoutSession } from '@/domain/records';
import { buildBestFirstOrder } from './set-order';

export const enrollments = sqliteTable('enrollments', {
  id: text().primaryKey(),
  programId: text().notNull(),
  programSnapshot: text({ mode: 'json' }).$type<Enrollment['programSnapshot']>().notNull(),
  startDate: text().notNull(),
  status: text().$type<Enrollment['status']>().notNull(),
  currentWeek: integer().notNull(),
  currentDay: integer().notNull(),
  trainingWeekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
});

export const scheduleOverrides = sqliteTable(
  'schedule_overrides',
  {
    id: text().primaryKey(),
    enrollmentId: text().notNull(),
    date: text().notNull(),
    targetDate: text(),
  },
  (table) => [index('schedule_overrides_enrollment').on(table.enrollmentId, table.date)]
);

export const workoutSessions = sqliteTable(
  'workout_sessions',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text().$type<WorkoutSession['kind']>().notNull(),
    date: text().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    enrollmentId: text(),
    programDayRef: text({ mode: 'json' }).$type<WorkoutSession['programDayRef']>(),
    variant: text().$type<WorkoutSession['variant']>().notNull(),
    status: text().$type<WorkoutSession['status']>().notNull(),
    plannedExercises: text({ mode: 'json' }).$type<WorkoutSession['plannedExercises']>().notNull(),
  },
  (table) => [
    index('workout_sessions_status').on(table.status, table.date, table.startedAt),
    index('workout_sessions_enrollment').on(table.enrollmentId),
  ]
);

export const setEntries = sqliteTable(
  'set_entries',
  {
    id: text().primaryKey(),
    sessionId: text().notNull(),
    exercise: text().notNull(),
    order: integer().notNull(),
    weightKg: real(),
    reps: integer(),
    distanceM: real(),
    durationSec: integer(),
    effortType: text().$type<SetEntry['effortType']>(),
    effortValue: real(),
    isWarmup: integer({ mode: 'boolean' }).notNull(),
    completedAt: integer().notNull(),
  },
  (table) => [
    index('set_entries_session').on(table.sessionId, table.exercise),
    // Covers the queries over an exercise's whole history, whose rows are spread over every page of the table.
    index('set_entries_exercise').on(
      table.exercise,
      table.completedAt,
      table.sessionId,
      table.isWarmup,
      table.weightKg,
      table.reps,
      table.distanceM,
      table.durationSec
    ),
    index('set_entries_best_first').on(table.exercise, ...buildBestFirstOrder(table)),
  ]
);
