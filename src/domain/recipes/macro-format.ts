import { mapValues, pick } from 'remeda';
import { formatNumber } from '@/domain/numbers';

export const MACRO_NAMES = ['kcal', 'protein', 'carbs', 'fat'] as const;

export type MacroName = (typeof MACRO_NAMES)[number];

export type Macros = Record<MacroName, number>;

/** Formats each macro as a whole number. */
export function formatMacros(macros: Macros): Record<MacroName, string> {
  return mapValues(pick(macros, MACRO_NAMES), (value) => formatNumber(Math.round(value)));
}
