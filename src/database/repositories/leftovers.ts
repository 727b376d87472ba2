import { eq } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { createRecordId } from '@/database/record-id';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { planEntries } from '@/database/schema/meals';
import {
  buildPlanEntry,
  detachLeftovers,
  isEatenAtHome,
  isInLeftoverRange,
  type PlanCell,
} from '@/domain/meal-plan/meals';
import type { PlanEntry } from '@/domain/records';

type LeftoverLink = { source: PlanEntry; leftovers: PlanEntry };

export async function addLeftovers(
  writer: RecordWriter,
  sourceEntryId: string,
  fields: PlanCell & { servings: number }
): Promise<void> {
  const source = await findRecord(writer.database, 'planEntry', sourceEntryId);
  if (!source) return;
  // A source that once was leftovers can still hold an inactive link, and links do not chain.
  if (source.sourceEntryId !== null) await writer.saveRecord('planEntry', { ...source, sourceEntryId: null });
  const entry = buildPlanEntry({ ...fields, id: createRecordId(), recipe: source.recipeSnapshot });
  await writer.saveRecord('planEntry', { ...entry, sourceEntryId });
}

/** Returns the links between the entry `entryId` and other entries, in either direction. */
export async function listLinks(database: Database, entryId: string): Promise<LeftoverLink[]> {
  const entry = await findRecord(database, 'planEntry', entryId);
  if (!entry || entry.sourceEntryId === entryId) return [];

  if (entry.sourceEntryId !== null) {
    const source = await findRecord(database, 'planEntry', entry.sourceEntryId);
    return source ? [{ source, leftovers: entry }] : [];
  }
  const linkedEntries = await database.select().from(planEntries).where(eq(planEntries.sourceEntryId, entryId));
  return linkedEntries.map((leftovers) => ({ source: entry, leftovers }));
}

async function detachLinks(writer: RecordWriter, links: LeftoverLink[]): Promise<void> {
  const detachedEntries = links.map(({ source, leftovers }) => detachLeftovers(leftovers, source));
  await writer.saveRecords('planEntry', detachedEntries);
}

export async function detachAllLinks(writer: RecordWriter, entryId: string): Promise<void> {
  await detachLinks(writer, await listLinks(writer.database, entryId));
}

/** Detaches the links that moving the entry `entryId` to `cell` takes out of range. */
export async function detachLinksOutOfRange(writer: RecordWriter, entryId: string, cell: PlanCell): Promise<void> {
  const getNextCell = (entry: PlanEntry) => (entry.id === entryId ? cell : entry);
  const links = await listLinks(writer.database, entryId);
  const brokenLinks = links.filter((link) => !isInLeftoverRange(getNextCell(link.source), getNextCell(link.leftovers)));
  await detachLinks(writer, brokenLinks);
}

/** Detaches the links with a skipped or eaten-out end. Once a meal is cooked without them, they must not apply again. */
export async function detachInactiveLinks(writer: RecordWriter, entryId: string): Promise<void> {
  const links = await listLinks(writer.database, entryId);
  const detachedEntries = links
    .filter(({ source, leftovers }) => !isEatenAtHome(source) || !isEatenAtHome(leftovers))
    .map(({ leftovers }) => ({ ...leftovers, sourceEntryId: null }));
  await writer.saveRecords('planEntry', detachedEntries);
}
