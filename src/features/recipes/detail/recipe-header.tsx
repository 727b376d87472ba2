import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Recipe } from '@/api/generated/schema';
import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/screens/navigate-back';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { FavouriteButton } from '@/features/recipes/favourite-button';
import { useFavouriteIds } from '@/features/recipes/use-favourite-ids';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = { recipe: Recipe; isOpaque: boolean };

/** Floats over the cover, and becomes an opaque bar with the name once the cover has scrolled away. */
export function RecipeHeader({ recipe, isOpaque }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFavourite = useFavouriteIds()?.has(recipe.id) ?? false;
  const isFocused = useIsFocused();
  // An illustrated cover has a light background in both themes, and a photo can have any colour.
  const hasPhoto = recipe.imageUrl !== null && recipe.ownerId !== null;

  return (
    <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
      {hasPhoto && <View style={[styles.statusBarScrim, { height: insets.top }]} />}
      {!hasPhoto && isFocused && !isOpaque && <StatusBar style="dark" />}
      {isOpaque && <Animated.View entering={FadeIn.duration(120)} style={[StyleSheet.absoluteFill, styles.bar]} />}
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} style={styles.button} />
      {isOpaque && (
        <Text
          variant="headingSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={styles.title}
        >
          {recipe.name}
        </Text>
      )}
      <FavouriteButton recipe={recipe} isFavourite={isFavourite} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 16,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.6, backgroundColor: colors.background },
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  button: { borderRadius: RADIUS.full, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  title: { flex: 1 },
}));
