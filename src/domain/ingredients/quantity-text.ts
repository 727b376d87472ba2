import { numericQuantity } from 'numeric-quantity';
import { toLatinDigits } from '@/domain/numbers';

/** Turns "1,000" into "1000" and "1,5" into "1.5". A comma groups thousands only before exactly three digits. */
export function normaliseSeparators(text: string): string {
  return toLatinDigits(text)
    .replace(/\b[1-9]\d{0,2}(,\d{3})+(?!\d)/g, (groupedNumber) => groupedNumber.replaceAll(',', ''))
    .replace(/(^|\d),(\d)/g, '$1.$2');
}

/** Reads a typed quantity such as "1,5", "1,000", "¼" or "1 1/2". Returns null for other text. */
export function parseQuantity(text: string): number | null {
  const qty = numericQuantity(normaliseSeparators(text.trim()), { round: false });
  return Number.isFinite(qty) && qty >= 0 ? qty : null;
}
