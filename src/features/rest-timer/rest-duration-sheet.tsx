import { StyleSheet, View } from 'react-native';
import { ChipSelect } from '@/components/chip-select';
import { Sheet } from '@/components/sheets/sheet';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { updateProfile } from '@/database/repositories/profiles';
import { formatClockDuration } from '@/domain/training/measure-format';
import { resizeRestTimer, REST_STEP_SEC } from '@/domain/training/rest-timer';
import { MAX_REST_DURATION_SEC, MIN_REST_DURATION_SEC } from '@/domain/training/set-limits';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import { updateRunningTimer } from './stored-rest-timer';

const PRESET_OPTIONS = [30, 60, 90, 120, 180, 300].map((value) => ({ value, label: formatClockDuration(value) }));

/** Sets the member's rest length, and applies it to a rest that is running. */
export function RestDurationSheet() {
  const { restDurationSec } = useProfile();
  const write = useWrite();

  function saveDuration(durationSec: number): void {
    void write(async (writer) => {
      await updateProfile(writer, { restDurationSec: durationSec });
      await updateRunningTimer(writer, (timer, now) => resizeRestTimer(timer, durationSec, now));
    });
  }

  return (
    <Sheet title="Rest timer" subtitle="Starts whenever you save a set.">
      <View style={styles.row}>
        <Text weight="bold" style={styles.label}>
          Rest between sets
        </Text>
        <Stepper
          label="rest"
          value={restDurationSec}
          min={MIN_REST_DURATION_SEC}
          max={MAX_REST_DURATION_SEC}
          step={REST_STEP_SEC}
          formatValue={formatClockDuration}
          onChange={saveDuration}
        />
      </View>
      <ChipSelect
        label="Common rests"
        options={PRESET_OPTIONS}
        value={restDurationSec}
        onChange={saveDuration}
        isSingleRow
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
