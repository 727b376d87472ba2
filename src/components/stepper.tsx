import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/domain/numbers';
import { Button } from './button';
import { Text } from './text';

type Props = {
  /** Names the value for screen readers: "servings" gives "Increase servings". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Shows a dash instead of `value`, from which the first step starts. */
  isEmpty?: boolean;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, step = 1, formatValue = formatNumber, isEmpty, onChange }: Props) {
  function changeValue(difference: number): void {
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <Button
        label={`Decrease ${label}`}
        icon={Minus}
        isIconOnly
        variant="outline"
        size="small"
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text
        variant="headingSmall"
        weight={isEmpty ? 'medium' : 'black'}
        color={isEmpty ? 'textSecondary' : 'text'}
        align="center"
        isTabular
        aria-live="polite"
        style={styles.value}
      >
        {isEmpty ? '–' : formatValue(value)}
      </Text>
      <Button
        label={`Increase ${label}`}
        icon={Plus}
        isIconOnly
        variant="outline"
        size="small"
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { minWidth: 44, paddingHorizontal: 4 },
});
