import { dietTagValues, unitSystemValues } from '@/api/generated/schema';
import { buildOptions, type Option } from '@/components/options';
import { formatWeekday, type WeekdayStyle } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
import { DIET_TAG_LABELS } from '@/domain/labels';

export const DIET_TAG_OPTIONS = buildOptions(dietTagValues, DIET_TAG_LABELS);

export const UNIT_SYSTEM_OPTIONS = buildOptions(unitSystemValues, { metric: 'Metric', imperial: 'Imperial' });

export function buildWeekdayOptions(firstWeekday: number, style: WeekdayStyle = 'shortWeekday'): Option<number>[] {
  return listWeekdays(firstWeekday).map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, style),
  }));
}

export const WEEK_START_OPTIONS = buildWeekdayOptions(1);
