import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Area } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { Icon } from './icon';

type Props = { icon: LucideIcon; area?: Area; size?: number };

export function IconTile({ icon, area = 'meal', size = 36 }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${area}Tint`] }]}>
      <Icon icon={icon} size={Math.round(size * 0.55)} color={`${area}Accent`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
