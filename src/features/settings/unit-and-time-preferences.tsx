import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ruler from 'lucide-react-native/icons/ruler';
import type { UnitSystem } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { Section } from '@/components/section';
import { DayStartRow } from '@/features/profile/day-start-row';
import { buildWeekdayOptions, UNIT_SYSTEM_OPTIONS } from '@/features/profile/profile-options';
import { useProfile } from '@/hooks/use-profile';
import { ChoiceRow } from './choice-row';
import { useUpdatePreferences } from './use-update-preferences';

const UNIT_DESCRIPTIONS: Record<UnitSystem, string> = {
  metric: 'Grams, kilograms and kilometres',
  imperial: 'Ounces, pounds and miles',
};
const UNIT_CHOICES = UNIT_SYSTEM_OPTIONS.map((option) => ({ ...option, description: UNIT_DESCRIPTIONS[option.value] }));
const WEEKDAY_CHOICES = buildWeekdayOptions(1, 'weekday');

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
