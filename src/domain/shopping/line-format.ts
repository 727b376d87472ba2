import { only } from 'remeda';
import type { Unit, UnitSystem } from '@/api/generated/schema';
import { formatDateRange } from '@/domain/date-format';
import type { DateRange } from '@/domain/dates';
import { groupByAisle } from '@/domain/ingredients/aisles';
import { formatAmount } from '@/domain/ingredients/amount-format';
import { AISLE_LABELS } from '@/domain/labels';
import { capitaliseName } from '@/domain/names';
import { formatCount, formatNumber, roundToHundredths } from '@/domain/numbers';
import { isStillToBuy, type ShoppingLine } from './shopping-list';

const INDIVISIBLE_UNITS: Unit[] = ['piece', 'can', 'package', 'bunch', 'head'];

function getQtyToBuy({ checked, extraQty, shortfallQty }: ShoppingLine): number {
  return checked ? extraQty : shortfallQty;
}

/** Returns "buy 2" for 1.5 lemons, because a shop sells no halves. Otherwise returns empty text. */
function formatWholeCount(line: ShoppingLine): string {
  const qty = roundToHundredths(getQtyToBuy(line));
  return INDIVISIBLE_UNITS.includes(line.unit) && !Number.isInteger(qty) ? `buy ${formatNumber(Math.ceil(qty))}` : '';
}

/** Returns the amount beside the name: what a plan line's check holds, otherwise the shortfall. */
export function formatLineAmount(line: ShoppingLine, unitSystem: UnitSystem): string {
  const qty = line.checked && line.source === 'plan' ? line.checkedQty : line.shortfallQty;
  return formatAmount({ qty, unit: line.unit }, unitSystem);
}

/** Returns "Shakshuka", or "3 recipes". */
export function formatRecipeNames({ recipeNames }: ShoppingLine): string {
  return only(recipeNames) ?? formatCount(recipeNames.length, 'recipe');
}

/** Returns the text under the name, such as "Need 2, have 1 · Shakshuka". It can be empty. */
export function formatLineDetail(line: ShoppingLine, unitSystem: UnitSystem): string {
  const formatQty = (qty: number) => formatAmount({ qty, unit: line.unit }, unitSystem);

  if (line.source === 'manual') {
    if (!line.checked || line.checkedQty >= line.qty) return '';
    return line.checkedQty === 0 ? 'Used up' : `${formatQty(line.checkedQty)} left`;
  }
  if (line.recipeNames.length === 0) return 'No longer in the plan';

  const coveredQty = line.qty - (line.extraQty > 0 ? line.extraQty : line.shortfallQty);
  const parts = [
    capitaliseName(formatWholeCount(line)),
    coveredQty > 0 && `Need ${formatQty(line.qty)}, have ${formatQty(coveredQty)}`,
    line.reservedQty > 0 && `Earlier meals use ${coveredQty > 0 ? 'the rest' : 'what you have'}`,
    formatRecipeNames(line),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns what is still to buy as plain text, by aisle. */
export function formatShoppingList(lines: ShoppingLine[], week: DateRange, unitSystem: UnitSystem): string {
  function formatLine(line: ShoppingLine): string {
    const amount = formatAmount({ qty: getQtyToBuy(line), unit: line.unit }, unitSystem);
    const wholeCount = formatWholeCount(line);
    return ['-', capitaliseName(line.name), amount, wholeCount && `(${wholeCount})`].filter(Boolean).join(' ');
  }

  const sections = groupByAisle(lines.filter(isStillToBuy)).map(({ aisle, items }) =>
    [AISLE_LABELS[aisle], ...items.map(formatLine)].join('\n')
  );
  return [`Shopping list, ${formatDateRange(week)}`, ...sections].join('\n\n');
}
