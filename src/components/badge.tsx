import { StyleSheet, View } from 'react-native';
import type { Area } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { Text } from './text';

type Props = { label: string; tone?: Area | 'primary'; size?: 'regular' | 'small' };

export function Badge({ label, tone = 'meal', size = 'regular' }: Props) {
  const colors = useColors();
  const isPrimary = tone === 'primary';
  return (
    <View style={[styles.badge, { backgroundColor: isPrimary ? colors.primary : colors[`${tone}Tint`] }]}>
      <Text
        variant={size === 'small' ? 'caption' : 'bodySmall'}
        weight="bold"
        color={isPrimary ? 'onPrimary' : `${tone}Accent`}
        isTabular
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: RADIUS.full },
});
