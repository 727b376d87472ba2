import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { UnitSystem } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import type { PersonalBest } from '@/database/repositories/personal-bests';
import { formatRoundedWeight, formatSet } from '@/domain/training/measure-format';
import { calculateOneRepMax } from '@/domain/training/set-metrics';
import { useProfile } from '@/hooks/use-profile';

function describePersonalBest({ set, previousBest }: PersonalBest, units: UnitSystem): string {
  const oneRepMaxKg = calculateOneRepMax(set);
  const previousText = `Before: ${formatSet(previousBest, units)}`;
  return oneRepMaxKg > 0 ? `Estimated 1RM ${formatRoundedWeight(oneRepMaxKg, units)}\n${previousText}` : previousText;
}

export function PersonalBests({ personalBests }: { personalBests: PersonalBest[] }) {
  const { units } = useProfile();
  return (
    <Section title="Personal bests" icon={TrendingUp} area="workout">
      <ListCard>
        {personalBests.map((personalBest) => (
          <ListRow
            key={personalBest.set.id}
            title={personalBest.set.exercise}
            subtitle={describePersonalBest(personalBest, units)}
            trailing={<Badge label={formatSet(personalBest.set, units)} tone="workout" />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
