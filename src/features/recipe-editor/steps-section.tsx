import { useStore } from '@tanstack/react-form';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/badge';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createRows, replaceItem, type DraftRow } from '@/domain/recipes/draft-rows';
import { findStepTextError, splitLines } from '@/domain/recipes/recipe-lines';
import { LineField } from './line-field';
import { ListSection } from './list-section';
import type { EditorScrollRef } from './reorder-list';
import { StepSheet } from './step-sheet';
import type { RecipeForm } from './use-recipe-form';
import { useRowRemoval } from './use-row-removal';

export function StepsSection({ form, scrollRef }: { form: RecipeForm; scrollRef: EditorScrollRef }) {
  const openSheet = useSheet();
  const rows = useStore(form.store, (state) => state.values.stepRows);
  const removeStep = useRowRemoval<string>((update) => form.setFieldValue('stepRows', update));

  function addSteps(text: string): void {
    form.setFieldValue('stepRows', (currentRows) => [...currentRows, ...createRows(splitLines(text))]);
  }

  async function editStep(row: DraftRow<string>, index: number): Promise<void> {
    const title = `Step ${index + 1}`;
    const step = await openSheet<string | null>((close) => <StepSheet title={title} step={row.item} onClose={close} />);
    if (step === null) removeStep(row, index, title);
    if (step) form.setFieldValue('stepRows', (currentRows) => replaceItem(currentRows, row.key, step));
  }

  function findError(text: string): string | undefined {
    return findStepTextError(text, rows.length);
  }

  return (
    <ListSection
      title="Steps"
      icon={ListOrdered}
      rows={rows}
      scrollRef={scrollRef}
      getLabel={(step) => step}
      onReorder={(reorderedRows) => form.setFieldValue('stepRows', reorderedRows)}
      renderRow={(row, index) => (
        <Touchable
          aria-label={`Step ${index + 1}: ${row.item}`}
          onPress={() => editStep(row, index)}
          style={styles.row}
        >
          <Badge label={String(index + 1)} />
          <Text style={styles.text}>{row.item}</Text>
        </Touchable>
      )}
    >
      <form.AppField name="stepText" validators={{ onDynamic: ({ value }) => findError(value) }}>
        {() => (
          <LineField
            itemName="step"
            placeholder="Type the next step, or paste the whole method"
            findError={findError}
            onAdd={addSteps}
          />
        )}
      </form.AppField>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 14 },
  text: { flex: 1 },
});
