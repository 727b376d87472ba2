import CircleX from 'lucide-react-native/icons/circle-x';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { AMOUNT_LIMITS, MEASURE_LABELS, type AmountMeasure } from '@/domain/check-in/measures';

const ICONS = { sleepHours: Moon, waterGlasses: GlassWater };

type Props = { measure: AmountMeasure; value: number | null; onChange: (value: number | null) => void };

export function AmountRow({ measure, value, onChange }: Props) {
  const { name, scale } = MEASURE_LABELS[measure];
  const { max, step, firstValue } = AMOUNT_LIMITS[measure];
  const label = name.toLowerCase();
  const isEmpty = value === null;
  const iconTile = <IconTile icon={ICONS[measure]} area="checkIn" />;

  return (
    <View style={styles.row}>
      {isEmpty ? (
        <View style={styles.icon}>{iconTile}</View>
      ) : (
        <Touchable aria-label={`Clear ${label}`} onPress={() => onChange(null)} style={styles.icon}>
          {iconTile}
          <View style={styles.clearMark}>
            <Icon icon={CircleX} size={18} color="checkInAccent" fill="surface" />
          </View>
        </Touchable>
      )}
      <View style={styles.text}>
        <Text weight="bold">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {scale}
        </Text>
      </View>
      <Stepper
        label={label}
        value={value ?? firstValue}
        min={0}
        max={max}
        step={step}
        isEmpty={isEmpty}
        onChange={(steppedValue) => onChange(isEmpty ? Math.min(steppedValue, firstValue) : steppedValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 6, paddingRight: 10, paddingVertical: 8 },
  icon: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  clearMark: { position: 'absolute', top: -3, left: -3 },
  text: { flex: 1 },
});
