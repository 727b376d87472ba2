import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { planEntryStatusValues, type PlanEntryStatus } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ChipSelect } from '@/components/chip-select';
import { ListRow } from '@/components/list-row';
import { buildOptions } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import { setMealServings } from '@/database/repositories/meal-status';
import { deletePlanEntry } from '@/database/repositories/plan-entries';
import { MEAL_STATUS_LABELS } from '@/domain/labels';
import { formatCell } from '@/domain/meal-plan/cells';
import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { useMealStatus } from '@/features/plan-entries/use-meal-status';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { EntrySummary } from './entry-summary';
import { ServingsRow } from './servings-row';

const STATUS_OPTIONS = buildOptions(planEntryStatusValues, MEAL_STATUS_LABELS);

/** What to open once the sheet has closed, with the meal as the sheet left it. */
export type EntryAction = { type: 'adapt' | 'add' | 'cook' | 'cookExtra' | 'move' | 'note'; meal: Meal };

type Props = { initialMeal: Meal; onClose: (action?: EntryAction) => void };

/** Every change is saved as it is made. */
export function EntrySheet({ initialMeal, onClose }: Props) {
  const write = useWrite();
  const today = useToday();
  const { weekStart } = useProfile();
  const setMealStatus = useMealStatus();
  const dayMeals = useMeals({ startDate: initialMeal.date, endDate: initialMeal.date });
  const meal = dayMeals?.find(({ id }) => id === initialMeal.id) ?? initialMeal;
  // Quick taps on the stepper arrive before the stored value is read back.
  const [servings, setServings] = useState(meal.servings);

  const isPlanned = meal.status === 'planned';
  const isToBeCooked = isPlanned && meal.recipeSnapshot !== null && !meal.isLeftovers;
  const closeWithAction = (type: EntryAction['type']) => onClose({ type, meal });

  function changeServings(value: number): void {
    setServings(value);
    void write((writer) => setMealServings(writer, { entryId: meal.id, servings: value, weekStart }));
  }

  async function changeStatus(status: PlanEntryStatus): Promise<void> {
    if (status !== meal.status && (await setMealStatus(meal, status))) onClose();
  }

  async function deleteMeal(): Promise<void> {
    const undoMessage = `${getMealName(meal)} removed`;
    if (await write((writer) => deletePlanEntry(writer, meal.id), { undoMessage })) onClose();
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label="Delete"
        icon={Trash}
        isIconOnly={isPlanned}
        variant="destructive"
        onPress={deleteMeal}
        style={!isPlanned && styles.action}
      />
      {isPlanned && (
        <Button
          label="Swap"
          icon={ArrowLeftRight}
          variant="outline"
          onPress={() => closeWithAction('adapt')}
          style={styles.action}
        />
      )}
      {meal.recipeSnapshot && (
        <Button
          label={isToBeCooked ? 'Cook' : 'Recipe'}
          icon={ChefHat}
          onPress={() => closeWithAction('cook')}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Sheet title={getMealName(meal)} subtitle={formatCell(meal, today)} footer={footer}>
      <View style={styles.content}>
        <EntrySummary meal={meal} />
        <ChipSelect label="Status" options={STATUS_OPTIONS} value={meal.status} onChange={changeStatus} isSingleRow />
        <ListCard>
          {meal.recipeSnapshot && <ServingsRow title="Servings" value={servings} onChange={changeServings} />}
          <ListRow icon={CalendarDays} title="Move to…" onPress={() => closeWithAction('move')} />
          {isToBeCooked && (
            <ListRow icon={Refrigerator} title="Cook extra for…" onPress={() => closeWithAction('cookExtra')} />
          )}
          <ListRow
            icon={PencilLine}
            title={meal.recipeSnapshot ? 'Note' : 'Rename'}
            subtitle={meal.recipeSnapshot ? meal.note : undefined}
            onPress={() => closeWithAction('note')}
          />
          <ListRow icon={Plus} title="Add another dish" onPress={() => closeWithAction('add')} />
        </ListCard>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1, paddingHorizontal: 8 },
});
