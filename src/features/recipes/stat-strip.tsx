import { View } from 'react-native';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = { stats: { value: string; label: string }[]; caption?: string };

export function StatStrip({ stats, caption }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.stats}>
        {stats.map(({ value, label }) => (
          <View key={label} accessible style={styles.stat}>
            <Text variant="headingSmall">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: 2, paddingVertical: 10, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
  stats: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 4 },
}));
