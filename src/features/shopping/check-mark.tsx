import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '@/hooks/use-colors';

/** Only draws the state. The whole row is the control, for touch and for screen readers. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, isChecked && styles.checkedFrame]}>
      <Checkbox value={isChecked} color={colors.primaryBorder} style={[styles.checkbox, !isChecked && styles.hidden]} />
    </View>
  );
}

// expo-checkbox draws a white tick, and primaryBorder is the accent that contrasts with it in both themes.
const useStyles = createThemedStyles((colors) => ({
  frame: { padding: 1, borderRadius: 7, borderWidth: 2, borderColor: colors.primaryBorder, pointerEvents: 'none' },
  checkedFrame: { backgroundColor: colors.primaryBorder },
  checkbox: { width: 18, height: 18 },
  hidden: { opacity: 0 },
}));
