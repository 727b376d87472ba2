import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { isDeepEqual } from 'remeda';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { applyDraft, buildDraft } from '@/domain/recipes/recipe-draft';
import type { OwnRecipe } from '@/domain/records';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { saveRecipeWithPhoto } from '@/features/photos/photo-storage';
import { useWrite } from '@/hooks/use-write';
import { useServices } from '@/services/services-context';

export type RecipeForm = ReturnType<typeof useRecipeForm>['form'];

export function useRecipeForm(recipe: OwnRecipe, onSaved: () => void) {
  const table = useIngredientTable();
  const { files } = useServices();
  const write = useWrite();
  const [defaultValues] = useState(() => buildDraft(table, recipe));

  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues,
    onSubmit: async ({ value: draft }) => {
      const editedRecipe = applyDraft(table, recipe, draft);
      if (await write((writer) => saveRecipeWithPhoto(writer, files, editedRecipe, draft.photo))) onSaved();
    },
  });
  // The form's own isDefaultValue ignores the lists, which have no field component.
  const isEdited = useStore(form.store, (state) => !isDeepEqual(state.values, defaultValues));

  return { form, isEdited };
}
