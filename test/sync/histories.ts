import fc from 'fast-check';

export const PHONE_INDEXES = [0, 1, 2];

const DAY_MS = 24 * 60 * 60 * 1000;

export type RecordKey = { type: 'pantryItem' | 'planEntry' | 'setEntry'; id: string };
export type Write = RecordKey & { isDeletion: boolean };

/** What happens to one request of a sync. */
export type RequestEvent =
  | { kind: 'delivered' | 'lostRequest' | 'lostResponse' | 'repeatedRequest' }
  | { kind: 'writeBeforeResponse'; writes: Write[] };

export type Step =
  | { kind: 'write'; phoneIndex: number; writes: Write[] }
  | { kind: 'setClock'; phoneIndex: number; offsetMs: number }
  | { kind: 'sync'; phoneIndexes: number[]; pageSize: number; events: RequestEvent[] }
  | { kind: 'replayEarlierRequest'; requestIndex: number };

const phoneIndex = fc.constantFrom(...PHONE_INDEXES);

// Few records and few clock values, so that conflicts and exact ties are frequent.
const write = fc.record({
  type: fc.constantFrom('pantryItem', 'planEntry', 'setEntry'),
  id: fc.constantFrom('a', 'b'),
  isDeletion: fc.constantFrom(false, false, true),
});
const writes = fc.array(write, { minLength: 1, maxLength: 4 });
const offsetMs = fc.constantFrom(0, 1, 1000, -3 * DAY_MS, 3 * DAY_MS);

const requestEvent = fc.oneof(
  fc.record({ kind: fc.constantFrom('delivered', 'lostRequest', 'lostResponse', 'repeatedRequest') }),
  fc.record({ kind: fc.constant('writeBeforeResponse'), writes })
);

const writeStep = fc.record({ kind: fc.constant('write'), phoneIndex, writes });
const clockStep = fc.record({ kind: fc.constant('setClock'), phoneIndex, offsetMs });
const replayStep = fc.record({ kind: fc.constant('replayEarlierRequest'), requestIndex: fc.nat() });
// Several phones in one step sync concurrently.
const syncStep = fc.record({
  kind: fc.constant('sync'),
  phoneIndexes: fc.subarray(PHONE_INDEXES, { minLength: 1 }),
  pageSize: fc.constantFrom(1000, 2, 1),
  events: fc.array(requestEvent, { maxLength: 3 }),
});

export const historyArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    { arbitrary: writeStep, weight: 5 },
    { arbitrary: syncStep, weight: 3 },
    { arbitrary: clockStep, weight: 2 },
    replayStep
  ),
  { maxLength: 30, size: 'max' }
);
