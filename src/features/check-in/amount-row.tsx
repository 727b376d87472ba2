import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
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

  const description = (
    <>
      <IconTile icon={ICONS[measure]} area="checkIn" />
      <View style={styles.text}>
        <Text weight="bold">{name}</Text>
        <View style={styles.captions}>
          <Text variant="caption" color="textSecondary">
            {scale}
          </Text>
          {!isEmpty && (
            <Text variant="caption" weight="bold" color="checkInAccent">
              Clear
            </Text>
          )}
        </View>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {isEmpty ? (
        <View style={styles.description}>{description}</View>
      ) : (
        <Touchable aria-label={`Clear ${label}`} onPress={() => onChange(null)} style={styles.description}>
          {description}
        </Touchable>
      )}
      <Stepper
        label={label}
        value={value ?? firstValue}
        min={0}
        max={max}
        step={step}
        formatValue={isEmpty ? () => '–' : undefined}
        onChange={(steppedValue) => onChange(isEmpty ? Math.min(steppedValue, firstValue) : steppedValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingVertical: 8 },
  description: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
