import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import type { Recipe } from '@/api/generated/schema';
import { NoticeCard } from '@/components/notice-card';
import { DIET_TAG_LABELS } from '@/domain/labels';
import { matchesDiet } from '@/domain/recipes/diet';
import { useProfile } from '@/hooks/use-profile';

/** Explains why an own recipe that lacks a diet tag of the profile seems to have disappeared. */
export function DietNotice({ recipe }: { recipe: Recipe }) {
  const missingTags = useProfile().dietTags.filter((tag) => !matchesDiet(recipe, [tag]));
  if (recipe.ownerId === null || missingTags.length === 0) return null;

  return (
    <NoticeCard
      icon={Tags}
      title={`Not tagged ${missingTags.map((tag) => DIET_TAG_LABELS[tag].toLowerCase()).join(' or ')}`}
      message="Your diet filter and Plan my week leave this recipe out."
      action={{
        label: 'Edit tags',
        onPress: () => router.navigate({ pathname: '/recipe-editor', params: { id: recipe.id } }),
      }}
    />
  );
}
