import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ruler from 'lucide-react-native/icons/ruler';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { UnitSystem } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { HourSelect } from '@/components/hour-select';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { formatClockTime, formatWeekday } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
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
  const openSheet = useSheet();
  const updatePreferences = useUpdatePreferences();

  function openDayStartSheet(): void {
    void openSheet((close) => (
      <Sheet
        title="Day starts at"
        subtitle="For late nights and shifts. Until this hour, Today stays on the day before."
      >
        <HourSelect
          label="Day starts at"
          value={profile.dayStartHour}
          onChange={(dayStartHour) => {
            updatePreferences({ dayStartHour });
            close();
          }}
        />
      </Sheet>
    ));
  }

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
        <ListRow
          title="Day starts at"
          subtitle={profile.dayStartHour === 0 ? 'Midnight' : formatClockTime(profile.dayStartHour, 0)}
          icon={Sunrise}
          area="checkIn"
          onPress={openDayStartSheet}
        />
      </ListCard>
    </Section>
  );
}
