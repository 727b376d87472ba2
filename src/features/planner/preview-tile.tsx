import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatRelativeDate } from '@/domain/date-format';
import { formatCell } from '@/domain/meal-plan/cells';
import { getMealName } from '@/domain/meal-plan/meals';
import { formatMacros } from '@/domain/recipes/macro-format';
import type { PlanEntry } from '@/domain/records';
import { RecipeImage } from '@/features/photos/recipe-image';
import { createThemedStyles } from '@/hooks/use-colors';
import { useToday } from '@/hooks/use-today';

export type PreviewItem = { entry: PlanEntry; caption: string; onOpen?: () => void; onReplace?: () => void };

export function PreviewTile({ entry, caption, onOpen, onReplace }: PreviewItem) {
  const styles = useStyles();
  const today = useToday();
  const recipe = entry.recipeSnapshot;

  const content = (
    <>
      <RecipeImage recipe={recipe} style={styles.cover} />
      <View style={styles.details}>
        <Text variant="overline" color="mealAccent">
          {formatRelativeDate(entry.date, today, 'weekday')}
        </Text>
        <Text weight="black" numberOfLines={3} style={styles.name}>
          {getMealName(entry)}
        </Text>
        {recipe && (
          <Text variant="caption" color="textSecondary">
            {`${recipe.prepMinutes} min · ${formatMacros(recipe).kcal} kcal`}
          </Text>
        )}
      </View>
      <Text variant="caption" weight="bold" color="workoutAccent" numberOfLines={3} style={styles.caption}>
        {caption}
      </Text>
    </>
  );

  return (
    <Card role="listitem" style={styles.fill}>
      {onOpen ? (
        <Touchable onPress={onOpen} style={styles.fill}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {onReplace && (
        <Button
          label={`Replace ${formatCell(entry, today)}`}
          icon={RefreshCw}
          isIconOnly
          variant="outline"
          size="small"
          onPress={onReplace}
          style={styles.replace}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flexGrow: 1 },
  cover: { aspectRatio: 1.6, borderBottomWidth: 1, borderColor: colors.border },
  details: { flexGrow: 1, gap: 2, padding: 10, paddingBottom: 4 },
  name: { lineHeight: 19 },
  caption: { paddingHorizontal: 10, paddingBottom: 10 },
  replace: { position: 'absolute', top: 4, right: 4 },
}));
