import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { PagedListCard } from '@/components/paged-list-card';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { ExerciseListing } from '@/database/repositories/exercise-progress';
import { formatRelativeDate } from '@/domain/date-format';
import { normaliseExerciseName } from '@/domain/training/exercise-library';
import { createThemedStyles } from '@/hooks/use-colors';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useToday } from '@/hooks/use-today';

type Props = { exercises: ExerciseListing[]; value: string; onChange: (name: string) => void };

export function ExerciseSelect({ exercises, value, onChange }: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const openSheet = useSheet();

  function openExercises(): void {
    void openSheet((close) => (
      <LoggedExercisesSheet
        exercises={exercises}
        value={value}
        onChange={(name) => {
          onChange(name);
          close();
        }}
      />
    ));
  }

  return (
    <Touchable aria-label={`Exercise: ${value}`} onPress={openExercises} style={styles.select}>
      <Text
        variant={isNarrow ? 'caption' : 'bodySmall'}
        weight="bold"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        style={styles.name}
      >
        {value}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

function LoggedExercisesSheet({ exercises, value, onChange }: Props) {
  const today = useToday();
  const [query, setQuery] = useState('');
  const queryWords = normaliseExerciseName(query).split(' ');
  const matches = exercises.filter(({ name }) =>
    queryWords.every((word) => normaliseExerciseName(name).includes(word))
  );

  return (
    <Sheet
      title="Your exercises"
      isTall
      header={<SearchField label="Search exercises" value={query} onChange={setQuery} />}
    >
      {matches.length === 0 ? (
        <EmptyState
          illustration="workout"
          title="No exercises match"
          message="This list holds the ones that you have logged."
        >
          <Button label="Show all exercises" variant="outline" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <PagedListCard
          items={matches}
          initialCount={20}
          renderItem={({ name, lastDate }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`Last logged: ${formatRelativeDate(lastDate, today, 'dayMonthYear')}`}
              icon={Dumbbell}
              area="workout"
              trailing={name === value && <Icon icon={Check} color="workoutAccent" />}
              onPress={() => onChange(name)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  select: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1, lineHeight: 16 },
}));
