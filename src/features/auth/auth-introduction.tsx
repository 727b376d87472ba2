import { Image } from 'expo-image';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import overnightOats from '@assets/images/welcome/overnight-oats.webp';
import shakshuka from '@assets/images/welcome/shakshuka.webp';

/** Is low enough to leave both fields of a form above the keyboard. */
export function AuthIntroduction({ text }: { text: string }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.card}>
      <Text weight="bold" aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {!isNarrow && (
        <View aria-hidden style={styles.tiles}>
          <Image source={overnightOats} alt="" style={[styles.tile, styles.backTile]} />
          <Image source={shakshuka} alt="" style={[styles.tile, styles.frontTile]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1, minWidth: 0 },
  tiles: { flexDirection: 'row' },
  tile: { width: 60, height: 60, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
  backTile: { transform: [{ rotate: '-8deg' }] },
  frontTile: { marginLeft: -14, transform: [{ rotate: '8deg' }] },
}));
