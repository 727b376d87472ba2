import { getLookaheadRange, proposeLowEffortDay, type LowEffortDay } from '@/domain/today/low-effort-day';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useNextSessions } from '@/features/programs/use-next-sessions';
import { useRecipes } from '@/features/recipes/use-recipes';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

/** Returns undefined while loading. */
export function useLowEffortDay(): LowEffortDay | undefined {
  const today = useToday();
  const profile = useProfile();
  const meals = useMeals(getLookaheadRange(today));
  const availableItems = useAvailableItems(today);
  const nextSessions = useNextSessions();
  const { recipes } = useRecipes();
  if (!meals || !availableItems || !nextSessions || !recipes) return undefined;

  return proposeLowEffortDay({ today, meals, recipes, availableItems, nextSessions, profile });
}
