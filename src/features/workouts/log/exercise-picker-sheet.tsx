import { useState } from 'react';
import { sortBy } from 'remeda';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { ChipScrollView } from '@/components/chip-scroll-view';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheets/sheet';
import { ListSkeleton } from '@/components/skeleton';
import { listUsedExercises } from '@/database/repositories/exercise-history';
import { formatCount } from '@/domain/numbers';
import { buildExerciseGroups, findInitialGroupIndex, searchExercises } from '@/domain/training/exercise-search';
import type { ExerciseChoice } from '@/domain/training/logged-exercises';
import { useStoreQuery } from '@/hooks/use-store-query';
import { ExerciseChoiceRow } from './exercise-choice-row';
import { useExerciseNames } from './use-exercise-names';

const MAX_ROW_COUNT = 40;

type Props = {
  subtitle?: string;
  sessionId: string;
  /** With it the sheet opens on this exercise's category and one tap picks. Without it, it collects several. */
  replacedName?: string;
  onPick: (choices: ExerciseChoice[]) => void;
};

export function ExercisePickerSheet({ subtitle, sessionId, replacedName, onPick }: Props) {
  const recentChoices = useStoreQuery({
    key: ['usedExercises'],
    topics: ['workoutSession', 'setEntry'],
    read: listUsedExercises,
  });
  const usedNames = useExerciseNames(sessionId);
  const [searchText, setSearchText] = useState('');
  const [selectedGroupIndex, setSelectedGroupIndex] = useState<number>();
  const [selection, setSelection] = useState<ExerciseChoice[]>([]);

  const groups = buildExerciseGroups(recentChoices ?? []);
  const isMultiple = replacedName === undefined;
  const groupIndex = selectedGroupIndex ?? findInitialGroupIndex(groups, usedNames, replacedName);
  const isSearching = searchText.trim() !== '';
  const groupChoices = sortBy(groups[groupIndex]?.choices ?? [], ({ exercise }) => usedNames.includes(exercise));
  const choices = isSearching ? searchExercises(groups, searchText) : groupChoices;

  function selectGroup(index: number): void {
    setSelectedGroupIndex(index);
    setSearchText('');
  }

  function toggleChoice(choice: ExerciseChoice): void {
    const otherChoices = selection.filter(({ exercise }) => exercise !== choice.exercise);
    setSelection(otherChoices.length < selection.length ? otherChoices : [...selection, choice]);
  }

  const header = (
    <>
      <SearchField label="Search or name your own" value={searchText} onChange={setSearchText} />
      <ChipScrollView>
        {groups.map(({ label }, index) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={!isSearching && index === groupIndex}
            onPress={() => selectGroup(index)}
          />
        ))}
      </ChipScrollView>
    </>
  );
  const addLabel = selection.length > 0 ? `Add ${formatCount(selection.length, 'exercise')}` : 'Choose exercises';
  const footer = isMultiple && (
    <Button label={addLabel} disabled={selection.length === 0} onPress={() => onPick(selection)} />
  );

  return (
    <Sheet
      title={isMultiple ? 'Add exercises' : 'Replace exercise'}
      subtitle={subtitle}
      isTall
      header={header}
      footer={footer}
    >
      {recentChoices ? (
        <ListCard>
          {choices.slice(0, MAX_ROW_COUNT).map((choice) => (
            <ExerciseChoiceRow
              key={choice.exercise}
              choice={choice}
              role={isMultiple ? 'checkbox' : 'button'}
              isSelected={selection.some(({ exercise }) => exercise === choice.exercise)}
              isInWorkout={usedNames.includes(choice.exercise)}
              onPress={() => (isMultiple ? toggleChoice(choice) : onPick([choice]))}
            />
          ))}
        </ListCard>
      ) : (
        <ListSkeleton rowCount={6} />
      )}
    </Sheet>
  );
}
