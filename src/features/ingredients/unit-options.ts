import { unitValues } from '@/api/generated/schema';
import { formatUnit } from '@/domain/ingredients/amount-format';

export const UNIT_OPTIONS = unitValues.map((unit) => ({ value: unit, label: formatUnit(unit) }));
