import { range } from 'remeda';
import { readLocalValue, saveLocalValue } from '@/database/local-values';
import { listVersions } from '@/database/record-versions';
import { writeRecords } from '@/database/record-writer';
import { listPantryItems } from '@/database/repositories/pantry-items';
import type { Store } from '@/database/store';
import { createPantryItem, createPlanEntry, createRecipe } from '@test/factories/meals';
import { createApiError, createSyncResponse } from '@test/factories/sync';
import { createStore, saveRecords } from '@test/sqlite';
import { syncRecords } from './sync-records';
import { SKIPPED_FIELD_PATHS } from './sync-values';

const { id, ...content } = createPantryItem({ qty: 1 });
const key = { type: 'pantryItem', id, updatedAt: 1000 } as const;

let store: Store;
let sendRequest: jest.Mock;

function listPushedBatches() {
  return sendRequest.mock.calls.map(([request]) => request.changes);
}

beforeEach(async () => {
  store = await createStore();
  sendRequest = jest.fn().mockResolvedValue(createSyncResponse());
  await saveRecords(store, 'pantryItem', [{ id, ...content }], key.updatedAt);
});

it('pushes a record once', async () => {
  await syncRecords(store, sendRequest);
  await syncRecords(store, sendRequest);

  expect(listPushedBatches()).toEqual([[{ ...key, content }], []]);
});

it('pushes a deletion without content', async () => {
  await writeRecords(store, (writer) => writer.deleteRecords('pantryItem', [id]), 2000);

  await syncRecords(store, sendRequest);

  expect(listPushedBatches()).toEqual([[{ ...key, updatedAt: 2000, content: null }]]);
});

it('pushes an edit that was made while the request was under way', async () => {
  sendRequest.mockImplementationOnce(async () => {
    await saveRecords(store, 'pantryItem', [{ id, ...content, qty: 2 }]);
    return createSyncResponse();
  });

  await syncRecords(store, sendRequest);

  expect(listPushedBatches()).toMatchObject([[{ content: { qty: 1 } }], [{ content: { qty: 2 } }]]);
});

it('splits a push at 500 records', async () => {
  await saveRecords(
    store,
    'pantryItem',
    range(0, 500).map(() => createPantryItem())
  );

  await syncRecords(store, sendRequest);

  expect(listPushedBatches().map((batch) => batch.length)).toEqual([500, 1]);
});

it('splits a push of large records by size', async () => {
  const recipe = createRecipe({ steps: range(0, 100).map(() => 'x'.repeat(2000)) });
  await saveRecords(
    store,
    'planEntry',
    range(0, 4).map(() => createPlanEntry({ recipe }))
  );

  await syncRecords(store, sendRequest);

  expect(listPushedBatches().map((batch) => batch.length)).toEqual([3, 2]);
});

it.each([
  [999, 1],
  [1000, 7],
  [1001, 7],
])('resolves a pulled row at %d against a local row at 1000 to quantity %d', async (updatedAt, expectedQty) => {
  sendRequest.mockResolvedValue(
    createSyncResponse({ changes: [{ ...key, updatedAt, content: { ...content, qty: 7 } }] })
  );

  await syncRecords(store, sendRequest);

  expect(await listPantryItems(store.database)).toMatchObject([{ qty: expectedQty }]);
});

it('keeps a rejected record with its reason', async () => {
  sendRequest.mockResolvedValue(createSyncResponse({ rejectedRecords: [{ ...key, reason: 'qty: too large' }] }));

  await syncRecords(store, sendRequest);

  expect(await listVersions(store.database, 'rejected', 10)).toMatchObject([{ id, rejectionReason: 'qty: too large' }]);
});

it('pushes and pulls everything again when the cursor has expired', async () => {
  await syncRecords(store, sendRequest);
  sendRequest.mockRejectedValueOnce(createApiError(409, 'cursor_expired'));

  await syncRecords(store, sendRequest);

  expect(sendRequest).toHaveBeenLastCalledWith({ cursor: null, changes: [{ ...key, content }] });
});

describe('records from a newer version of the app', () => {
  const changes = [
    { type: 'bodyWeight', id: 'weight', updatedAt: 2000, content: { weightKg: 70 } },
    { ...key, updatedAt: 2000, content: { ...content, qty: 7, expiryDate: '2027-02-01' } },
  ];

  async function syncAfterSkipping(fieldPath: string) {
    await syncRecords(store, sendRequest);
    await store.runTransaction((transaction) => saveLocalValue(transaction, SKIPPED_FIELD_PATHS, [fieldPath]));
    sendRequest.mockClear();
    await syncRecords(store, sendRequest);
    await syncRecords(store, sendRequest);
  }

  function listSentCursors() {
    return sendRequest.mock.calls.map(([request]) => request.cursor);
  }

  it('stores the known fields of a page that also has an unknown type', async () => {
    sendRequest.mockResolvedValue(createSyncResponse({ changes }));

    await syncRecords(store, sendRequest);

    expect(await listPantryItems(store.database)).toEqual([{ id, ...content, qty: 7 }]);
  });

  it('notes the fields that it skipped', async () => {
    sendRequest.mockResolvedValue(createSyncResponse({ changes }));

    await syncRecords(store, sendRequest);

    expect(await readLocalValue(store.database, SKIPPED_FIELD_PATHS)).toEqual([
      'bodyWeight.id',
      'bodyWeight.weightKg',
      'pantryItem.expiryDate',
    ]);
  });

  it('keeps its cursor while the skipped fields are unknown', async () => {
    await syncAfterSkipping('bodyWeight.id');

    expect(listSentCursors()).toEqual(['epoch.1', 'epoch.1']);
  });

  it('pulls everything once when a skipped field has become known', async () => {
    await syncAfterSkipping('pantryItem.aisle');

    expect(listSentCursors()).toEqual([null, 'epoch.1']);
  });
});
