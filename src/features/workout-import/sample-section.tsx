import { findLast, firstBy } from 'remeda';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { formatCount } from '@/domain/numbers';
import { formatSet } from '@/domain/training/measure-format';
import type { ImportedSession } from '@/domain/workout-import/imported-sessions';
import { useProfile } from '@/hooks/use-profile';

const SAMPLE_EXERCISE_COUNT = 3;

/** Shows the heaviest set of a few exercises, so that a wrong unit is noticed before the import. */
export function SampleSection({ sessions }: { sessions: ImportedSession[] }) {
  const { units } = useProfile();
  const sampleSession = findLast(sessions, ({ sets }) => sets.some((set) => set.weightKg)) ?? sessions.at(-1);

  return (
    <Section title="From your file">
      <ListCard>
        {sampleSession?.plannedExercises.slice(0, SAMPLE_EXERCISE_COUNT).map(({ exercise, sets }) => {
          const exerciseSets = sampleSession.sets.filter((set) => set.exercise === exercise);
          const heaviestSet = firstBy(exerciseSets, [({ weightKg }) => weightKg ?? 0, 'desc']);
          return (
            <ListRow
              key={exercise}
              title={exercise}
              subtitle={formatCount(sets, 'set')}
              trailing={heaviestSet && <Badge tone="workout" label={formatSet(heaviestSet, units)} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
