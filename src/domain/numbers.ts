const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const inputFormatter = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 2,
  useGrouping: false,
  numberingSystem: 'latn',
});

export function roundToHundredths(value: number): number {
  return Math.round((value + Number.EPSILON) * 100) / 100;
}

/** Formats in the phone's locale, with at most two decimals. */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Formats the initial text of a numeric field, which `parseDecimal` reads back. */
export function formatInputNumber(value: number | null): string {
  return value === null ? '' : inputFormatter.format(value);
}

/** Returns "1 serving" or "2 servings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** An Arabic or Persian number pad types its own digits, whose code points end in their value. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Reads a non-negative number with a point or a comma as its decimal separator. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalisedText = toLatinDigits(text).trim().replace(/[,٫]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalisedText) ? Number(normalisedText) : null;
}
