import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { FloatingBar } from '@/components/screens/floating-bar';
import { Text } from '@/components/text';
import { GUTTER } from '@/constants/layout';
import { listDates, type DateRange } from '@/domain/dates';
import type { Meal } from '@/domain/meal-plan/meals';
import { PlanWeekButton, RepeatWeekButton } from '@/features/meal-plan/planner-buttons';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { useDeferredItems } from '@/hooks/use-deferred-items';
import { useToday } from '@/hooks/use-today';
import { DayRow } from './day-row';
import { COLUMN_GAP, SlotHeadings } from './slot-columns';
import { useMealDrag } from './use-meal-drag';

// The share of the window's height that the header and the floating controls leave for the grid.
const VISIBLE_GRID_FRACTION = 0.45;
const VISIBLE_DAY_COUNT = 4;

export function WeekGrid({ week, meals }: { week: DateRange; meals: Meal[] }) {
  const offsets = useBottomOffsets();
  const drag = useMealDrag();
  const { scrollRef, touchPoint } = drag;
  const today = useToday();
  const dates = listDates(week);
  const shownDates = useDeferredItems(dates, Math.max(0, dates.indexOf(today)) + VISIBLE_DAY_COUNT);
  const { height: windowHeight } = useWindowDimensions();
  const [initialOffset, setInitialOffset] = useState<number | null>(null);
  // The button would cover cells that a dragged meal can be dropped on.
  const buttonStyle = useAnimatedStyle(() => ({ opacity: withTiming(touchPoint.get() ? 0 : 1, { duration: 120 }) }));

  useEffect(() => {
    if (initialOffset) scrollRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset, scrollRef]);

  function revealToday({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isVisible = layout.y + layout.height <= windowHeight * VISIBLE_GRID_FRACTION;
    setInitialOffset((offset) => offset ?? (isVisible ? 0 : layout.y));
  }

  return (
    <Sortable.PortalProvider>
      <SlotHeadings />
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom: offsets.content }]}>
        {shownDates.map((date) => (
          <DayRow
            key={date}
            date={date}
            meals={meals.filter((meal) => meal.date === date)}
            drag={drag}
            onLayout={date === today ? revealToday : undefined}
          />
        ))}
        <View style={styles.footer}>
          <RepeatWeekButton variant="outline" />
          {meals.length > 0 && (
            <Text variant="bodySmall" color="textSecondary" align="center">
              Hold a meal to drag it to another slot.
            </Text>
          )}
        </View>
      </Animated.ScrollView>
      <FloatingBar>
        <Animated.View style={buttonStyle}>
          <PlanWeekButton />
        </Animated.View>
      </FloatingBar>
    </Sortable.PortalProvider>
  );
}

const styles = StyleSheet.create({
  // Each row adds half a gap on both sides, which makes its four drop targets equally wide.
  content: { paddingHorizontal: GUTTER - COLUMN_GAP / 2 },
  footer: { alignItems: 'center', gap: 12, paddingTop: 16 },
});
