import { Image } from 'expo-image';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { Icon } from '@/components/icon';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { useServices } from '@/services/services-context';

type Props = {
  /** Null for a free-text meal. */
  recipe: Recipe | null;
  /** Adds the rounded outline of a thumbnail. */
  isOutlined?: boolean;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
};

export function RecipeImage({ recipe, isOutlined, style }: Props) {
  const styles = useStyles();
  const { apiUrl } = useServices();
  return (
    <View aria-hidden style={[styles.frame, isOutlined && styles.outlined, style]}>
      {recipe?.imageUrl ? (
        <Image
          source={apiUrl + recipe.imageUrl}
          recyclingKey={recipe.id}
          alt=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={CookingPot} size={28} color="mealAccent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.mealTint },
  outlined: { borderRadius: RADIUS.input, borderWidth: 1, borderColor: colors.border },
}));
