import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { navigateBack } from '@/components/screens/navigate-back';
import { useSheet } from '@/components/sheets/use-sheet';
import { addPlanEntry } from '@/database/repositories/plan-entries';
import { formatCell } from '@/domain/meal-plan/cells';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { PlanCellSheet } from '@/features/plan-entries/plan-cell-sheet';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

type Props = { recipe: Recipe; servings: number; cell: PlanCell; onCellChange: (cell: PlanCell) => void };

export function AddToPlanBar({ recipe, servings, cell, onCellChange }: Props) {
  const today = useToday();
  const write = useWrite();
  const openSheet = useSheet();

  async function selectCell(): Promise<void> {
    const selectedCell = await openSheet<PlanCell>((close) => (
      <PlanCellSheet title="Which day and meal?" subtitle={recipe.name} selectedCell={cell} onSelect={close} />
    ));
    if (selectedCell) onCellChange(selectedCell);
  }

  async function addToPlan(): Promise<void> {
    // The default would otherwise advance to the next free cell while the screen closes.
    onCellChange(cell);
    const isSaved = await write((writer) => addPlanEntry(writer, { ...cell, recipe, servings }), {
      undoMessage: `Added to ${formatCell(cell, today)}`,
    });
    if (isSaved) navigateBack();
  }

  return (
    <View style={styles.bar}>
      <Button
        label={formatCell(cell, today, 'shortWeekday')}
        aria-label={`Day and meal: ${formatCell(cell, today)}`}
        variant="outline"
        trailingIcon={ChevronDown}
        onPress={() => void selectCell()}
        style={styles.button}
      />
      <Button label="Add to plan" onPress={addToPlan} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
