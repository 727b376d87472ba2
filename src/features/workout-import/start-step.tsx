import FileUp from 'lucide-react-native/icons/file-up';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ErrorMessage } from '@/components/form/error-message';
import { ListRow } from '@/components/list-row';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Section } from '@/components/section';
import { useConfirm } from '@/components/sheets/use-confirm';
import { LAST_IMPORT } from '@/database/repositories/workout-imports';
import { formatCount } from '@/domain/numbers';
import { useLocalValue } from '@/hooks/use-local-value';
import { MAX_FILE_SIZE_MB } from './use-workout-import';

const UNDO_QUESTION = {
  title: 'Undo this import?',
  message: 'Its workouts leave your history, except any that you have edited. You can import the file again later.',
  confirmLabel: 'Undo import',
  cancelLabel: 'Keep workouts',
};

type Props = { errorMessage?: string; onChooseFile: () => Promise<void>; onUndo: () => Promise<void> };

export function StartStep({ errorMessage, onChooseFile, onUndo }: Props) {
  const lastImport = useLocalValue(LAST_IMPORT);
  const confirm = useConfirm();

  async function confirmUndo(): Promise<void> {
    if (await confirm(UNDO_QUESTION)) await onUndo();
  }

  return (
    <StackScrollView
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button label="Choose a CSV file" icon={FileUp} onPress={onChooseFile} />
        </>
      }
    >
      <EmptyState
        illustration="workout"
        title="Bring your history"
        message={`Choose an export of up to ${MAX_FILE_SIZE_MB} MB. You see a preview before anything is added.`}
      />
      {lastImport && (
        <Section title="Last import">
          <ListCard>
            <ListRow
              title={formatCount(lastImport.sessionIds.length, 'workout')}
              subtitle={lastImport.fileName}
              trailing={<Button label="Undo" variant="outline" size="small" onPress={confirmUndo} />}
            />
          </ListCard>
        </Section>
      )}
      <Section title="Where to export">
        <ListCard>
          <ListRow title="Strong" subtitle="Profile › Settings › Export Workouts" />
          <ListRow title="Hevy" subtitle="Profile › Settings › Export & Import Data" />
          <ListRow title="FitNotes" subtitle="Settings › Spreadsheet Export" />
        </ListCard>
      </Section>
    </StackScrollView>
  );
}
