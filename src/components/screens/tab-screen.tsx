import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { HeaderBar } from './header-bar';

type Props = PropsWithChildren<{ title: string; icon: LucideIcon; headerAction?: ReactNode }>;

export function TabScreen({ title, icon, headerAction, children }: Props) {
  return (
    <View style={styles.screen}>
      <HeaderBar>
        <View style={styles.title}>
          <Icon icon={icon} size={30} />
          <Text role="heading" variant="headingLarge" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {title}
          </Text>
        </View>
        {headerAction}
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </HeaderBar>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 10 },
});
