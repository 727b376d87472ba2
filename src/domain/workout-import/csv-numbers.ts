import { parseDecimal } from '@/domain/numbers';

export type DecimalSeparator = '.' | ',';

const GROUPED_NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[1-9]\d{0,2}(?:([,'’\s])\d{3})+(?:\.\d+)?$/,
  ',': /^[1-9]\d{0,2}(?:([.'’\s])\d{3})+(?:,\d+)?$/,
};
const CLOCK_DURATION_PATTERN = /^(?:(\d+):)?(\d+):([0-5]\d)$/;
const WORDED_DURATION_PATTERN = /^(?:(\d+) ?h)? ?(?:(\d+) ?m(?:in)?)? ?(?:(\d+) ?s)?$/i;

/** A file has decimal commas if one of its numbers has a comma that cannot be a thousands separator. */
export function hasDecimalComma(text: string): boolean {
  return /\d,\d+$/.test(text) && !GROUPED_NUMBER_PATTERNS['.'].test(text);
}

/** Reads a non-negative number, with or without thousands separators. Returns null for other text. */
export function parseCsvNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const thousandsSeparator = GROUPED_NUMBER_PATTERNS[decimalSeparator].exec(text)?.[1];
  return parseDecimal(thousandsSeparator ? text.replaceAll(thousandsSeparator, '') : text);
}

/** Reads "1h 5min", "1:05:00" or "3900" as seconds, and empty text as 0. Returns null for other text. */
export function parseCsvDuration(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = CLOCK_DURATION_PATTERN.exec(text) ?? WORDED_DURATION_PATTERN.exec(text);
  if (!match) return parseCsvNumber(text, decimalSeparator);
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
