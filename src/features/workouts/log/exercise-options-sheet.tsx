import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { measureTypeValues, type MeasureType } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { ChipSelect } from '@/components/chip-select';
import { LabelledField } from '@/components/form/labelled-field';
import { ListRow } from '@/components/list-row';
import { buildOptions } from '@/components/options';
import { Sheet } from '@/components/sheets/sheet';
import type { WorkoutSession } from '@/domain/records';
import { findExercise } from '@/domain/training/exercise-library';
import { listSavedSets, type LoggedExercise } from '@/domain/training/logged-exercises';
import { formatSet } from '@/domain/training/measure-format';
import { canShowSets, MEASURE_TYPE_LABELS } from '@/domain/training/set-fields';
import type { SetMeasures } from '@/domain/training/set-measures';
import { useProfile } from '@/hooks/use-profile';

export type ExerciseOption = 'history' | 'warmup' | 'replace' | 'reorder' | 'remove';

type Props = {
  session: WorkoutSession;
  exercise: LoggedExercise;
  previousBest: SetMeasures | null;
  onChoose: (option: ExerciseOption) => void;
  onChangeMeasureType: (measureType: MeasureType) => void;
};

export function ExerciseOptionsSheet({ session, exercise, previousBest, onChoose, onChangeMeasureType }: Props) {
  const name = exercise.exercise;
  const { units } = useProfile();
  const measureTypes = measureTypeValues.filter((measureType) => canShowSets(measureType, listSavedSets(exercise)));

  return (
    <Sheet title={name} subtitle={findExercise(name)?.cue}>
      <ListCard>
        {previousBest && (
          <ListRow
            icon={ListChecks}
            area="workout"
            title="Recent sets"
            subtitle={`Previous best: ${formatSet(previousBest, units)}`}
            onPress={() => onChoose('history')}
          />
        )}
        <ListRow
          icon={Sunrise}
          area="workout"
          title="Add a warm-up set"
          trailing={false}
          onPress={() => onChoose('warmup')}
        />
        <ListRow icon={ArrowLeftRight} area="workout" title="Replace exercise" onPress={() => onChoose('replace')} />
        {session.plannedExercises.length > 1 && (
          <ListRow icon={ArrowUpDown} area="workout" title="Reorder exercises" onPress={() => onChoose('reorder')} />
        )}
        <ListRow
          icon={Trash}
          title="Remove exercise"
          isDestructive
          trailing={false}
          onPress={() => onChoose('remove')}
        />
      </ListCard>
      {measureTypes.length > 1 && (
        <LabelledField label="What to log">
          <ChipSelect
            label="What to log"
            options={buildOptions(measureTypes, MEASURE_TYPE_LABELS)}
            value={exercise.measureType}
            onChange={onChangeMeasureType}
          />
        </LabelledField>
      )}
    </Sheet>
  );
}
