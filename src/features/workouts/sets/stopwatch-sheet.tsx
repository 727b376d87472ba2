import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { CountdownRing } from '@/components/countdown-ring';
import { Sheet } from '@/components/sheets/sheet';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatClockDuration } from '@/domain/training/measure-format';
import { MAX_DURATION_SEC } from '@/domain/training/set-limits';
import { useSecondClock } from '@/hooks/use-clock';

// Time to put the phone down and get into position.
const START_DELAY_SEC = 3;

type Props = {
  title: string;
  subtitle: string;
  openedAt: number;
  targetSec: number | null;
  onStop: (durationSec: number) => void;
};

/** Times one set. It signals `targetSec` and keeps counting. */
export function StopwatchSheet({ title, subtitle, openedAt, targetSec, onStop }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const elapsedSec = useSecondClock((now) => Math.floor((now.getTime() - openedAt) / 1000) - START_DELAY_SEC);
  const isStarted = elapsedSec >= 0;
  const isTargetReached = targetSec !== null && elapsedSec >= targetSec;
  const targetText = targetSec === null ? 'so far' : `of ${formatClockDuration(targetSec)}`;

  useEffect(() => {
    if (isStarted) void notificationAsync(NotificationFeedbackType[isTargetReached ? 'Success' : 'Warning']);
  }, [isStarted, isTargetReached]);

  const footer = (
    <Button
      label="Stop and save"
      icon={Check}
      disabled={elapsedSec < 1}
      onPress={() => onStop(Math.min(elapsedSec, MAX_DURATION_SEC))}
    />
  );

  return (
    <Sheet title={title} subtitle={subtitle} footer={footer}>
      <View style={styles.centred}>
        <CountdownRing
          size={220}
          strokeWidth={12}
          fraction={isStarted && targetSec !== null ? Math.min(1, elapsedSec / targetSec) : 0}
          color={isTargetReached ? 'primary' : 'workoutAccent'}
        />
        <View accessible role="timer" style={[StyleSheet.absoluteFill, styles.centred]}>
          <Text weight="black" isTabular allowFontScaling={false} style={styles.time}>
            {isStarted ? formatClockDuration(elapsedSec) : -elapsedSec}
          </Text>
          <Text weight="bold" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {isStarted ? targetText : 'Get ready'}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  time: { fontSize: 56, lineHeight: 62, letterSpacing: -2 },
});
