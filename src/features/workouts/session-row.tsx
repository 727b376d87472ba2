import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { LocalDate } from '@/domain/dates';
import type { WorkoutSession } from '@/domain/records';
import { formatExerciseNames, formatSessionTime } from '@/domain/training/workout-format';
import { WORKOUT_ICONS } from './workout-icons';

type Props = { session: WorkoutSession; today: LocalDate; onPress: () => void };

export function SessionRow({ session, today, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={WORKOUT_ICONS[session.kind]} area="workout" />
      <View style={styles.text}>
        <Text weight="bold" numberOfLines={2}>
          {session.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatSessionTime(session, today)}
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
