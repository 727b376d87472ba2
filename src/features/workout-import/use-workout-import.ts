import { getDocumentAsync } from 'expo-document-picker';
import { atom, useAtom } from 'jotai';
import { useRef, useState } from 'react';
import type { UnitSystem } from '@/api/generated/schema';
import { importSessions, undoLastImport } from '@/database/repositories/workout-imports';
import type { CsvOptions } from '@/domain/workout-import/csv-format';
import { AmbiguousDateError, CsvFileError } from '@/domain/workout-import/import-errors';
import { countSets } from '@/domain/workout-import/imported-sessions';
import { useAccount } from '@/hooks/use-account';
import { useProfile } from '@/hooks/use-profile';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/services/services-context';
import { buildImportPreview, type ImportPreview, type ImportSource } from './import-preview';

export const MAX_FILE_SIZE_MB = 25;

const DEFAULT_OPTIONS: Record<UnitSystem, CsvOptions> = {
  metric: { weightUnit: 'kg', distanceUnit: 'km' },
  imperial: { weightUnit: 'lb', distanceUnit: 'mi' },
};
const READ_ERROR_MESSAGE = 'That file did not open. Choose the CSV file just as your app exported it.';
const WRITE_ERROR_MESSAGE = 'That did not finish. Check that your phone has free space, then try again.';

type ImportState =
  | { step: 'start'; errorMessage?: string }
  | { step: 'dateOrder'; source: ImportSource; message: string }
  | { step: 'preview'; preview: ImportPreview; isUpdating?: boolean }
  | { step: 'finished'; sessionCount: number; setCount: number };

// Outlives the screen, so that returning to it during a write cannot start a second one.
const writingStateAtom = atom<{ step: 'writing'; title: string; fraction: number } | null>(null);

/** The steps of an import. No action rejects: an error returns to the first step with a message. */
export function useWorkoutImport() {
  const { store } = useAccount();
  const { files } = useServices();
  const { units } = useProfile();
  const today = useToday();
  const showToast = useToast();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const [writingState, setWritingState] = useAtom(writingStateAtom);
  const latestSourceRef = useRef<ImportSource>(null);

  function showError(error: unknown, defaultMessage: string): void {
    if (error instanceof CsvFileError) return setState({ step: 'start', errorMessage: error.message });
    console.error('Workout import was interrupted', error);
    setState({ step: 'start', errorMessage: defaultMessage });
  }

  function trackProgress(
    title: string,
    write: (onProgress: (fraction: number) => void) => Promise<void>
  ): Promise<void> {
    const showProgress = (fraction: number) => setWritingState({ step: 'writing', title, fraction });
    showProgress(0);
    return write(showProgress).finally(() => setWritingState(null));
  }

  async function showPreview(source: ImportSource): Promise<void> {
    latestSourceRef.current = source;
    try {
      const preview = await buildImportPreview(store.database, source);
      if (latestSourceRef.current === source) setState({ step: 'preview', preview });
    } catch (error) {
      if (error instanceof AmbiguousDateError) setState({ step: 'dateOrder', source, message: error.message });
      else showError(error, READ_ERROR_MESSAGE);
    }
  }

  async function previewPickedFile(): Promise<void> {
    // File providers disagree on the MIME type of a CSV file, so the picker filters none.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return;
    if ((asset.size ?? 0) > MAX_FILE_SIZE_MB * 1024 * 1024) {
      throw new CsvFileError(
        `This file is over ${MAX_FILE_SIZE_MB} MB. Split it into parts, each with the header row.`
      );
    }
    await showPreview({
      fileName: asset.name,
      text: await files.readText(asset.uri),
      options: { ...DEFAULT_OPTIONS[units], today },
    });
  }

  function chooseFile(): Promise<void> {
    return previewPickedFile().catch((error) => showError(error, READ_ERROR_MESSAGE));
  }

  function changeOptions(source: ImportSource, changedOptions: Partial<CsvOptions>): Promise<void> {
    const changedSource = { ...source, options: { ...source.options, ...changedOptions } };
    if (state.step === 'preview') {
      setState({ ...state, preview: { ...state.preview, source: changedSource }, isUpdating: true });
    }
    return showPreview(changedSource);
  }

  async function startImport({ source, newSessions }: ImportPreview): Promise<void> {
    try {
      await trackProgress('Importing your workouts', (onProgress) =>
        importSessions(store, { fileName: source.fileName, sessions: newSessions }, onProgress)
      );
      setState({ step: 'finished', sessionCount: newSessions.length, setCount: countSets(newSessions) });
    } catch (error) {
      showError(error, WRITE_ERROR_MESSAGE);
    }
  }

  async function undoImport(): Promise<void> {
    try {
      await trackProgress('Undoing the import', (onProgress) => undoLastImport(store, onProgress));
      setState({ step: 'start' });
      showToast({ message: 'Import undone' });
    } catch (error) {
      showError(error, WRITE_ERROR_MESSAGE);
    }
  }

  return { state: writingState ?? state, chooseFile, changeOptions, startImport, undoImport };
}
