import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MAX_FONT_SCALES } from '@/constants/typography';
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
      <View style={styles.header}>
        <Text
          variant="overline"
          color="mealAccent"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}
          style={styles.day}
        >
          {formatRelativeDate(entry.date, today, 'weekday')}
        </Text>
        {onReplace && (
          <IconButton
            label={`Replace ${formatCell(entry, today)}`}
            icon={RefreshCw}
            iconSize={18}
            onPress={onReplace}
          />
        )}
      </View>
      {onOpen ? (
        <Touchable onPress={onOpen} style={styles.fill}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flexGrow: 1 },
  header: { minHeight: 36, flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  day: { flex: 1, marginRight: -10 },
  cover: { aspectRatio: 1.6, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  details: { flexGrow: 1, gap: 2, padding: 10, paddingBottom: 4 },
  name: { lineHeight: 19 },
  caption: { paddingHorizontal: 10, paddingBottom: 10 },
}));
