import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorMessage } from '@/components/form/error-message';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { formatCount } from '@/domain/numbers';
import type { CsvOptions } from '@/domain/workout-import/csv-format';
import type { ImportPreview } from './import-preview';
import { ImportSummary } from './import-summary';
import { RejectedRowsSection } from './rejected-rows-section';
import { SampleSection } from './sample-section';
import { UnitsSection } from './units-section';

type Props = {
  preview: ImportPreview;
  isUpdating?: boolean;
  onChangeOptions: (options: Partial<CsvOptions>) => Promise<void>;
  onChooseFile: () => Promise<void>;
  onImport: () => Promise<void>;
};

export function PreviewStep({ preview, isUpdating, onChangeOptions, onChooseFile, onImport }: Props) {
  const { newSessions, rejectedRows, needsWeightUnit, needsDistanceUnit } = preview;
  const canImport = newSessions.length > 0;
  const isAlreadyImported = preview.sessions.length > 0 && !canImport;

  const footer = canImport ? (
    <Button label={`Import ${formatCount(newSessions.length, 'workout')}`} isLoading={isUpdating} onPress={onImport} />
  ) : (
    <Button label="Choose another file" onPress={onChooseFile} />
  );

  return (
    <StackScrollView footer={footer}>
      <ImportSummary preview={preview} />
      {preview.sessions.length === 0 && <ErrorMessage message="No row of this file can be imported." />}
      {isAlreadyImported && (
        <EmptyState
          illustration="progress"
          title="Nothing new to add"
          message="Every workout in this file was imported before."
        />
      )}
      {(needsWeightUnit || needsDistanceUnit) && !isAlreadyImported && (
        <UnitsSection preview={preview} onChange={onChangeOptions} />
      )}
      {canImport && <SampleSection sessions={newSessions} />}
      {rejectedRows.length > 0 && <RejectedRowsSection rows={rejectedRows} />}
      {canImport && <Button label="Choose another file" variant="plain" size="small" onPress={onChooseFile} />}
    </StackScrollView>
  );
}
