import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { DIET_TAG_LABELS } from '@/domain/labels';
import { omitImpliedTags } from '@/domain/recipes/diet';
import { formatMacros } from '@/domain/recipes/macro-format';
import { RecipeFacts } from '@/features/recipes/recipe-facts';
import { StatStrip } from '@/features/recipes/stat-strip';

const LONG_NAME_LENGTH = 32;

export function RecipeSummary({ recipe }: { recipe: Recipe }) {
  const { kcal, protein, carbs, fat } = formatMacros(recipe);
  const stats = [
    { value: kcal, label: 'kcal' },
    { value: `${protein} g`, label: 'protein' },
    { value: `${carbs} g`, label: 'carbs' },
    { value: `${fat} g`, label: 'fat' },
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.title}>
        <Text
          role="heading"
          variant={recipe.name.length > LONG_NAME_LENGTH ? 'heading' : 'headingLarge'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {recipe.name}
        </Text>
        <RecipeFacts recipe={recipe} />
      </View>
      {recipe.dietTags.length > 0 && (
        <View style={styles.tags}>
          {omitImpliedTags(recipe.dietTags).map((tag) => (
            <Badge key={tag} label={DIET_TAG_LABELS[tag]} tone="workout" size="small" />
          ))}
        </View>
      )}
      <StatStrip stats={stats} caption="Per serving" />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  title: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
