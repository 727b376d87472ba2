import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatMacros } from '@/domain/recipes/macro-format';
import { RecipeImage } from '@/features/photos/recipe-image';
import { FavouriteButton } from './favourite-button';
import { RecipeFacts } from './recipe-facts';

type Props = { recipe: Recipe; isFavourite: boolean; onPress: (recipe: Recipe) => void };

export function RecipeRow({ recipe, isFavourite, onPress }: Props) {
  const { kcal, protein, carbs, fat } = formatMacros(recipe);

  return (
    <Card role="listitem">
      <Touchable
        aria-label={`${recipe.name}, ${recipe.prepMinutes} min, ${kcal} kcal, protein ${protein} g, carbs ${carbs} g, fat ${fat} g`}
        onPress={() => onPress(recipe)}
        style={styles.row}
      >
        <RecipeImage recipe={recipe} isOutlined style={styles.thumbnail} />
        <View style={styles.details}>
          <Text variant="bodyLarge" weight="black" numberOfLines={2} style={styles.name}>
            {recipe.name}
          </Text>
          <RecipeFacts recipe={recipe} />
          <View style={styles.macros}>
            <Badge label={`${kcal} kcal`} size="small" />
            <Text variant="caption" weight="bold" color="textSecondary">
              {`P ${protein} · C ${carbs} · F ${fat} g`}
            </Text>
          </View>
        </View>
      </Touchable>
      <FavouriteButton recipe={recipe} isFavourite={isFavourite} style={styles.favourite} />
    </Card>
  );
}

export function RecipeRowsSkeleton() {
  return (
    <Skeleton>
      {range(0, 5).map((index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width="25%" height={82} />
          <View style={styles.details}>
            <SkeletonBlock width="65%" height={22} />
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="80%" height={20} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  thumbnail: { width: '25%', aspectRatio: 1 },
  details: { flex: 1, gap: 4 },
  name: { marginRight: 32, lineHeight: 21 },
  macros: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  favourite: { position: 'absolute', top: 0, right: 0 },
});
