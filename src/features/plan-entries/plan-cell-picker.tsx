import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { mealSlotValues } from '@/api/generated/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatDate } from '@/domain/date-format';
import { listDates, type DateRange } from '@/domain/dates';
import { formatCell, isSameCell } from '@/domain/meal-plan/cells';
import { getMealName, type PlanCell } from '@/domain/meal-plan/meals';
import { RecipeImage } from '@/features/photos/recipe-image';
import { createThemedStyles } from '@/hooks/use-colors';
import { useToday } from '@/hooks/use-today';
import { SlotHeading } from './slot-heading';
import { useMeals } from './use-meals';

type Props = {
  range: DateRange;
  selectedCell: PlanCell;
  isCellDisabled?: (cell: PlanCell) => boolean;
  onSelect: (cell: PlanCell) => unknown;
};

/** A small copy of the plan, in which one tap chooses both the day and the slot. */
export function PlanCellPicker({ range, selectedCell, isCellDisabled, onSelect }: Props) {
  const styles = useStyles();
  const today = useToday();
  const meals = useMeals(range) ?? [];

  function renderCell(cell: PlanCell) {
    const cellMeals = meals.filter((meal) => isSameCell(meal, cell));
    const [firstMeal] = cellMeals;
    const isSelected = isSameCell(cell, selectedCell);
    const isDisabled = isCellDisabled?.(cell);
    return (
      <Touchable
        key={cell.slot}
        role="radio"
        aria-checked={isSelected}
        aria-label={[formatCell(cell, today), ...cellMeals.map(getMealName)].join(', ')}
        disabled={isDisabled}
        onPress={() => onSelect(cell)}
        style={[styles.cell, isDisabled && styles.faded]}
      >
        <View style={[styles.outline, !firstMeal && styles.free, isSelected && styles.selected]} />
        {firstMeal && (
          <RecipeImage
            recipe={firstMeal.recipeSnapshot}
            isOutlined={!isSelected}
            style={[StyleSheet.absoluteFill, isSelected && styles.faded]}
          />
        )}
        {isSelected && (
          <View style={styles.check}>
            <Icon icon={Check} size={16} color="onPrimary" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day and meal" style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.day} />
        {mealSlotValues.map((slot) => (
          <SlotHeading key={slot} slot={slot} variant="caption" align="center" style={styles.column} />
        ))}
      </View>
      {listDates(range).map((date) => {
        const color = date === today ? 'onPrimary' : 'text';
        return (
          <View key={date} style={styles.row}>
            <View aria-hidden style={[styles.day, date === today && styles.today]}>
              <Text variant="caption" weight="bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
                {formatDate(date, 'shortWeekday')}
              </Text>
              <Text variant="bodySmall" weight="black" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
                {formatDate(date, 'day')}
              </Text>
            </View>
            {mealSlotValues.map((slot) => renderCell({ date, slot }))}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
  day: { width: 38, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
  today: { backgroundColor: colors.primary },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
  },
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS.input },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderMuted },
  selected: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.primaryBorder,
    backgroundColor: colors.mealTint,
  },
  faded: { opacity: 0.3 },
  check: {
    padding: 4,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
