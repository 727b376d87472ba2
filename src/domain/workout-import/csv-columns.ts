import { mapValues } from 'remeda';
import { normaliseName } from '@/domain/names';

/** The headers of Strong (English, German and French), Hevy and FitNotes, as `normaliseHeader` writes them. */
const HEADERS_BY_FIELD = {
  start: ['date', 'datum', 'start time'],
  end: ['end time'],
  workoutName: ['workout name', 'nom de l entrainement', 'title'],
  workoutDuration: ['duration', 'duration sec', 'workout duration', 'dauer', 'duree'],
  exercise: ['exercise name', 'name der ubung', 'nom de l exercice', 'exercise title', 'exercise'],
  setType: ['set order', 'reihenfolge festlegen', 'ordre de la serie', 'set type'],
  weight: ['weight', 'gewicht', 'poids', 'kg', 'lb', 'lbs', 'weight kg', 'weight kgs', 'weight lb', 'weight lbs'],
  weightUnit: ['weight unit'],
  reps: ['reps', 'wiederh'],
  distance: ['distance', 'entfernung', 'km', 'mi', 'distance km', 'distance meters', 'distance miles'],
  distanceUnit: ['distance unit'],
  duration: ['seconds', 'sekunden', 'secondes', 'duration seconds', 'time'],
  rpe: ['rpe'],
};

const REQUIRED_FIELDS: Field[] = ['start', 'exercise', 'weight', 'reps'];
const HEADER_UNIT_PATTERN = /\b(kgs?|lbs?|km|mi|meters|miles)$/;

export type Field = keyof typeof HEADERS_BY_FIELD;

/** `unit` is the one that the header states, as in "Weight (kg)". */
export type Column = { index: number; unit: string | undefined };
export type Columns = Record<Field, Column[]>;

function normaliseHeader(header: string): string {
  return normaliseName(header)
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** Returns null unless `cells` is the header row of a workout export. */
export function mapColumns(cells: string[]): Columns | null {
  const allColumns = cells
    .map(normaliseHeader)
    .map((header, index) => ({ header, index, unit: HEADER_UNIT_PATTERN.exec(header)?.[0] }));
  const columns = mapValues(HEADERS_BY_FIELD, (headers) => allColumns.filter(({ header }) => headers.includes(header)));
  return REQUIRED_FIELDS.every((field) => columns[field].length > 0) ? columns : null;
}
