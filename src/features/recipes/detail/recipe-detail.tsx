import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Recipe } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { SkeletonBlock } from '@/components/skeleton';
import { CONTROL_HEIGHT, GUTTER } from '@/constants/layout';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { RecipeImage } from '@/features/photos/recipe-image';
import { createThemedStyles } from '@/hooks/use-colors';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { AddToPlanBar } from './add-to-plan-bar';
import { DietNotice } from './diet-notice';
import { RecipeHeader } from './recipe-header';
import { RecipeIngredients } from './recipe-ingredients';
import { RecipeSteps } from './recipe-steps';
import { RecipeSummary } from './recipe-summary';
import { useCoverHeight } from './use-cover-height';
import { useDefaultCell } from './use-default-cell';

type Props = { recipe: Recipe; initialCell?: PlanCell };

export function RecipeDetail({ recipe, initialCell }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverHeight = useCoverHeight();
  const today = useToday();
  const { defaultServings } = useProfile();
  const defaultCell = useDefaultCell(recipe);
  const [servings, setServings] = useState(defaultServings);
  const [selectedCell, setSelectedCell] = useState(initialCell);
  const [isCoverHidden, setIsCoverHidden] = useState(false);

  const cell = selectedCell ?? defaultCell;
  const coverHiddenOffset = coverHeight - insets.top - CONTROL_HEIGHT;
  const footer = cell ? (
    <AddToPlanBar recipe={recipe} servings={servings} cell={cell} onCellChange={setSelectedCell} />
  ) : (
    <SkeletonBlock height={CONTROL_HEIGHT} />
  );

  return (
    <View style={styles.screen}>
      <RecipeHeader recipe={recipe} isOpaque={isCoverHidden} />
      <StackScrollView
        footer={footer}
        onScroll={(event) => setIsCoverHidden(event.nativeEvent.contentOffset.y > coverHiddenOffset)}
      >
        <RecipeImage recipe={recipe} style={[styles.cover, { height: coverHeight }]} />
        <RecipeSummary recipe={recipe} />
        <DietNotice recipe={recipe} />
        <RecipeIngredients
          recipe={recipe}
          date={cell?.date ?? today}
          servings={servings}
          onServingsChange={setServings}
        />
        {recipe.steps.length > 0 && <RecipeSteps steps={recipe.steps} />}
        <EditorButton recipe={recipe} />
      </StackScrollView>
    </View>
  );
}

function EditorButton({ recipe }: { recipe: Recipe }) {
  const { label, icon, params } =
    recipe.ownerId === null
      ? { label: 'Make my own copy', icon: Copy, params: { copyOf: recipe.id } }
      : { label: 'Edit', icon: Pencil, params: { id: recipe.id } };
  return (
    <Button
      label={label}
      icon={icon}
      variant="outline"
      onPress={() => router.navigate({ pathname: '/recipe-editor', params })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  cover: { margin: -GUTTER, marginBottom: -4, borderBottomWidth: 1, borderColor: colors.border },
}));
