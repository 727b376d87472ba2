import Heart from 'lucide-react-native/icons/heart';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Recipe } from '@/api/generated/schema';
import { IconButton } from '@/components/icon-button';
import { setFavourite } from '@/database/repositories/favourites';
import { useWrite } from '@/hooks/use-write';

type Props = { recipe: Recipe; isFavourite: boolean; style: StyleProp<ViewStyle> };

export function FavouriteButton({ recipe, isFavourite, style }: Props) {
  const write = useWrite();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={`Favourite ${recipe.name}`}
      icon={Heart}
      color="mealAccent"
      fill={isFavourite ? 'primary' : undefined}
      onPress={() => write((writer) => setFavourite(writer, recipe.id, !isFavourite))}
      style={style}
    />
  );
}
