import { createRecipe } from '@test/factories/meals';
import { EMPTY_FILTERS, filterRecipes, suitsSlot, type RecipeFilters } from './filters';

const recipes = [
  createRecipe({ id: 'dal', dietTags: ['vegan', 'gluten_free'], prepMinutes: 21, cuisine: 'indian' }),
  createRecipe({ id: 'pesto', dietTags: ['vegetarian'], prepMinutes: 20, cuisine: 'italian' }),
  createRecipe({ id: 'stew', dietTags: ['gluten_free'], prepMinutes: 90, ownerId: 'account' }),
];

it.each<[string, Partial<RecipeFilters>, string[]]>([
  ['keeps everything without a filter', {}, ['dal', 'pesto', 'stew']],
  ['counts vegan as vegetarian', { dietTags: ['vegetarian'] }, ['dal', 'pesto']],
  ['requires every diet tag', { dietTags: ['vegetarian', 'gluten_free'] }, ['dal']],
  ['includes the maximum prep time', { maxPrepMinutes: 20 }, ['pesto']],
  ['filters by cuisine', { cuisine: 'indian' }, ['dal']],
  ['filters by favourite', { isFavouritesOnly: true }, ['pesto']],
  ['filters by owner', { isOwnOnly: true }, ['stew']],
])('%s', (_title, filters, expectedIds) => {
  const matches = filterRecipes(recipes, { ...EMPTY_FILTERS, ...filters }, new Set(['pesto']));

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

it('lets a recipe without meal slots suit any slot', () => {
  expect(suitsSlot(createRecipe({ mealSlots: [] }), 'lunch')).toBe(true);
});
