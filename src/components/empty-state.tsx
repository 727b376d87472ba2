import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import checkIn from '@assets/images/empty/check-in.webp';
import offline from '@assets/images/empty/offline.webp';
import pantry from '@assets/images/empty/pantry.webp';
import plan from '@assets/images/empty/plan.webp';
import progress from '@assets/images/empty/progress.webp';
import recipes from '@assets/images/empty/recipes.webp';
import shopping from '@assets/images/empty/shopping.webp';
import workout from '@assets/images/empty/workout.webp';
import { Text } from './text';

const ILLUSTRATIONS = { checkIn, offline, pantry, plan, progress, recipes, shopping, workout };

type Props = PropsWithChildren<{
  illustration?: keyof typeof ILLUSTRATIONS;
  title: string;
  message: string;
  /** Omits the illustration in a short window, for a screen whose other controls leave little room. */
  isCompact?: boolean;
}>;

/** `children` are the actions that fill the screen. */
export function EmptyState({ illustration, title, message, isCompact, children }: Props) {
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {illustration && !(isCompact && isShortWindow) && (
        <Image source={ILLUSTRATIONS[illustration]} alt="" contentFit="contain" style={{ height: height * 0.19 }} />
      )}
      <Text role="heading" variant="headingSmall" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 12 },
  message: { alignSelf: 'center', maxWidth: 320, paddingHorizontal: 8 },
  actions: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', gap: 8, marginTop: 8 },
});
