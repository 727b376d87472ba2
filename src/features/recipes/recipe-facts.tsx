import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { CUISINE_LABELS } from '@/domain/labels';

/** Shows "20 min · Italian". */
export function RecipeFacts({ recipe }: { recipe: Recipe }) {
  const facts = [`${recipe.prepMinutes} min`];
  if (recipe.cuisine !== 'other') facts.push(CUISINE_LABELS[recipe.cuisine]);
  if (recipe.ownerId !== null) facts.push('My recipe');

  return (
    <View style={styles.row}>
      <Icon icon={Timer} size={15} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {facts.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
