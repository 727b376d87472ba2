import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { LocalDate } from '@/domain/dates';
import { MEAL_STATUS_LABELS } from '@/domain/labels';
import { formatCell } from '@/domain/meal-plan/cells';
import { isCounted } from '@/domain/meal-plan/daily-totals';
import { getMealName, isEatenAtHome, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import { RecipeImage } from '@/features/photos/recipe-image';
import { createThemedStyles } from '@/hooks/use-colors';

export const TILE_HEIGHT = 66;

const STATUS_ICONS = { done: Check, skipped: SkipForward, eaten_out: Store };

type MealTileProps = { meal: Meal; today: LocalDate; onPress: (meal: Meal) => unknown };

export function MealTile({ meal, today, onPress }: MealTileProps) {
  const styles = useStyles();
  const labelParts = [
    getMealName(meal),
    formatCell(meal, today),
    meal.isLeftovers && 'Leftovers',
    meal.status !== 'planned' && MEAL_STATUS_LABELS[meal.status],
    !isCounted(meal) && 'not counted',
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={() => onPress(meal)} style={styles.tile}>
      <View style={styles.picture}>
        <RecipeImage
          recipe={meal.recipeSnapshot}
          isOutlined
          style={[styles.image, !isEatenAtHome(meal) && styles.faded]}
        />
        {meal.status !== 'planned' && (
          <View style={styles.status}>
            <Icon
              icon={STATUS_ICONS[meal.status]}
              size={14}
              color={meal.status === 'done' ? 'workoutAccent' : 'text'}
            />
          </View>
        )}
        {meal.isLeftovers && (
          <View style={styles.leftovers}>
            <Text
              variant="caption"
              weight="bold"
              color="onTabBar"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              Leftovers
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" weight="bold" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
        {getMealName(meal)}
      </Text>
      {!isCounted(meal) && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          not counted
        </Text>
      )}
    </Touchable>
  );
}

type EmptyTileProps = { cell: PlanCell; today: LocalDate; onPress: (cell: PlanCell) => unknown };

export function EmptyTile({ cell, today, onPress }: EmptyTileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Add to ${formatCell(cell, today)}`} onPress={() => onPress(cell)} style={styles.empty}>
      <Icon icon={Plus} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The background keeps the name readable while the tile is dragged over others.
  tile: { borderRadius: RADIUS.input, backgroundColor: colors.background },
  picture: { marginBottom: 3 },
  image: { height: TILE_HEIGHT },
  faded: { opacity: 0.4 },
  status: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 3,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  leftovers: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderBottomLeftRadius: RADIUS.input,
    borderBottomRightRadius: RADIUS.input,
    backgroundColor: colors.tabBar,
  },
  empty: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderMuted,
  },
}));
