import { StyleSheet, View } from 'react-native';
import { ChipSelect } from '@/components/chip-select';
import { HourSelect } from '@/components/hour-select';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { formatReminderTime, parseReminderTime, serialiseReminderTime } from '@/domain/reminders/reminder-times';

const STEP_MINUTES = 5;
const QUARTER_HOUR_OPTIONS = ['00', '15', '30', '45'].map((digits) => ({ value: Number(digits), label: `:${digits}` }));

type Props = { value: string; onChange: (time: string) => void };

/** Edits an HH:mm time. Any multiple of five minutes takes at most three taps. */
export function TimeSelect({ value, onChange }: Props) {
  const { hour, minute } = parseReminderTime(value);

  function changeTime(nextHour: number, nextMinute: number): void {
    onChange(serialiseReminderTime({ hour: nextHour, minute: nextMinute }));
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text weight="bold">Time</Text>
        <Stepper
          label="time"
          value={hour * 60 + minute}
          min={0}
          max={24 * 60 - STEP_MINUTES}
          step={STEP_MINUTES}
          formatValue={() => formatReminderTime(value)}
          onChange={(minuteOfDay) => changeTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60)}
        />
      </View>
      <HourSelect label="Hour" value={hour} onChange={(nextHour) => changeTime(nextHour, minute)} />
      <ChipSelect
        label="Minute"
        options={QUARTER_HOUR_OPTIONS}
        isSingleRow
        value={minute}
        onChange={(nextMinute) => changeTime(hour, nextMinute)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
