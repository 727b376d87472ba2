import { listMeals } from '@/database/repositories/plan-entries';
import type { DateRange } from '@/domain/dates';
import type { Meal } from '@/domain/meal-plan/meals';
import { useStoreQuery } from '@/hooks/use-store-query';

export function useMeals(range: DateRange): Meal[] | undefined {
  return useStoreQuery({
    key: ['meals', range],
    topics: ['planEntry', 'ownRecipe'],
    read: (database) => listMeals(database, range),
  });
}
