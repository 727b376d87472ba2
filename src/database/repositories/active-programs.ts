import * as z from 'zod/v3';
import type { Database } from '@/database/database';
import { readLocalValue, type LocalValue } from '@/database/local-values';
import type { RecordWriter } from '@/database/record-writer';
import type { ActiveProgram, NextSession } from '@/domain/programs/next-session';
import type { Adaptation } from '@/domain/programs/workout-versions';
import type { Enrollment } from '@/domain/records';
import { listCurrentEnrollments, listProgramSessions } from './enrollments';
import { readSchedule } from './schedule-overrides';

/** The member's latest choice in the Adapt sheet, by enrollment id. */
export const SELECTED_ADAPTATIONS: LocalValue<Record<string, ActiveProgram['selectedAdaptation']>> = {
  key: 'selectedAdaptations',
  schema: z.record(
    z.string(),
    z.object({ week: z.number(), day: z.number(), isShort: z.boolean(), isNoEquipment: z.boolean() })
  ),
  defaultValue: {},
};

async function readActiveProgram(database: Database, enrollment: Enrollment): Promise<ActiveProgram> {
  const sessions = await listProgramSessions(database, enrollment.id);
  const selectedAdaptations = await readLocalValue(database, SELECTED_ADAPTATIONS);
  return {
    enrollment,
    schedule: await readSchedule(database, enrollment),
    hasSessionInProgress: sessions.some(({ status }) => status === 'in_progress'),
    selectedAdaptation: selectedAdaptations[enrollment.id] ?? null,
  };
}

export async function listActivePrograms(database: Database): Promise<ActiveProgram[]> {
  const currentEnrollments = await listCurrentEnrollments(database);
  const activeEnrollments = currentEnrollments.filter(({ status }) => status === 'active');
  return Promise.all(activeEnrollments.map((enrollment) => readActiveProgram(database, enrollment)));
}

export async function selectAdaptation(
  writer: RecordWriter,
  { enrollment, programDay: { week, day } }: NextSession,
  { isShort, isNoEquipment }: Adaptation
): Promise<void> {
  const selectedAdaptations = await readLocalValue(writer.database, SELECTED_ADAPTATIONS);
  await writer.saveLocalValue(SELECTED_ADAPTATIONS, {
    ...selectedAdaptations,
    [enrollment.id]: { week, day, isShort, isNoEquipment },
  });
}

/** Keeps the session's choice of equipment. */
export function selectShortVersion(writer: RecordWriter, nextSession: NextSession): Promise<void> {
  return selectAdaptation(writer, nextSession, { ...nextSession.version, isShort: true });
}
