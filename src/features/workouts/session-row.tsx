import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { LocalDate } from '@/domain/dates';
import type { WorkoutSession } from '@/domain/records';
import { formatDistance } from '@/domain/training/measure-format';
import { formatExerciseNames, formatSessionTime } from '@/domain/training/workout-format';
import { useProfile } from '@/hooks/use-profile';
import { WORKOUT_ICONS } from './workout-icons';

const NO_BREAK_SPACE = '\u00A0';

type Props = { session: WorkoutSession; today: LocalDate; distanceM?: number; onPress: () => void };

export function SessionRow({ session, today, distanceM = 0, onPress }: Props) {
  const { units } = useProfile();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={WORKOUT_ICONS[session.kind]} area="workout" />
      <View style={styles.text}>
        <Text weight="bold" numberOfLines={2}>
          {session.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatSessionTime(session, today)}
          {distanceM > 0 && ` · ${formatDistance(distanceM, units).replace(' ', NO_BREAK_SPACE)}`}
        </Text>
        {session.kind === 'strength' && session.plannedExercises.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatExerciseNames(session)}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  text: { flex: 1 },
});
