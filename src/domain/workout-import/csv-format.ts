import type { LocalDate } from '@/domain/dates';
import { detectDateOrder, needsDateOrder, type DateOrder } from './csv-dates';
import { hasDecimalComma, type DecimalSeparator } from './csv-numbers';
import { readCell, type CsvRow } from './csv-table';
import { AmbiguousDateError } from './import-errors';

const NUMERIC_FIELDS = ['weight', 'distance', 'duration', 'rpe'] as const;

/** The units and the date order apply only where the file does not settle them. Rows after `today` are rejected. */
export type CsvOptions = {
  weightUnit: 'kg' | 'lb';
  distanceUnit: 'km' | 'mi';
  dateOrder?: DateOrder;
  today?: LocalDate;
};

/** How every row of one file is read. */
export type CsvFormat = CsvOptions & { dateOrder: DateOrder; decimalSeparator: DecimalSeparator };

function resolveDateOrder(rows: CsvRow[], options: CsvOptions): DateOrder {
  const dependentRow = rows.find((row) => needsDateOrder(readCell(row, 'start')));
  if (!dependentRow) return 'dayFirst';

  const dateOrder = detectDateOrder(rows.map((row) => readCell(row, 'start'))) ?? options.dateOrder;
  if (dateOrder) return dateOrder;
  throw new AmbiguousDateError(
    `Row ${dependentRow.rowNumber} has the date “${readCell(dependentRow, 'start')}”, which could begin with the day or the month.`
  );
}

function detectDecimalSeparator(rows: CsvRow[]): DecimalSeparator {
  const hasNumber = (isMatch: (text: string) => boolean) =>
    rows.some((row) => NUMERIC_FIELDS.some((field) => isMatch(readCell(row, field))));
  if (hasNumber(hasDecimalComma)) return ',';
  // "5,125" could be either. Spreadsheets delimit with semicolons in the locales that have a decimal comma.
  return rows[0]?.header.delimiter === ';' && !hasNumber((text) => text.includes('.')) ? ',' : '.';
}

export function detectCsvFormat(rows: CsvRow[], options: CsvOptions): CsvFormat {
  return { ...options, dateOrder: resolveDateOrder(rows, options), decimalSeparator: detectDecimalSeparator(rows) };
}
