import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { KeyboardController, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/button';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { deleteOwnRecipe } from '@/database/repositories/own-recipes';
import type { OwnRecipe } from '@/domain/records';
import { toastAtom } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { BasicFields } from './basic-fields';
import { IngredientsSection } from './ingredients-section';
import { MacrosSection } from './macros-section';
import { PhotoField } from './photo-field';
import { StepsSection } from './steps-section';
import { TagsSection } from './tags-section';
import { useRecipeForm } from './use-recipe-form';

type Outcome = 'created' | 'updated' | 'deleted';

export function RecipeEditor({ recipe, isNew }: { recipe: OwnRecipe; isNew: boolean }) {
  const write = useWrite();
  const setToast = useSetAtom(toastAtom);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [outcome, setOutcome] = useState<Outcome>();
  const { form, isEdited } = useRecipeForm(recipe, () => {
    // A removed row's Undo cannot outlive the form.
    setToast(null);
    setOutcome(isNew ? 'created' : 'updated');
  });

  useDiscardGuard(isEdited && !outcome);
  // Navigation has to wait for the render that disables the guard.
  useEffect(() => {
    if (outcome === 'created') router.replace({ pathname: '/recipes/[id]', params: { id: recipe.id } });
    if (outcome === 'updated') navigateBack();
    if (outcome === 'deleted') router.dismissTo('/meals?view=recipes');
  }, [outcome, recipe.id]);

  async function deleteRecipe(): Promise<void> {
    const undoMessage = `${recipe.name} deleted`;
    if (await write((writer) => deleteOwnRecipe(writer, recipe.id), { undoMessage })) setOutcome('deleted');
  }

  // An added row pushes the focused field down, which the scroll view does not detect.
  function revealFocusedField(): void {
    if (KeyboardController.isVisible()) scrollRef.current?.assureFocusedInputVisible();
  }

  return (
    <StackScreen title={isNew ? 'New recipe' : 'Edit recipe'}>
      <form.AppForm>
        <StackScrollView
          ref={scrollRef}
          onContentSizeChange={revealFocusedField}
          footer={<form.SubmitButton label="Save recipe" disabled={Boolean(outcome)} />}
        >
          <form.AppField name="photo">
            {(field) => <PhotoField recipe={recipe} value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
          <BasicFields form={form} />
          <IngredientsSection form={form} scrollRef={scrollRef} />
          <MacrosSection form={form} />
          <StepsSection form={form} scrollRef={scrollRef} />
          <TagsSection form={form} />
          {!isNew && <Button label="Delete recipe" icon={Trash} variant="destructive" onPress={deleteRecipe} />}
        </StackScrollView>
      </form.AppForm>
    </StackScreen>
  );
}
