import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Recipe } from '@/api/generated/schema';
import { createRecordId } from '@/database/record-id';
import { buildBlankRecipe } from '@/domain/recipes/recipe-draft';
import { MissingRecipeScreen } from '@/features/recipes/recipe-screen';
import { useRecipes } from '@/features/recipes/use-recipes';
import { useAccount } from '@/hooks/use-account';
import { useProfile } from '@/hooks/use-profile';
import { RecipeEditor } from './recipe-editor';

/** Edits the own recipe `id`, starts from a copy of the recipe `copyOf`, or with neither starts blank. */
export function RecipeEditorScreen() {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  const { accountId } = useAccount();
  const { defaultServings } = useProfile();
  const { recipes } = useRecipes();
  const [newId] = useState(createRecordId);
  // Held from the first read, so that a change or deletion on another phone does not take the form away.
  const [source, setSource] = useState<Recipe>();

  const sourceId = id ?? copyOf;
  if (sourceId && !source) {
    const storedRecipe = recipes?.find((recipe) => recipe.id === sourceId);
    if (storedRecipe) setSource(storedRecipe);
    return <MissingRecipeScreen />;
  }

  const editedId = source?.ownerId ? id : undefined;
  const recipe = { ...(source ?? buildBlankRecipe(defaultServings)), id: editedId ?? newId, ownerId: accountId };
  return <RecipeEditor recipe={recipe} isNew={!editedId} />;
}
