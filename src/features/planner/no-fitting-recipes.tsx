import { router } from 'expo-router';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { DIET_TAG_LABELS } from '@/domain/labels';
import { useRecipes } from '@/features/recipes/use-recipes';
import { useProfile } from '@/hooks/use-profile';

export function NoFittingRecipes() {
  const { dietTags } = useProfile();
  const { hasCatalog, refetchCatalog } = useRecipes();
  const editorButton = (
    <Button label="Write my own recipe" variant="outline" onPress={() => router.navigate('/recipe-editor')} />
  );

  if (!hasCatalog) {
    return (
      <EmptyState
        illustration="offline"
        isCompact
        title={OFFLINE_MESSAGE}
        message="Recipes download once you are online."
      >
        <Button label="Retry" onPress={refetchCatalog} />
        {editorButton}
      </EmptyState>
    );
  }

  const dietNames = dietTags.map((tag) => DIET_TAG_LABELS[tag].toLowerCase()).join(', ');
  const message =
    dietTags.length > 0
      ? `Nothing suits both your diet (${dietNames}) and the time you have.`
      : 'Nothing suits these meals and the time you have.';
  return (
    <EmptyState illustration="recipes" isCompact title="No recipes fit yet" message={message}>
      {dietTags.length > 0 && <Button label="Change my diet" onPress={() => router.navigate('/settings')} />}
      {editorButton}
    </EmptyState>
  );
}
