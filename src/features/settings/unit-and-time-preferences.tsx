import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ruler from 'lucide-react-native/icons/ruler';
import type { UnitSystem } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { Section } from '@/components/section';
import { formatWeekday } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
import { DayStartRow } from '@/features/profile/day-start-row';
import { useProfile } from '@/hooks/use-profile';
import { ChoiceRow, type Choice } from './choice-row';
import { useUpdatePreferences } from './use-update-preferences';

const UNIT_CHOICES: Choice<UnitSystem>[] = [
  { value: 'metric', label: 'Metric', description: 'Grams, kilograms and kilometres' },
  { value: 'imperial', label: 'Imperial', description: 'Ounces, pounds and miles' },
];

const WEEKDAY_CHOICES = listWeekdays(1).map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday, 'weekday'),
}));

export function UnitAndTimePreferences() {
  const profile = useProfile();
  const updatePreferences = useUpdatePreferences();

  return (
    <Section title="Units and time">
      <ListCard>
        <ChoiceRow
          title="Units"
          explanation="Changes how amounts are shown, not what you saved."
          icon={Ruler}
          area="checkIn"
          choices={UNIT_CHOICES}
          value={profile.units}
          onChange={(units) => updatePreferences({ units })}
        />
        <ChoiceRow
          title="Week starts on"
          explanation="Your meals stay on their days, and your list is kept."
          icon={CalendarDays}
          area="checkIn"
          choices={WEEKDAY_CHOICES}
          value={profile.weekStart}
          onChange={(weekStart) => updatePreferences({ weekStart })}
        />
        <DayStartRow profile={profile} onChange={updatePreferences} />
      </ListCard>
    </Section>
  );
}
