import { detectDateOrder, needsDateOrder, type DateOrder } from './csv-dates';
import { hasDecimalComma, type DecimalSeparator } from './csv-numbers';
import { readCell, type CsvRow } from './csv-table';
import { AmbiguousDateError } from './import-errors';

const NUMERIC_FIELDS = ['weight', 'distance', 'duration', 'rpe'] as const;

/** Each option applies only where the file does not settle it. */
export type CsvOptions = { weightUnit: 'kg' | 'lb'; distanceUnit: 'km' | 'mi'; dateOrder?: DateOrder };

/** How every row of one file is read. */
export type CsvFormat = Required<CsvOptions> & { decimalSeparator: DecimalSeparator };

function resolveDateOrder(rows: CsvRow[], options: CsvOptions): DateOrder {
  const dependentRow = rows.find((row) => needsDateOrder(readCell(row, 'start')));
  if (!dependentRow) return 'dayFirst';

  const dateOrder = detectDateOrder(rows.map((row) => readCell(row, 'start'))) ?? options.dateOrder;
  if (dateOrder) return dateOrder;
  throw new AmbiguousDateError(
    `Row ${dependentRow.rowNumber} has the date “${readCell(dependentRow, 'start')}”, which could begin with the day or the month.`
  );
}

export function detectCsvFormat(rows: CsvRow[], options: CsvOptions): CsvFormat {
  const hasDecimalCommas = rows.some((row) => NUMERIC_FIELDS.some((field) => hasDecimalComma(readCell(row, field))));
  return { ...options, dateOrder: resolveDateOrder(rows, options), decimalSeparator: hasDecimalCommas ? ',' : '.' };
}
