import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { tabAccessoryHeightAtom, useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { RestTimerBar } from './rest-timer-bar';
import { useRestTimer } from './stored-rest-timer';

/** Floats above the tab bar and leads back to the workout. Without a rest its height is 0. */
export function TabRestTimer() {
  const timer = useRestTimer();
  const offsets = useBottomOffsets();
  const setAccessoryHeight = useSetAtom(tabAccessoryHeightAtom);

  return (
    <View
      onLayout={(event) => setAccessoryHeight(event.nativeEvent.layout.height)}
      style={[styles.overlay, { bottom: offsets.accessory }]}
    >
      {timer && (
        <RestTimerBar
          timer={timer}
          size="small"
          actionLabel="Back to your workout"
          onPress={() => router.navigate({ pathname: '/workouts/[id]', params: { id: timer.sessionId } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 16, right: 16 },
});
