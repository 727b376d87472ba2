import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Replace from 'lucide-react-native/icons/replace';
import Store from 'lucide-react-native/icons/store';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { exchangeMeals } from '@/database/repositories/meal-moves';
import { shiftDate } from '@/domain/dates';
import { findFreeCell, formatCell, isSameCell, listCells } from '@/domain/meal-plan/cells';
import { getMealName, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import { useMealStatus } from '@/features/plan-entries/use-meal-status';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { MealAlternatives } from './meal-alternatives';
import type { MealOption } from './meal-option-cards';
import { useSwapMeal } from './use-swap-meal';

/** An option that continues in a sheet of its own. */
export type MealAdaptStep = 'substitute' | 'move' | 'swap';

export function MealAdaptSheet({ meal, onClose }: { meal: Meal; onClose: (step?: MealAdaptStep) => void }) {
  const today = useToday();
  const write = useWrite();
  const { weekStart } = useProfile();
  const setMealStatus = useMealStatus();
  const swapMeal = useSwapMeal(meal, onClose);
  const freeCell = useNextFreeCell(meal);
  const cellLabel = isSameCell(meal, { date: today, slot: 'dinner' }) ? 'Tonight' : formatCell(meal, today);

  async function selectOption({ recipe, laterMeal }: MealOption): Promise<void> {
    if (!laterMeal) return swapMeal({ recipe, note: '' });
    const undoMessage = `Swapped with ${formatCell(laterMeal, today)}`;
    if (await write((writer) => exchangeMeals(writer, [meal, laterMeal], weekStart), { undoMessage })) onClose();
  }

  async function markEatenOut(): Promise<void> {
    if (await setMealStatus(meal, 'eaten_out')) onClose();
  }

  return (
    <Sheet title="Change of plan?" subtitle={`${cellLabel}: ${getMealName(meal)}`}>
      <MealAlternatives meal={meal} onSelect={(option) => void selectOption(option)} />
      <ListCard>
        {Boolean(meal.recipeSnapshot?.ingredients.length) && !meal.isLeftovers && (
          <ListRow
            icon={Replace}
            title="Missing an ingredient"
            subtitle="Swap it for this meal only"
            onPress={() => onClose('substitute')}
          />
        )}
        <ListRow icon={Store} title="Eating out" subtitle="Comes off your list, not counted" onPress={markEatenOut} />
        <ListRow
          icon={CalendarDays}
          title="Move to another day"
          subtitle={freeCell ? `${formatCell(freeCell, today)} is free` : 'This week or a later one'}
          onPress={() => onClose('move')}
        />
        <ListRow
          icon={BookOpen}
          title="Something else"
          subtitle="Any recipe, or type a meal"
          onPress={() => onClose('swap')}
        />
      </ListCard>
    </Sheet>
  );
}

/** Looks for the same slot in the six days after the meal, or after today if that is later. */
function useNextFreeCell(meal: Meal): PlanCell | undefined {
  const today = useToday();
  const fromDate = meal.date > today ? meal.date : today;
  const range = { startDate: shiftDate(fromDate, 1), endDate: shiftDate(fromDate, 6) };
  const meals = useMeals(range);
  const cells = listCells(range).filter((cell) => cell.slot === meal.slot);
  return meals && findFreeCell(cells, meals);
}
