import type { RecordOf, RecordType } from '@/domain/records';
import { readLocalValue, saveLocalValue, type LocalValue } from './local-values';
import { findRecord, findRecords, replaceRows } from './record-tables';
import { markRecordsDirty } from './record-versions';
import type { Store, Transaction } from './store';

export type RecordWriter = Transaction & {
  saveRecords: <T extends RecordType>(type: T, records: RecordOf<T>[]) => Promise<void>;
  saveRecord: <T extends RecordType>(type: T, record: RecordOf<T>) => Promise<void>;
  /** Merges `fields` into the stored record, so that a stale screen reverts no other field. Skips a deleted record. */
  updateRecord: <T extends RecordType>(type: T, id: string, fields: Partial<RecordOf<T>>) => Promise<void>;
  deleteRecords: (type: RecordType, ids: string[]) => Promise<void>;
  /** Saves state that stays on this phone, and includes it in the operation's undo. */
  saveLocalValue: <T>(localValue: LocalValue<T>, value: T) => Promise<void>;
};

export type WriteOperation = (writer: RecordWriter) => Promise<unknown>;

/**
 * Runs `operation` in one transaction and marks its records for sync. Returns the operation that undoes it by writing
 * back the previous copies, which as an ordinary write also outranks a tombstone.
 */
export async function writeRecords(store: Store, operation: WriteOperation, now = Date.now()): Promise<WriteOperation> {
  const undoSteps: WriteOperation[] = [];
  await store.runTransaction((transaction) => operation(createRecordWriter(transaction, now, undoSteps)));
  return async (writer) => {
    for (const undoStep of undoSteps) await undoStep(writer);
  };
}

function createRecordWriter(transaction: Transaction, now: number, undoSteps: WriteOperation[]): RecordWriter {
  const { database, changedTopics } = transaction;

  async function replaceRecords<T extends RecordType>(type: T, ids: string[], records: RecordOf<T>[]): Promise<void> {
    if (ids.length === 0) return;
    const previousRecords = await findRecords(database, type, ids);
    const previousIds = new Set(previousRecords.map((record) => record.id));
    await replaceRows(database, type, [...previousIds], records);
    await markRecordsDirty(database, type, ids, now);
    changedTopics.add(type).add('localWrite');

    undoSteps.unshift(async (writer) => {
      const createdIds = ids.filter((id) => !previousIds.has(id));
      await writer.deleteRecords(type, createdIds);
      await writer.saveRecords(type, previousRecords);
    });
  }

  return {
    ...transaction,
    saveRecords(type, records) {
      const ids = records.map((record) => record.id);
      return replaceRecords(type, ids, records);
    },
    saveRecord: (type, record) => replaceRecords(type, [record.id], [record]),
    async updateRecord(type, id, fields) {
      const record = await findRecord(database, type, id);
      if (record) await replaceRecords(type, [id], [{ ...record, ...fields }]);
    },
    deleteRecords: (type, ids) => replaceRecords(type, ids, []),
    async saveLocalValue(localValue, value) {
      const previousValue = await readLocalValue(database, localValue);
      await saveLocalValue(transaction, localValue, value);
      undoSteps.unshift((writer) => writer.saveLocalValue(localValue, previousValue));
    },
  };
}
