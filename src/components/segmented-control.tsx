import { View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-colors';
import type { Option } from './options';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Sits under a tab's header and switches between the tab's views. */
export function SegmentedControl<Value>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodySmall"
                weight="bold"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginTop: 12,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.border, backgroundColor: colors.surface },
}));
