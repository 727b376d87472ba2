import Papa from 'papaparse';
import { mapColumns, type Column, type Columns, type Field } from './csv-columns';
import { CsvFileError } from './import-errors';

export const ROWS_PER_STEP = 1000;
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 20_000;
const DELIMITERS = [',', ';', '\t'];

type CsvHeader = { rowNumber: number; delimiter: string; cellCount: number; columns: Columns };

/** `rowNumber` counts from 1 and includes title, header and blank rows, as a spreadsheet shows it. */
export type CsvRow = { rowNumber: number; cells: string[]; header: CsvHeader };

/** A field can have several columns: FitNotes for iOS has one for kg and one for lbs. */
export function findFilledColumn({ cells, header }: CsvRow, field: Field): Column | undefined {
  return header.columns[field].find(({ index }) => cells[index]);
}

/** Returns empty text for a field that the layout lacks. */
export function readCell(row: CsvRow, field: Field): string {
  const column = findFilledColumn(row, field);
  return (column && row.cells[column.index]?.trim()) ?? '';
}

function findHeader(text: string): CsvHeader {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [index, cells] of data.entries()) {
      const columns = mapColumns(cells);
      if (columns) return { rowNumber: index + 1, delimiter, cellCount: cells.length, columns };
    }
  }
  throw new CsvFileError(
    'This file has no header row with date, exercise, weight and reps. Choose the CSV file just as Strong, Hevy or FitNotes exported it.'
  );
}

/** Returns the rows beneath the header that are not blank. Yields after each step. */
export function* readCsvRows(fileText: string): Generator<void, CsvRow[]> {
  // papaparse leaves a byte order mark out of its cursor, and joins rows when line endings are mixed.
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let offset = 0;

  while (offset < text.length) {
    // Fast mode would split all of the remaining text at every step.
    const options = { delimiter: header.delimiter, preview: ROWS_PER_STEP, fastMode: false };
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), options);
    for (const cells of data) {
      rowNumber += 1;
      if (rowNumber > header.rowNumber && cells.some((cell) => cell.trim() !== ''))
        rows.push({ rowNumber, cells, header });
    }
    if (errors.some((error) => error.code === 'MissingQuotes')) {
      throw new CsvFileError(`Row ${rowNumber} has a quotation mark that never closes. Export the file again.`);
    }
    offset += meta.cursor;
    yield;
  }
  return rows;
}
