import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useInputStyles } from './input-styles';

type Props = { label: string; valueText: string | undefined; onPress: () => void };

/** Looks like a text box, and shows a value that is chosen in a sheet. */
export function SelectButton({ label, valueText, onPress }: Props) {
  const inputStyles = useInputStyles();
  return (
    <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress} style={[inputStyles.box, styles.row]}>
      <Text style={styles.value}>{valueText}</Text>
      <Icon icon={ChevronDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flexGrow: 1, flexShrink: 1 },
});
