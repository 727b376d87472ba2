import type { Unit, UnitSystem } from '@/api/generated/schema';
import { formatNumber, roundToHundredths } from '@/domain/numbers';
import { convertQuantity, type Amount } from './units';

const SMALLEST_SHOWN_QTY = 0.01;
const ABBREVIATED_UNITS: Unit[] = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'fl_oz', 'oz', 'lb'];
const IMPERIAL_UNITS: Partial<Record<Unit, { small: Unit; large: Unit }>> = {
  g: { small: 'oz', large: 'lb' },
  kg: { small: 'oz', large: 'lb' },
  ml: { small: 'fl_oz', large: 'cup' },
  l: { small: 'fl_oz', large: 'cup' },
};

export function formatUnit(unit: Unit, qty = 1): string {
  if (qty <= 1 || ABBREVIATED_UNITS.includes(unit)) return unit.replace('_', ' ');
  return unit.endsWith('ch') ? `${unit}es` : `${unit}s`;
}

function convertToImperial(amount: Amount): Amount {
  const units = IMPERIAL_UNITS[amount.unit];
  if (!units) return amount;
  const unit = (convertQuantity(amount, units.large) ?? 0) >= 1 ? units.large : units.small;
  return { qty: convertQuantity(amount, unit) ?? 0, unit };
}

/** Converts and rounds `amount` for display. A positive amount never becomes 0. */
export function toShownAmount(amount: Amount, unitSystem: UnitSystem): Amount {
  const { qty, unit } = unitSystem === 'imperial' ? convertToImperial(amount) : amount;
  return { qty: qty === 0 ? 0 : Math.max(roundToHundredths(qty), SMALLEST_SHOWN_QTY), unit };
}

/** Returns "100 g", "2 cloves", or "2" for pieces. No amount is empty text. */
export function formatAmount(amount: Amount, unitSystem: UnitSystem): string {
  if (amount.qty === 0) return '';
  const { qty, unit } = toShownAmount(amount, unitSystem);
  return unit === 'piece' ? formatNumber(qty) : `${formatNumber(qty)} ${formatUnit(unit, qty)}`;
}

/** Returns the unit to propose in a form for something that the catalog measures in `unit`. */
export function selectInputUnit(unit: Unit, unitSystem: UnitSystem): Unit {
  return unitSystem === 'imperial' ? (IMPERIAL_UNITS[unit]?.small ?? unit) : unit;
}
