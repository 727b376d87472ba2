import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { Meal } from '@/domain/meal-plan/meals';
import { createThemedStyles } from '@/hooks/use-colors';
import { useOptimisticToggle } from '@/hooks/use-optimistic-toggle';
import { useCheckedSteps } from './use-checked-steps';

export function CookingSteps({ meal, steps }: { meal: Meal; steps: string[] }) {
  const { isChecked, saveChecked } = useCheckedSteps(meal);
  const checkedCount = steps.filter((_, index) => isChecked(index)).length;
  const currentIndex = steps.findIndex((_, index) => !isChecked(index));

  return (
    <Section
      title="Steps"
      trailing={
        <Text variant="bodySmall" color="textSecondary" isTabular>
          {checkedCount === 0 ? 'Tap to tick off' : `${checkedCount} of ${steps.length} done`}
        </Text>
      }
    >
      {steps.map((text, index) => (
        <StepCard
          key={index}
          number={index + 1}
          text={text}
          isCurrent={index === currentIndex}
          isStoredAsChecked={isChecked(index)}
          onChange={(value) => saveChecked(index, value)}
        />
      ))}
    </Section>
  );
}

type StepProps = {
  number: number;
  text: string;
  isCurrent: boolean;
  isStoredAsChecked: boolean;
  onChange: (isChecked: boolean) => Promise<boolean>;
};

function StepCard({ number, text, isCurrent, isStoredAsChecked, onChange }: StepProps) {
  const styles = useStyles();
  const [isChecked, toggleChecked] = useOptimisticToggle(isStoredAsChecked, onChange);

  return (
    <Touchable role="checkbox" aria-checked={isChecked} aria-label={`Step ${number}: ${text}`} onPress={toggleChecked}>
      <Card isPadded style={[styles.card, isChecked && styles.checkedCard]}>
        <View style={[styles.marker, isCurrent && styles.currentMarker, isChecked && styles.checkedMarker]}>
          {isChecked ? (
            <Icon icon={Check} size={18} color="workoutAccent" />
          ) : (
            <Text
              weight="black"
              color={isCurrent ? 'onPrimary' : 'mealAccent'}
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            >
              {number}
            </Text>
          )}
        </View>
        <Text variant="headingSmall" weight="medium" color={isChecked ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  checkedCard: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.mealTint,
  },
  currentMarker: { backgroundColor: colors.primary },
  checkedMarker: { backgroundColor: colors.workoutTint },
  text: { flex: 1, paddingTop: 2, lineHeight: 28 },
}));
