import type { DietTag } from '@/api/generated/schema';

const IMPLIED_TAGS: Partial<Record<DietTag, DietTag[]>> = {
  vegan: ['vegetarian', 'pescatarian', 'dairy_free'],
  vegetarian: ['pescatarian'],
};

/** Tells whether `food` has every one of `requiredTags`, itself or through a stricter tag. */
export function matchesDiet(food: { dietTags: DietTag[] }, requiredTags: DietTag[]): boolean {
  return requiredTags.every((requiredTag) =>
    food.dietTags.some((tag) => tag === requiredTag || IMPLIED_TAGS[tag]?.includes(requiredTag))
  );
}

/** Returns "vegan" alone for a food that is vegan, vegetarian and pescatarian. */
export function omitImpliedTags(dietTags: DietTag[]): DietTag[] {
  return dietTags.filter((tag) => !dietTags.some((otherTag) => IMPLIED_TAGS[otherTag]?.includes(tag)));
}
