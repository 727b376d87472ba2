import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Utensils from 'lucide-react-native/icons/utensils';
import { only } from 'remeda';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import type { Area } from '@/constants/colors';
import { MEAL_SLOT_LABELS } from '@/domain/labels';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import type { NextSession } from '@/domain/programs/next-session';
import { formatDueDate } from '@/domain/programs/program-format';
import { useAdaptMeal } from '@/features/adapt/use-adapt-meal';
import { useAdaptWorkout } from '@/features/adapt/use-adapt-workout';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';
import { useToday } from '@/hooks/use-today';

type Choice = { id: string; title: string; subtitle: string; icon: LucideIcon; area: Area; open: () => void };

const FALLBACK_CHOICES: Choice[] = [
  {
    id: 'plan',
    title: 'Open the week plan',
    subtitle: 'Add or change a meal on any day',
    icon: CalendarDays,
    area: 'meal',
    open: () => router.navigate('/meals?view=plan'),
  },
  {
    id: 'train',
    title: 'Open Train',
    subtitle: 'Your workouts and programs',
    icon: WORKOUT_ICONS.strength,
    area: 'workout',
    open: () => router.navigate('/train'),
  },
];

/** Returns the function that opens Adapt for one of today's open cards, and first asks which if there are several. */
export function useAdaptToday(meals: Meal[], nextSessions: NextSession[]): () => void {
  const today = useToday();
  const openSheet = useSheet();
  const adaptMeal = useAdaptMeal();
  const adaptWorkout = useAdaptWorkout();

  const mealChoices = meals
    .filter(({ status }) => status === 'planned')
    .map((meal): Choice => ({
      id: meal.id,
      title: getMealName(meal),
      subtitle: MEAL_SLOT_LABELS[meal.slot],
      icon: Utensils,
      area: 'meal',
      open: () => adaptMeal(meal),
    }));
  const workoutChoices = nextSessions
    .filter(({ status }) => status === 'pending')
    .map((nextSession): Choice => ({
      id: nextSession.enrollment.id,
      title: nextSession.programDay.name,
      subtitle: `${nextSession.enrollment.programSnapshot.name}, ${formatDueDate(nextSession.dueDate, today)}`,
      icon: WORKOUT_ICONS[nextSession.programDay.kind],
      area: 'workout',
      open: () => adaptWorkout(nextSession),
    }));
  const choices = [...mealChoices, ...workoutChoices];

  function askForChoice(): Promise<Choice | undefined> {
    const hasChoices = choices.length > 0;
    return openSheet<Choice>((close) => (
      <Sheet title={hasChoices ? 'Swap which one?' : 'Nothing to swap today'}>
        <ListCard>
          {(hasChoices ? choices : FALLBACK_CHOICES).map((choice) => (
            <ListRow key={choice.id} {...choice} onPress={() => close(choice)} />
          ))}
        </ListCard>
      </Sheet>
    ));
  }

  async function adaptToday(): Promise<void> {
    const choice = only(choices) ?? (await askForChoice());
    choice?.open();
  }

  return () => void adaptToday();
}
