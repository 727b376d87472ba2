import { View } from 'react-native';
import { createThemedStyles } from '@/hooks/use-colors';

export function Divider() {
  const styles = useStyles();
  // iOS draws dashes only on a border with four equal sides, so three of them are clipped.
  return (
    <View style={styles.clip}>
      <View style={styles.dashes} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clip: { height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.divider },
}));
