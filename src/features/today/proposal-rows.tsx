import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import type { Area } from '@/constants/colors';
import { formatDate } from '@/domain/date-format';
import { getMealName } from '@/domain/meal-plan/meals';
import type { DinnerOption, DisplacedDinner, ShortWorkout } from '@/domain/today/low-effort-day';
import { formatMissingCount } from '@/domain/today/meal-summary';
import { RecipeImage } from '@/features/photos/recipe-image';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';

const IMAGE_SIZE = 52;

export type SwitchProps = { isEnabled: boolean; onToggle: (isEnabled: boolean) => void };

export function ShortWorkoutRow({ nextSession, shortVersion, ...switchProps }: ShortWorkout & SwitchProps) {
  const { programDay, version } = nextSession;
  return (
    <ProposalRow
      image={<IconTile icon={WORKOUT_ICONS[programDay.kind]} area="workout" size={IMAGE_SIZE} />}
      area="workout"
      overline="Short workout"
      title={programDay.name}
      detail={`${shortVersion.durationMinutes} min instead of ${version.durationMinutes}`}
      {...switchProps}
    />
  );
}

export function QuickDinnerRow({ dinner, ...switchProps }: { dinner: DinnerOption } & SwitchProps) {
  const { recipe, missingCount, plannedMeal } = dinner;
  const facts = [`${recipe.prepMinutes} min`, formatMissingCount(missingCount)];
  if (plannedMeal) facts.push(`from ${formatDate(plannedMeal.date, 'weekday')}`);
  return (
    <ProposalRow
      image={<RecipeImage recipe={recipe} isOutlined style={styles.image} />}
      area="meal"
      overline="Quick dinner"
      title={recipe.name}
      detail={facts.join(' · ')}
      {...switchProps}
    />
  );
}

export function DisplacedDinnerRow({ meal, freeCell, isEnabled, onToggle }: DisplacedDinner & SwitchProps) {
  const isMoved = freeCell !== null && isEnabled;
  const outcome = isMoved ? `Moves to ${formatDate(freeCell.date, 'weekday')}` : 'Skipped today';
  const hasLeftovers = meal.cookedServings > meal.servings;
  return (
    <ProposalRow
      image={<RecipeImage recipe={meal.recipeSnapshot} isOutlined style={styles.image} />}
      area="meal"
      overline={freeCell ? 'Keep for later' : 'No free day ahead'}
      title={getMealName(meal)}
      detail={hasLeftovers ? `${outcome}, so its leftovers may need cooking` : outcome}
      isEnabled={isMoved}
      onToggle={freeCell ? onToggle : undefined}
    />
  );
}

type Props = Partial<SwitchProps> & { image: ReactNode; area: Area; overline: string; title: string; detail: string };

/** One part of an easier day, with the switch that leaves it out. */
function ProposalRow({ image, area, overline, title, detail, isEnabled = false, onToggle }: Props) {
  return (
    <View style={styles.row}>
      {image}
      <View accessible style={styles.text}>
        <Text variant="overline" color={isEnabled ? `${area}Accent` : 'textSecondary'}>
          {overline}
        </Text>
        <Text weight="bold" color={isEnabled ? 'text' : 'textSecondary'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      </View>
      {onToggle && <Toggle label={`${overline}: ${title}`} value={isEnabled} onChange={onToggle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  text: { flex: 1 },
});
