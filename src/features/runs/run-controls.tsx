import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { getClockStatus } from '@/domain/runs/run-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { useWrite } from '@/hooks/use-write';
import type { GuidedRun } from './use-guided-run';
import { useRunActions } from './use-run-actions';
import { IS_VOICE_ENABLED } from './voice-setting';

// Larger than other controls, for a thumb that is moving.
const CONTROL_SIZE = 64;

export function RunControls({ run }: { run: GuidedRun }) {
  const write = useWrite();
  const isVoiceEnabled = useLocalValue(IS_VOICE_ENABLED) ?? IS_VOICE_ENABLED.defaultValue;
  const { startRun, pauseRun, resumeRun, skipCurrentInterval } = useRunActions(run);
  const status = getClockStatus(run.clock);
  const mainActions = {
    ready: { label: 'Start', icon: Play, onPress: startRun },
    running: { label: 'Pause', icon: Pause, onPress: pauseRun },
    paused: { label: 'Resume', icon: Play, onPress: resumeRun },
  };

  return (
    <View style={styles.controls}>
      <Button
        label={isVoiceEnabled ? 'Turn spoken cues off' : 'Turn spoken cues on'}
        icon={isVoiceEnabled ? Volume2 : VolumeOff}
        variant="outline"
        isIconOnly
        onPress={() => write((writer) => writer.saveLocalValue(IS_VOICE_ENABLED, !isVoiceEnabled))}
        style={styles.sideControl}
      />
      <Button {...mainActions[status]} variant={status === 'running' ? 'primary' : 'workout'} style={styles.main} />
      {status !== 'ready' && (
        <Button
          label="Skip interval"
          icon={SkipForward}
          variant="outline"
          isIconOnly
          onPress={skipCurrentInterval}
          style={styles.sideControl}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 12 },
  sideControl: { minWidth: CONTROL_SIZE, minHeight: CONTROL_SIZE },
  main: { flex: 1 },
});
