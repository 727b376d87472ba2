import { useSheet } from '@/components/sheets/use-sheet';
import { capitaliseName } from '@/domain/names';
import { formatClockDuration } from '@/domain/training/measure-format';
import { formatRowName, type SetRow } from '@/domain/training/set-rows';
import { updateRunningTimer } from '@/features/rest-timer/stored-rest-timer';
import { useWrite } from '@/hooks/use-write';
import { StopwatchSheet } from './stopwatch-sheet';
import type { SetRowActions } from './use-set-rows';

/** Returns the function that ends any rest, times a row's set and saves it. */
export function useStopwatch(exerciseName: string, actions: SetRowActions): (row: SetRow) => Promise<void> {
  const openSheet = useSheet();
  const write = useWrite();

  function saveDuration(row: SetRow, durationSec: number): void {
    actions.changeText(row, 'durationSec', formatClockDuration(durationSec));
    const areOtherFieldsValid = row.errors.every(({ field }) => field === 'durationSec');
    if (areOtherFieldsValid) void actions.saveRow({ ...row, values: { ...row.values, durationSec } });
  }

  return (row) => {
    void write((writer) => updateRunningTimer(writer, () => null));
    return openSheet((close) => (
      <StopwatchSheet
        title={exerciseName}
        subtitle={capitaliseName(formatRowName(row))}
        openedAt={Date.now()}
        targetSec={row.values.durationSec}
        onStop={(durationSec) => {
          saveDuration(row, durationSec);
          close();
        }}
      />
    ));
  };
}
