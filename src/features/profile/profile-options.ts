import { dietTagValues, unitSystemValues } from '@/api/generated/schema';
import { buildOptions } from '@/components/options';
import { formatWeekday } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
import { DIET_TAG_LABELS } from '@/domain/labels';

export const DIET_TAG_OPTIONS = buildOptions(dietTagValues, DIET_TAG_LABELS);

export const UNIT_SYSTEM_OPTIONS = buildOptions(unitSystemValues, { metric: 'Metric', imperial: 'Imperial' });

export const WEEK_START_OPTIONS = listWeekdays(1).map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday, 'shortWeekday'),
}));
