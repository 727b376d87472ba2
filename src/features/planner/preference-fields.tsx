import { StyleSheet, View } from 'react-native';
import { mealSlotValues } from '@/api/generated/schema';
import { ChipMultiSelect } from '@/components/chip-select';
import { buildOptions } from '@/components/options';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { formatWeekday } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
import { MEAL_SLOT_LABELS } from '@/domain/labels';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/limits';
import { BUSY_DAY_MAX_MINUTES } from '@/domain/planner/plan-request';
import { useProfile } from '@/hooks/use-profile';
import type { PlannerPreferences } from './planner-preferences';

const SLOT_OPTIONS = buildOptions(mealSlotValues, MEAL_SLOT_LABELS);

type Props = {
  preferences: PlannerPreferences;
  onChange: (changes: Partial<PlannerPreferences>) => void;
  servings: number;
  onServingsChange: (servings: number) => void;
};

export function PreferenceFields({ preferences, onChange, servings, onServingsChange }: Props) {
  const { weekStart } = useProfile();
  const weekdayOptions = listWeekdays(weekStart).map((value) => ({
    value,
    label: formatWeekday(value, 'shortWeekday'),
  }));

  return (
    <View>
      <Text variant="bodySmall" weight="bold">
        Which meals?
      </Text>
      <ChipMultiSelect
        label="Meals to plan"
        options={SLOT_OPTIONS}
        value={preferences.slots}
        onChange={(slots) => onChange({ slots })}
        isSingleRow
      />
      <View style={styles.labelRow}>
        <Text variant="bodySmall" weight="bold">
          Any busy days?
        </Text>
        <Text variant="caption" color="textSecondary">
          {BUSY_DAY_MAX_MINUTES} minutes or less
        </Text>
      </View>
      <ChipMultiSelect
        label="Busy days"
        options={weekdayOptions}
        value={preferences.busyWeekdays}
        onChange={(busyWeekdays) => onChange({ busyWeekdays })}
        isSingleRow
      />
      <View style={styles.servingsRow}>
        <Text variant="bodySmall" weight="bold" style={styles.servingsLabel}>
          How many are eating?
        </Text>
        <Stepper label="servings" value={servings} min={MIN_SERVINGS} max={MAX_SERVINGS} onChange={onServingsChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: 8,
  },
  servingsRow: { flexDirection: 'row', alignItems: 'center', marginTop: 8 },
  servingsLabel: { flex: 1 },
});
