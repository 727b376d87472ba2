import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isDeepEqual } from 'remeda';
import type { MealSlot } from '@/api/generated/schema';
import { RADIUS } from '@/constants/layout';
import type { LocalDate } from '@/domain/dates';
import type { Meal } from '@/domain/meal-plan/meals';
import { WorkoutMarkers } from '@/features/adapt/workout-markers';
import { usePlanSheets } from '@/features/meal-plan/use-plan-sheets';
import { createThemedStyles } from '@/hooks/use-colors';
import { useToday } from '@/hooks/use-today';
import { DayHeading } from './day-heading';
import { DraggableMeal } from './draggable-meal';
import { EmptyTile, MealTile } from './meal-tile';
import { COLUMN_GAP, SlotColumns } from './slot-columns';
import { useDropRow, type MealDrag } from './use-meal-drag';

type Props = { date: LocalDate; meals: Meal[]; drag: MealDrag; onLayout: ViewProps['onLayout'] };

// Each change to the plan rebuilds every day's `meals`. Comparing by value renders only the day that changed.
export const DayRow = memo(function DayRow({ date, meals, drag, onLayout }: Props) {
  const styles = useStyles();
  const today = useToday();
  const { openAddSheet, openEntrySheet } = usePlanSheets();
  const rowRef = useDropRow(drag, date);
  const { target } = drag;

  const highlightStyle = useAnimatedStyle(() => ({
    opacity: target.get()?.date === date ? 1 : 0,
    transform: [{ translateX: `${(target.get()?.slotIndex ?? 0) * 100}%` }],
  }));

  function renderSlot(slot: MealSlot) {
    const slotMeals = meals.filter((meal) => meal.slot === slot);
    if (slotMeals.length === 0) return <EmptyTile cell={{ date, slot }} today={today} onPress={openAddSheet} />;

    return slotMeals.map((meal) => (
      <DraggableMeal key={meal.id} meal={meal} drag={drag}>
        <MealTile meal={meal} today={today} onPress={openEntrySheet} />
      </DraggableMeal>
    ));
  }

  return (
    <View ref={rowRef} collapsable={false} onLayout={onLayout} style={styles.row}>
      <DayHeading date={date} isToday={date === today} meals={meals} />
      <View style={styles.cells}>
        <Animated.View style={[styles.highlight, highlightStyle]} />
        <SlotColumns renderSlot={renderSlot} />
      </View>
      <WorkoutMarkers date={date} />
    </View>
  );
}, isDeepEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: COLUMN_GAP / 2, paddingTop: 10 },
  cells: { marginHorizontal: -COLUMN_GAP / 2, padding: COLUMN_GAP / 2 },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '25%',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.mealTint,
  },
}));
