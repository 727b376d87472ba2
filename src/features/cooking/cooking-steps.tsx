import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS } from '@/constants/layout';
import type { Meal } from '@/domain/meal-plan/meals';
import { createThemedStyles } from '@/hooks/use-colors';
import { useOptimisticToggle } from '@/hooks/use-optimistic-toggle';
import { useTickedSteps } from './use-ticked-steps';

export function CookingSteps({ meal, steps }: { meal: Meal; steps: string[] }) {
  const { isTicked, saveTick } = useTickedSteps(meal);
  const tickedCount = steps.filter((_, index) => isTicked(index)).length;
  const currentIndex = steps.findIndex((_, index) => !isTicked(index));

  return (
    <Section
      title="Steps"
      trailing={
        <Text variant="bodySmall" color="textSecondary" isTabular>
          {tickedCount === 0 ? 'Tap to tick off' : `${tickedCount} of ${steps.length}`}
        </Text>
      }
    >
      {steps.map((text, index) => (
        <StepCard
          key={index}
          number={index + 1}
          text={text}
          isCurrent={index === currentIndex}
          isStoredAsTicked={isTicked(index)}
          onTick={(value) => saveTick(index, value)}
        />
      ))}
    </Section>
  );
}

type StepProps = {
  number: number;
  text: string;
  isCurrent: boolean;
  isStoredAsTicked: boolean;
  onTick: (isTicked: boolean) => Promise<boolean>;
};

function StepCard({ number, text, isCurrent, isStoredAsTicked, onTick }: StepProps) {
  const styles = useStyles();
  const [isTicked, toggleTick] = useOptimisticToggle(isStoredAsTicked, onTick);

  return (
    <Touchable role="checkbox" aria-checked={isTicked} aria-label={`Step ${number}: ${text}`} onPress={toggleTick}>
      <Card isPadded style={[styles.card, isTicked && styles.tickedCard]}>
        <View style={[styles.marker, isCurrent && styles.currentMarker, isTicked && styles.tickedMarker]}>
          {isTicked ? (
            <Icon icon={Check} size={18} color="workoutAccent" />
          ) : (
            <Text weight="black" color={isCurrent ? 'onPrimary' : 'mealAccent'} maxFontSizeMultiplier={1.3}>
              {number}
            </Text>
          )}
        </View>
        <Text variant="headingSmall" weight="medium" color={isTicked ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  tickedCard: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.mealTint,
  },
  currentMarker: { backgroundColor: colors.primary },
  tickedMarker: { backgroundColor: colors.workoutTint },
  text: { flex: 1, paddingTop: 2, lineHeight: 28 },
}));
