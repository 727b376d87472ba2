import { partition } from 'remeda';
import { isSameCell } from '@/domain/meal-plan/cells';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';

type DayMeals = {
  /** The planned meal to show large: the first that is still ahead, or else the last meal of the day. */
  nextMeal: Meal | undefined;
  /** Other planned meals whose time has passed. They wait below the other cards, without comment. */
  earlierMeals: Meal[];
  /** All other meals, `nextMeal` included. They keep their order, so that a card collapses where it is. */
  currentMeals: Meal[];
};

/** `meals` are those of one day, in slot order. */
export function arrangeDayMeals(meals: Meal[], upcomingCells: PlanCell[]): DayMeals {
  const isUpcoming = (meal: Meal) => upcomingCells.some((cell) => isSameCell(cell, meal));
  const plannedMeals = meals.filter(({ status }) => status === 'planned');
  const lastMeal = meals.at(-1);
  const nextMeal = plannedMeals.find(isUpcoming) ?? plannedMeals.find((meal) => meal === lastMeal);

  const [earlierMeals, currentMeals] = partition(
    meals,
    (meal) => meal.status === 'planned' && meal !== nextMeal && !isUpcoming(meal)
  );
  return { nextMeal, earlierMeals, currentMeals };
}
