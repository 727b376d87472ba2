import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '@/constants/colors';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { IconTile } from './icon-tile';
import { Text } from './text';

type Props = PropsWithChildren<{ title: string; icon?: LucideIcon; area?: Area; trailing?: ReactNode }>;

export function Section({ title, icon, area, trailing, children }: Props) {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <View style={styles.header}>
        {icon && <IconTile icon={icon} area={area} size={32} />}
        <Text
          role="heading"
          variant="headingSmall"
          weight="bold"
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
