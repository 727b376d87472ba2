import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { findExercise } from '@/domain/training/exercise-library';
import { EQUIPMENT_LABELS } from '@/domain/training/exercises/exercise';
import type { ExerciseChoice } from '@/domain/training/logged-exercises';
import { MEASURE_TYPE_LABELS } from '@/domain/training/set-fields';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = {
  choice: ExerciseChoice;
  role: 'button' | 'checkbox';
  isSelected: boolean;
  isInWorkout: boolean;
  onPress: () => void;
};

export function ExerciseChoiceRow({ choice, role, isSelected, isInWorkout, onPress }: Props) {
  const styles = useStyles();
  const exercise = findExercise(choice.exercise);
  const equipmentLabel = exercise ? EQUIPMENT_LABELS[exercise.equipment] : 'Your own exercise';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      disabled={isInWorkout}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected, isInWorkout && styles.unavailable]}
    >
      <View style={styles.text}>
        <Text weight="bold">{choice.exercise}</Text>
        <Text variant="caption" weight="bold" color="workoutAccent">
          {isInWorkout ? 'Already in this workout' : `${equipmentLabel} · ${MEASURE_TYPE_LABELS[choice.measureType]}`}
        </Text>
        {exercise && !isInWorkout && (
          <Text variant="bodySmall" color="textSecondary">
            {exercise.cue}
          </Text>
        )}
      </View>
      {!isInWorkout && <Icon icon={isSelected ? Check : Plus} color={isSelected ? 'workoutAccent' : 'text'} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  selected: { backgroundColor: colors.workoutTint },
  unavailable: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 1 },
}));
