import { StyleSheet, View } from 'react-native';
import { useSheet } from '@/components/sheets/use-sheet';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { RestDurationSheet } from './rest-duration-sheet';
import { RestTimerBar } from './rest-timer-bar';
import { useRestTimer } from './stored-rest-timer';

/** Floats at the bottom of the log, where a tap on the countdown adjusts the length of a rest. */
export function LogRestTimer() {
  const timer = useRestTimer();
  const offsets = useBottomOffsets();
  const openSheet = useSheet();
  if (!timer) return null;

  return (
    <View style={[styles.overlay, { bottom: offsets.tabBar }]}>
      <RestTimerBar
        timer={timer}
        size="regular"
        actionLabel="Change the length"
        onPress={() => void openSheet(() => <RestDurationSheet />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 12, right: 12 },
});
