import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '@/constants/colors';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  icon?: LucideIcon;
  area?: Area;
  /** Replaces the chevron of a tappable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
};

export function ListRow({ title, subtitle, maxSubtitleLines, icon, area, trailing, isDestructive, onPress }: Props) {
  const content = (
    <>
      {icon && <IconTile icon={icon} area={area} />}
      <View style={styles.text}>
        <Text weight="bold" color={isDestructive ? 'mealAccent' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
