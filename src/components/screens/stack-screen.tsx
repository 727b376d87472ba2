import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { HeaderBar } from './header-bar';
import { navigateBack } from './navigate-back';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: ReactNode;
  backIcon?: LucideIcon;
  headerAction?: ReactNode;
}>;

/** A screen above the tabs. */
export function StackScreen({ title, subtitle, backIcon = ChevronLeft, headerAction, children }: Props) {
  return (
    <View style={styles.fill}>
      <HeaderBar>
        <IconButton icon={backIcon} label="Back" onPress={navigateBack} />
        <View style={styles.fill}>
          <Text
            role="heading"
            variant={subtitle ? 'headingSmall' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="bodySmall" color="textSecondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.action}>{headerAction}</View>
      </HeaderBar>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { paddingRight: 10 },
});
