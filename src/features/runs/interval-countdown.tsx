import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/card';
import { CountdownRing } from '@/components/countdown-ring';
import { Text } from '@/components/text';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { Interval } from '@/domain/runs/intervals';
import { formatClockDuration } from '@/domain/training/measure-format';
import { useColors } from '@/hooks/use-colors';

const PALETTES = {
  run: { background: 'workoutAccent', content: 'background' },
  walk: { background: 'mealTint', content: 'mealAccent' },
  paused: { background: 'surfaceMuted', content: 'textSecondary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

// What the gutters, the header, the timeline and the controls take from the window.
const RESERVED_WIDTH = 76;
const RESERVED_HEIGHT = 460;
// Inside a smaller ring the digits would be too small to read at arm's length, so a short phone shows them alone.
const MIN_RING_SIZE = 280;

type Props = { interval: Interval; remainingSec: number; caption: string; isRunning: boolean };

export function IntervalCountdown({ interval, remainingSec, caption, isRunning }: Props) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { background, content } = PALETTES[isRunning ? interval.activity : 'paused'];
  const ringSize = Math.min(width - RESERVED_WIDTH, height - RESERVED_HEIGHT);
  const hasRing = ringSize >= MIN_RING_SIZE;

  return (
    <Card isPadded style={[styles.card, { backgroundColor: colors[background] }]}>
      {hasRing && (
        <CountdownRing
          isAnimated
          size={ringSize}
          strokeWidth={14}
          fraction={remainingSec / interval.durationSec}
          color={content}
        />
      )}
      <View accessible role="timer" style={[styles.text, hasRing && StyleSheet.absoluteFill]}>
        <Text weight="black" color={content} allowFontScaling={false} style={styles.activity}>
          {interval.activity === 'run' ? 'Run' : 'Walk'}
        </Text>
        <Text weight="black" color={content} isTabular allowFontScaling={false} style={styles.time}>
          {formatClockDuration(remainingSec)}
        </Text>
        <Text
          variant="headingSmall"
          weight="bold"
          color={content}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}
        >
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  text: { alignItems: 'center', justifyContent: 'center' },
  activity: { fontSize: 44, lineHeight: 48, letterSpacing: -1 },
  time: { fontSize: 84, lineHeight: 92, letterSpacing: -3 },
});
