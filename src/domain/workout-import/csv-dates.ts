import { isExists } from 'date-fns/isExists';
import { toLocalDate, type LocalDate } from '@/domain/dates';
import { normaliseName } from '@/domain/names';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** `date` and `minuteOfDay` are as written, in any time zone. `timestamp` reads them in the phone's. */
type CsvDateTime = { date: LocalDate; minuteOfDay: number; timestamp: number };

// Hevy writes month names in the member's language.
const MONTH_PATTERNS = [
  /^(jan|ene|gen|oca|sty|янв)/,
  /^(feb|fev|sub|lut|фев)/,
  /^(mar|maa|mrt|mrz|мар)/,
  /^(apr|abr|avr|nis|kwi|апр)/,
  /^(may|mai|mag|maj|mei|маи|мая)/,
  /^(jun|juin|giu|haz|cze|июн)/,
  /^(jul|juil|lug|tem|lip|июл)/,
  /^(aug|ago|aou|agu|sie|авг)/,
  /^(sep|set|eyl|wrz|сен)/,
  /^(oct|okt|ott|out|eki|paz|окт)/,
  /^(nov|kas|lis|ноя)/,
  /^(dec|dez|des|dic|ara|gru|дек)/,
];
const TIME_PATTERN = /(\d{1,2}):([0-5]\d)(?::([0-5]\d))?(?: ?([ap])\.? ?m)?/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[/.-] ?(\d{1,2})[/.-] ?\d{2}/;
// Noon stays on the same date when the phone changes its time zone.
const DEFAULT_TIME = { hour: 12, minute: 0, second: 0 };
const MIN_YEAR = 1971;
const MAX_YEAR = 2099;

/** Whether `text` needs a date order, like 02/03/2026 and 25/03/2026 but not 03/03/2026. */
export function needsDateOrder(text: string): boolean {
  const match = YEAR_LAST_PATTERN.exec(text);
  return match !== null && Number(match[1]) !== Number(match[2]);
}

/** Returns the order that the first date with a day above 12 shows. */
export function detectDateOrder(texts: string[]): DateOrder | undefined {
  for (const text of texts) {
    const match = YEAR_LAST_PATTERN.exec(text);
    if (Number(match?.[1]) > 12) return 'dayFirst';
    if (Number(match?.[2]) > 12) return 'monthFirst';
  }
  return undefined;
}

function findNamedMonth(text: string): number | undefined {
  const months = text.split(/[\d\s.,/-]+/).map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1);
  // A leading weekday such as "mardi" can resemble a month.
  return months.filter((month) => month > 0).pop();
}

function listYearMonthDay(text: string, dateOrder: DateOrder): (number | undefined)[] {
  const [first, second, third] = (text.match(/\d+/g) ?? []).map(Number);
  const namedMonth = findNamedMonth(text);
  if (/^\d{4}/.test(text)) return namedMonth ? [first, namedMonth, second] : [first, second, third];
  if (namedMonth) return [second, namedMonth, first];
  return dateOrder === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function readTime([, hourText, minuteText, secondText = '0', meridiem]: RegExpExecArray): typeof DEFAULT_TIME {
  const hour = meridiem ? Number(hourText) % 12 : Number(hourText);
  return { hour: meridiem === 'p' ? hour + 12 : hour, minute: Number(minuteText), second: Number(secondText) };
}

/** Reads a date with an optional time, as the three apps or a spreadsheet write it. Returns null for other text. */
export function parseCsvDateTime(cellText: string, dateOrder: DateOrder): CsvDateTime | null {
  const text = normaliseName(cellText);
  const timeMatch = TIME_PATTERN.exec(text);
  const [writtenYear, month, day] = listYearMonthDay(text.slice(0, timeMatch?.index), dateOrder);
  if (writtenYear === undefined || month === undefined || day === undefined) return null;

  const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
  const { hour, minute, second } = timeMatch ? readTime(timeMatch) : DEFAULT_TIME;
  if (year < MIN_YEAR || year > MAX_YEAR || hour > 23 || !isExists(year, month - 1, day)) return null;

  const instant = new Date(year, month - 1, day, hour, minute, second);
  return { date: toLocalDate(instant), minuteOfDay: hour * 60 + minute, timestamp: instant.getTime() };
}
