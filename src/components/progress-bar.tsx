import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/hooks/use-colors';

type Props = { label: string; fraction: number; color?: ColorName };

export function ProgressBar({ label, fraction, color = 'primary' }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.divider },
  // An empty track would look like a bar that is stuck.
  fill: { minWidth: 10, height: 10, borderRadius: RADIUS.full },
}));
