import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { formatNumber } from '@/domain/numbers';
import type { SetEntry } from '@/domain/records';
import { formatSet } from '@/domain/training/measure-format';
import { EFFORT_LABELS } from '@/domain/training/set-fields';
import { useProfile } from '@/hooks/use-profile';

/** One row of a `ListCard` that lists saved sets. */
export function SetResults({ title, sets }: { title: string; sets: SetEntry[] }) {
  const { units } = useProfile();
  const workingSets = sets.filter((set) => !set.isWarmup);
  return (
    <View style={styles.results}>
      <Text weight="bold">{title}</Text>
      {sets.map((set) => (
        <View key={set.id} accessible style={styles.set}>
          <Text
            aria-label={set.isWarmup ? 'Warm-up' : undefined}
            variant="bodySmall"
            weight="bold"
            color={set.isWarmup ? 'mealAccent' : 'textSecondary'}
            style={styles.setNumber}
          >
            {set.isWarmup ? 'W' : workingSets.indexOf(set) + 1}
          </Text>
          <Text isTabular style={styles.result}>
            {formatSet(set, units)}
          </Text>
          {set.effortType !== null && set.effortValue !== null && (
            <Text variant="bodySmall" color="textSecondary">
              {EFFORT_LABELS[set.effortType]} {formatNumber(set.effortValue)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: 4, paddingHorizontal: 14, paddingVertical: 12 },
  set: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  setNumber: { minWidth: 18 },
  result: { flex: 1 },
});
