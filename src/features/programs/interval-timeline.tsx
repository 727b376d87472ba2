import { View } from 'react-native';
import { clamp } from 'remeda';
import { sumDurationSec, type Interval } from '@/domain/runs/intervals';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = {
  intervals: Interval[];
  /** Fills the timeline up to this offset. Without it, the whole timeline is filled. */
  positionSec?: number;
};

/** Draws run intervals as tall bars and walks as low ones. The text beside it gives screen readers the same facts. */
export function IntervalTimeline({ intervals, positionSec = Infinity }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.timeline}>
      {intervals.map(({ activity, durationSec }, index) => {
        const startSec = sumDurationSec(intervals.slice(0, index));
        const fraction = clamp((positionSec - startSec) / durationSec, { min: 0, max: 1 });
        return (
          <View key={index} style={[styles.bar, styles[`${activity}Bar`], { flex: durationSec }]}>
            <View style={[styles[`${activity}Fill`], { width: `${fraction * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flexDirection: 'row', overflow: 'hidden', borderRadius: 4, borderWidth: 1 },
  runBar: { height: 36, borderColor: colors.workoutAccent, backgroundColor: colors.workoutTint },
  walkBar: { height: 16, borderColor: colors.primaryBorder, backgroundColor: colors.mealTint },
  runFill: { backgroundColor: colors.workoutAccent },
  walkFill: { backgroundColor: colors.primary },
}));
