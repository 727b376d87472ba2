import { StyleSheet, View } from 'react-native';
import { chunk, range } from 'remeda';
import { formatHour } from '@/domain/date-format';
import { Chip } from './chip';

const HOUR_ROWS = chunk(range(0, 24), 6);

type Props = { label: string; value: number; onChange: (hour: number) => unknown };

/** Shows all 24 hours, so that any of them takes one tap. */
export function HourSelect({ label, value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label={label}>
      {HOUR_ROWS.map((hours) => (
        <View key={hours[0]} style={styles.row}>
          {hours.map((hour) => (
            <Chip
              key={hour}
              role="radio"
              label={formatHour(hour)}
              isStretched
              isSelected={hour === value}
              onPress={() => onChange(hour)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -2 },
});
