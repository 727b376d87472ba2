import { createRecordId } from '@/database/record-id';
import type { RecordWriter } from '@/database/record-writer';
import type { DateRange } from '@/domain/dates';
import { listFreeCells } from '@/domain/meal-plan/cells';
import type { PlanEntry } from '@/domain/records';
import { listMeals } from './plan-entries';

/** Saves `drafts` under new ids, with the links between them. A cell that was filled since the preview is skipped. */
export async function addProposedEntries(writer: RecordWriter, week: DateRange, drafts: PlanEntry[]): Promise<void> {
  const storedMeals = await listMeals(writer.database, week);
  const additions = listFreeCells(drafts, storedMeals).map((draft) => ({ draft, id: createRecordId() }));
  const entries = additions.map(({ draft, id }) => {
    const source = additions.find((addition) => addition.draft.id === draft.sourceEntryId);
    return { ...draft, id, sourceEntryId: source?.id ?? null };
  });
  await writer.saveRecords('planEntry', entries);
}
