import type { SetEntry, WorkoutSession } from '@/domain/records';
import { MAX_EXERCISES_PER_SESSION, MAX_SETS_PER_EXERCISE } from '@/domain/training/set-limits';
import type { CsvFormat } from './csv-format';
import { readExercise, readSession, type CsvExercise } from './csv-sessions';
import { readSetValues } from './csv-sets';
import { readCell, type CsvRow } from './csv-table';
import { CsvRowError } from './import-errors';
import { buildPlannedExercises, type ImportedSession } from './imported-sessions';

type SessionDraft = {
  session: WorkoutSession;
  sets: SetEntry[];
  /** Includes rejected rows, so that a set keeps its id whichever units are chosen. */
  rowCountsByKey: Map<string, number>;
  setCountsByName: Map<string, number>;
};

function getOrInsert<Value>(map: Map<string, Value>, key: string, createValue: () => Value): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}

/** Groups the rows of one file into sessions. It reads each distinct date and name once, since most rows repeat them. */
export class SessionCollector {
  private readonly sessionsByText = new Map<string, WorkoutSession>();
  private readonly exercisesByText = new Map<string, CsvExercise>();
  private readonly draftsById = new Map<string, SessionDraft>();

  constructor(private readonly format: CsvFormat) {}

  /** Throws a `CsvRowError` if the row cannot be imported. */
  addRow(row: CsvRow): void {
    const { session, sets, rowCountsByKey, setCountsByName } = this.getDraft(row);
    const { key, name } = getOrInsert(this.exercisesByText, readCell(row, 'exercise').toLowerCase(), () =>
      readExercise(row)
    );
    const rowIndex = rowCountsByKey.get(key) ?? 0;
    rowCountsByKey.set(key, rowIndex + 1);

    const values = readSetValues(row, this.format);
    const order = setCountsByName.get(name) ?? 0;
    if (order === MAX_SETS_PER_EXERCISE) {
      throw new CsvRowError(`A workout holds up to ${MAX_SETS_PER_EXERCISE} sets of one exercise`);
    }
    if (order === 0 && setCountsByName.size === MAX_EXERCISES_PER_SESSION) {
      throw new CsvRowError(`A workout holds up to ${MAX_EXERCISES_PER_SESSION} exercises`);
    }

    setCountsByName.set(name, order + 1);
    sets.push({
      id: `${session.id}:${key}:${rowIndex}`,
      sessionId: session.id,
      exercise: name,
      order,
      // Exports hold no time per set. One millisecond each keeps the order of the file.
      completedAt: session.startedAt + sets.length,
      ...values,
    });
  }

  /** Returns the sessions that have a set, oldest first. */
  listSessions(): ImportedSession[] {
    return [...this.draftsById.values()]
      .filter(({ sets }) => sets.length > 0)
      .map(({ session, sets }) => ({ ...session, plannedExercises: buildPlannedExercises(sets), sets }))
      .sort((first, second) => first.startedAt - second.startedAt);
  }

  private getDraft(row: CsvRow): SessionDraft {
    const sessionText = `${readCell(row, 'start')}\n${readCell(row, 'workoutName')}`;
    const session = getOrInsert(this.sessionsByText, sessionText, () => readSession(row, this.format));
    return getOrInsert(this.draftsById, session.id, () => ({
      session,
      sets: [],
      rowCountsByKey: new Map(),
      setCountsByName: new Map(),
    }));
  }
}
