/** The file cannot be read at all. The message is for the member and names the next step. */
export class CsvFileError extends Error {}

/** No date of the file shows whether day or month comes first. The `dateOrder` option resolves it. */
export class AmbiguousDateError extends CsvFileError {}

/** One row cannot be imported. The message is the reason that the member reads. */
export class CsvRowError extends Error {}
