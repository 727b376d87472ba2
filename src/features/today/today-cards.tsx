import { StyleSheet } from 'react-native';
import { partition } from 'remeda';
import { Text } from '@/components/text';
import type { Meal } from '@/domain/meal-plan/meals';
import type { NextSession } from '@/domain/programs/next-session';
import { arrangeDayMeals } from '@/domain/today/day-meals';
import { useAdaptWorkout } from '@/features/adapt/use-adapt-workout';
import { CheckInCard } from '@/features/check-in/check-in-card';
import { useMealStatus } from '@/features/plan-entries/use-meal-status';
import { useUpcomingCells } from '@/features/plan-entries/use-upcoming-cells';
import { NextSessionCard } from '@/features/programs/next-session-card';
import { TodayWorkoutCard } from '@/features/workouts/today-workout-card';
import { useOptimisticValue } from '@/hooks/use-optimistic-value';
import { useToday } from '@/hooks/use-today';
import { MealCard } from './meal-card';
import { NoMealsCard } from './no-meals-card';

type Props = { meals: Meal[]; nextSessions: NextSession[]; onAdaptDay: () => void };

/** The next meal, today's workout and the check-in come first, so that all three are seen without scrolling. */
export function TodayCards({ meals, nextSessions, onAdaptDay }: Props) {
  const today = useToday();
  const adaptWorkout = useAdaptWorkout();
  const setMealStatus = useMealStatus();
  const [shownMeals, showMeals] = useOptimisticValue(meals);
  const upcomingCells = useUpcomingCells({ startDate: today, endDate: today });
  const { nextMeal, leadingMeals, otherMeals } = arrangeDayMeals(shownMeals, upcomingCells);
  const [laterSessions, sessionsToday] = partition(
    nextSessions,
    ({ status, dueDate }) => status === 'pending' && dueDate !== today
  );

  function changeStatus(meal: Meal, status: Meal['status']): void {
    const changedMeals = shownMeals.map((other) => (other.id === meal.id ? { ...meal, status } : other));
    void showMeals(changedMeals, setMealStatus(meal, status));
  }

  function renderMeal(meal: Meal) {
    return (
      <MealCard
        key={meal.id}
        meal={meal}
        isLarge={meal === nextMeal}
        onChangeStatus={(status) => changeStatus(meal, status)}
      />
    );
  }

  function renderSession(nextSession: NextSession) {
    return <NextSessionCard key={nextSession.enrollment.id} nextSession={nextSession} onSwap={adaptWorkout} />;
  }

  return (
    <>
      {meals.length === 0 && <NoMealsCard />}
      {leadingMeals.map(renderMeal)}
      <TodayWorkoutCard hasNextSession={nextSessions.length > 0} />
      {sessionsToday.map(renderSession)}
      <CheckInCard onSwap={onAdaptDay} />
      {otherMeals.length > 0 && <GroupHeading title="Also today" />}
      {otherMeals.map(renderMeal)}
      {laterSessions.length > 0 && <GroupHeading title="Coming up" />}
      {laterSessions.map(renderSession)}
    </>
  );
}

function GroupHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="headingSmall" weight="bold" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginBottom: -4 },
});
