import { partition } from 'remeda';
import { isSameCell } from '@/domain/meal-plan/cells';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';

type DayMeals = {
  /** The planned meal to show large: the first that is still ahead, or else the last meal of the day. */
  nextMeal: Meal | undefined;
  /** `nextMeal` and the finished meals before it, so that the large card collapses where it is. */
  leadingMeals: Meal[];
  /** Later meals, and planned ones whose time has passed. They follow the workout and the check-in. */
  otherMeals: Meal[];
};

/** `meals` are those of one day, in slot order. */
export function arrangeDayMeals(meals: Meal[], upcomingCells: PlanCell[]): DayMeals {
  const isUpcoming = (meal: Meal) => upcomingCells.some((cell) => isSameCell(cell, meal));
  const plannedMeals = meals.filter(({ status }) => status === 'planned');
  const lastMeal = meals.at(-1);
  const nextMeal = plannedMeals.find(isUpcoming) ?? plannedMeals.find((meal) => meal === lastMeal);
  const nextMealIndex = nextMeal ? meals.indexOf(nextMeal) : meals.length;

  const [leadingMeals, otherMeals] = partition(
    meals,
    (meal, index) => meal === nextMeal || (index < nextMealIndex && meal.status !== 'planned')
  );
  return { nextMeal, leadingMeals, otherMeals };
}
