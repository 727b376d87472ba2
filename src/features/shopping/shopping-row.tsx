import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { isDeepEqual } from 'remeda';
import { Badge } from '@/components/badge';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatAmount } from '@/domain/ingredients/amount-format';
import { capitaliseName } from '@/domain/names';
import { formatLineAmount, formatLineDetail } from '@/domain/shopping/line-format';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { useOptimisticToggle } from '@/hooks/use-optimistic-toggle';
import { useProfile } from '@/hooks/use-profile';
import { CheckMark } from './check-mark';
import type { ShoppingActions } from './use-shopping-actions';

const REFLOW = LinearTransition.duration(220);

type Props = {
  line: ShoppingLine;
  /** Whether the row has moved down among the checked ones. */
  isRegrouped: boolean;
  actions: ShoppingActions;
};

// Memoised because a check changes one line of up to a hundred, and React Compiler does not memoise list items.
// Props are compared by value, because a line that moves to another index is read as a new object.
export const ShoppingRow = memo(function ShoppingRow({ line, isRegrouped, actions }: Props) {
  const { units } = useProfile();
  const [isChecked, toggleChecked] = useOptimisticToggle(line.checked, (value) => actions.setChecked(line, value));
  const name = capitaliseName(line.name);
  const amount = formatLineAmount(line, units);
  const detail = formatLineDetail(line, units);

  return (
    <Animated.View layout={REFLOW} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${name} ${amount}`.trimEnd()}
        accessibilityHint={detail}
        onPress={toggleChecked}
        style={styles.target}
      >
        <CheckMark isChecked={isChecked} />
        <View style={styles.text}>
          <Text weight="bold" color={isChecked ? 'textSecondary' : 'text'} style={isChecked && styles.strikethrough}>
            {name}
          </Text>
          {detail !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
        {amount !== '' && line.extraQty === 0 && <Badge label={amount} />}
      </Touchable>
      <RowAction line={line} isRegrouped={isRegrouped} actions={actions} />
    </Animated.View>
  );
}, isDeepEqual);

function RowAction({ line, isRegrouped, actions }: Props) {
  const { units } = useProfile();

  if (line.extraQty > 0) {
    const label = `${formatAmount({ qty: line.extraQty, unit: line.unit }, units)} more`;
    return (
      <Chip
        label={label}
        aria-label={`Check off ${label}, ${line.name}`}
        isSelected
        onPress={() => actions.setChecked(line, true)}
        style={styles.chip}
      />
    );
  }
  if (line.checked && isRegrouped) {
    return (
      <IconButton
        icon={PackagePlus}
        label={`Move ${line.name} to pantry`}
        color="textSecondary"
        onPress={() => actions.moveToPantry([line])}
        style={styles.iconButton}
      />
    );
  }
  if (line.source === 'plan') return null;
  return (
    <IconButton
      icon={Pencil}
      label={`Edit ${line.name}`}
      color="textSecondary"
      onPress={() => actions.openEditSheet(line)}
      style={styles.iconButton}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
  chip: { marginRight: 12 },
  iconButton: { marginLeft: -10, marginRight: 4 },
});
