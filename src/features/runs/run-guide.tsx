import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatRunPosition } from '@/domain/runs/cues';
import { getClockStatus, type RunProgress } from '@/domain/runs/run-clock';
import { formatClockDuration, formatDuration } from '@/domain/training/measure-format';
import { IntervalTimeline } from '@/features/programs/interval-timeline';
import { IntervalCountdown } from './interval-countdown';
import { RunControls } from './run-controls';
import type { GuidedRun } from './use-guided-run';

type Props = { run: GuidedRun; progress: RunProgress };

export function RunGuide({ run, progress }: Props) {
  // Deactivation rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { intervals, clock } = run;
  const [interval, nextInterval] = intervals.slice(progress.intervalIndex);
  const isRunning = getClockStatus(clock) === 'running';

  return (
    <StackScrollView footer={<RunControls run={run} />}>
      {interval && (
        <IntervalCountdown
          key={progress.intervalIndex}
          interval={interval}
          remainingSec={progress.intervalRemainingSec}
          caption={isRunning ? formatRunPosition(intervals, progress.intervalIndex) : 'Paused'}
          isRunning={isRunning}
        />
      )}
      <View style={styles.overview}>
        <Text variant="heading" align="center" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          Next: {nextInterval ? `${nextInterval.activity} ${formatDuration(nextInterval.durationSec)}` : 'finish'}
        </Text>
        <IntervalTimeline intervals={intervals} positionSec={progress.positionSec} />
        <View style={styles.times}>
          <Text variant="bodyLarge" weight="bold" color="textSecondary" isTabular>
            {formatClockDuration(progress.elapsedSec)} so far
          </Text>
          <Text variant="bodyLarge" weight="bold" color="textSecondary" isTabular>
            {formatClockDuration(progress.remainingSec)} left
          </Text>
        </View>
      </View>
    </StackScrollView>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 8 },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
