import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabScreen } from '@/components/screens/tab-screen';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { Text } from '@/components/text';
import { formatDate } from '@/domain/date-format';
import { arrangeDayMeals } from '@/domain/today/day-meals';
import { useAdaptWorkout } from '@/features/adapt/use-adapt-workout';
import { CheckInCard } from '@/features/check-in/check-in-card';
import { useMeals } from '@/features/plan-entries/use-meals';
import { NextSessionCard } from '@/features/programs/next-session-card';
import { useNextSessions } from '@/features/programs/use-next-sessions';
import { useUpcomingCells } from '@/features/recipes/use-upcoming-cells';
import { ReminderBanner } from '@/features/reminders/reminder-banner';
import { TodayWorkoutCard } from '@/features/workouts/today-workout-card';
import { useToday } from '@/hooks/use-today';
import { MakeItEasierChip } from './make-it-easier-chip';
import { MealCard } from './meal-card';
import { MealCardSkeleton } from './meal-card-skeleton';
import { NoMealsCard } from './no-meals-card';
import { useAdaptToday } from './use-adapt-today';

const MIN_FULL_DATE_WIDTH = 360;

export function TodayScreen() {
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const range = { startDate: today, endDate: today };
  const meals = useMeals(range);
  const upcomingCells = useUpcomingCells(range);
  const nextSessions = useNextSessions();
  const adaptWorkout = useAdaptWorkout();
  const adaptToday = useAdaptToday(meals ?? [], nextSessions ?? []);
  const { nextMeal, currentMeals, earlierMeals } = arrangeDayMeals(meals ?? [], upcomingCells);

  return (
    <TabScreen title="Today" icon={Sun}>
      <TabScrollView contentContainerStyle={styles.content}>
        <View style={styles.dateRow}>
          <Text role="heading" weight="bold" style={styles.date}>
            {formatDate(today, width / fontScale < MIN_FULL_DATE_WIDTH ? 'weekdayDayMonth' : 'full')}
          </Text>
          <MakeItEasierChip onSwap={adaptToday} />
        </View>
        <ReminderBanner />
        {meals && nextSessions ? (
          <>
            {meals.length === 0 && <NoMealsCard />}
            {currentMeals.map((meal) => (
              <MealCard key={meal.id} meal={meal} isLarge={meal === nextMeal} />
            ))}
            <TodayWorkoutCard hasNextSession={nextSessions.length > 0} />
            {nextSessions.map((nextSession) => (
              <NextSessionCard key={nextSession.enrollment.id} nextSession={nextSession} onSwap={adaptWorkout} />
            ))}
            <CheckInCard onSwap={adaptToday} />
            {earlierMeals.map((meal) => (
              <MealCard key={meal.id} meal={meal} />
            ))}
          </>
        ) : (
          <MealCardSkeleton />
        )}
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 8 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: -4 },
  date: { flex: 1 },
});
