import ChefHat from 'lucide-react-native/icons/chef-hat';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useState } from 'react';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { addLeftovers } from '@/database/repositories/leftovers';
import { formatCell, isSameCell } from '@/domain/meal-plan/cells';
import { getLeftoverRange, proposeLeftoverCell } from '@/domain/meal-plan/leftover-cells';
import { getMealName, isInLeftoverRange, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import { formatCount } from '@/domain/numbers';
import { PlanCellPicker } from '@/features/plan-entries/plan-cell-picker';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { ServingsRow } from './servings-row';

/** Previews both ends of the link. Nothing is saved before "Add leftovers". */
export function LeftoversSheet({ source, onClose }: { source: Meal; onClose: () => void }) {
  const write = useWrite();
  const today = useToday();
  const range = getLeftoverRange(source);
  const meals = useMeals(range);
  const [chosenCell, setChosenCell] = useState<PlanCell | null>(null);
  const [servings, setServings] = useState(source.servings);
  const cell = chosenCell ?? proposeLeftoverCell(source, meals ?? []);
  const cellMealNames = (meals ?? []).filter((meal) => isSameCell(meal, cell)).map(getMealName);
  const remark = cellMealNames.length > 0 ? `beside ${cellMealNames.join(', ')}` : 'no prep';

  async function saveLeftovers(): Promise<void> {
    // The proposal would otherwise jump to the next free cell while the sheet closes.
    setChosenCell(cell);
    const undoMessage = `Leftovers added to ${formatCell(cell, today)}`;
    if (await write((writer) => addLeftovers(writer, source.id, { ...cell, servings }), { undoMessage })) onClose();
  }

  return (
    <Sheet
      title="Cook extra for…"
      subtitle={getMealName(source)}
      footer={<Button label="Add leftovers" onPress={saveLeftovers} />}
    >
      <PlanCellPicker
        range={range}
        selectedCell={cell}
        isCellDisabled={(candidate) => !isInLeftoverRange(source, candidate)}
        onSelect={setChosenCell}
      />
      <ListCard>
        <ServingsRow title="Extra servings" value={servings} onChange={setServings} />
        <ListRow
          icon={ChefHat}
          title={formatCell(source, today)}
          subtitle={`Cook ${source.cookedServings + servings} servings instead of ${source.cookedServings}`}
        />
        <ListRow
          icon={Refrigerator}
          title={formatCell(cell, today)}
          subtitle={`${formatCount(servings, 'serving')} of leftovers, ${remark}`}
          maxSubtitleLines={3}
        />
      </ListCard>
    </Sheet>
  );
}
