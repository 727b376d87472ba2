import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { isPrivateMedia } from '@/api/media';
import { RADIUS } from '@/constants/layout';
import { hashToFraction } from '@/domain/hash';
import { useAccount } from '@/hooks/use-account';
import { createThemedStyles } from '@/hooks/use-colors';
import { subscribeToForeground, subscribeToReconnect } from '@/services/app-events';
import { useServices } from '@/services/services-context';
import plate from '@assets/images/placeholders/plate.webp';
import bluePot from '@assets/images/placeholders/pot-blue.webp';
import orangePot from '@assets/images/placeholders/pot-orange.webp';
import plumPot from '@assets/images/placeholders/pot-plum.webp';
import tealPot from '@assets/images/placeholders/pot-teal.webp';
import { useLocalPhoto } from './use-local-photo';

const RECIPE_PLACEHOLDERS = [orangePot, tealPot, bluePot, plumPot];

type Props = {
  /** Null for a free-text meal. */
  recipe: Recipe | null;
  /** Adds the rounded outline of a thumbnail. */
  isOutlined?: boolean;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
};

/** Shows the photo or cover of `recipe`, or a placeholder if there is none or it cannot be loaded. */
export function RecipeImage({ recipe, isOutlined, style }: Props) {
  const styles = useStyles();
  const source = useImageSource(recipe);
  const [unavailableUri, setUnavailableUri] = useState<string>();

  useEffect(() => {
    if (!unavailableUri) return;
    const retryLoad = () => setUnavailableUri(undefined);
    const subscriptions = [subscribeToForeground(retryLoad), subscribeToReconnect(retryLoad)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [unavailableUri]);

  return (
    <View aria-hidden style={[styles.frame, isOutlined && styles.outlined, style]}>
      <Image
        source={source && source.uri !== unavailableUri ? source : selectPlaceholder(recipe)}
        recyclingKey={recipe?.id}
        alt=""
        draggable={false}
        onError={() => setUnavailableUri(source?.uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function useImageSource(recipe: Recipe | null): ImageSource | null {
  const { apiUrl } = useServices();
  const { token } = useAccount();
  const localUri = useLocalPhoto(recipe)?.uri;
  const path = recipe?.imageUrl;

  if (localUri) return { uri: localUri };
  if (!path) return null;
  return { uri: apiUrl + path, headers: isPrivateMedia(path) ? { Authorization: `Bearer ${token}` } : undefined };
}

export function selectPlaceholder(recipe: Recipe | null) {
  return recipe ? RECIPE_PLACEHOLDERS[Math.floor(hashToFraction(recipe.id) * RECIPE_PLACEHOLDERS.length)] : plate;
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mealTint },
  outlined: { borderRadius: RADIUS.input, borderWidth: 1, borderColor: colors.border },
}));
