import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { editExercises } from '@/database/repositories/logged-exercises';
import { moveExercise } from '@/domain/training/exercise-edits';
import { useWrite } from '@/hooks/use-write';
import { useExerciseNames } from './use-exercise-names';

export function ExerciseOrderSheet({ sessionId, onClose }: { sessionId: string; onClose: () => void }) {
  const names = useExerciseNames(sessionId);
  const write = useWrite();

  function saveMove(name: string, offset: -1 | 1): void {
    void write((writer) => editExercises(writer, sessionId, (exercises) => moveExercise(exercises, name, offset)));
  }

  return (
    <Sheet title="Reorder exercises" footer={<Button label="Done" onPress={onClose} />}>
      <ListCard>
        {names.map((name, index) => (
          <ListRow
            key={name}
            title={name}
            trailing={
              <View style={styles.arrows}>
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onPress={() => saveMove(name, -1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${name} down`}
                  disabled={index === names.length - 1}
                  onPress={() => saveMove(name, 1)}
                />
              </View>
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', marginRight: -8 },
});
