import { View } from 'react-native';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';

export function RecipeSteps({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Steps" style={styles.section}>
      <Text role="heading" variant="headingSmall">
        Steps
      </Text>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="bodySmall" weight="black" color="mealAccent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 12 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.mealTint,
  },
  text: { flex: 1, paddingTop: 3 },
}));
