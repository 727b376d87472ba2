import { range } from 'remeda';
import { createMeal, createRecipe } from '@test/factories/meals';
import { listOfflineCoverPaths } from './offline-covers';

const EMPTY_INPUT = { recipes: [], meals: [], favouriteIds: new Set<string>(), dietTags: [] };

it('orders covers by plan, favourite and diet', () => {
  const planned = createRecipe({ imageUrl: '/planned' });
  const favourite = createRecipe({ imageUrl: '/favourite' });
  const vegan = createRecipe({ imageUrl: '/vegan', dietTags: ['vegan'] });

  const paths = listOfflineCoverPaths({
    recipes: [createRecipe({ imageUrl: '/other' }), vegan, favourite, planned],
    meals: [createMeal({ recipe: planned })],
    favouriteIds: new Set([favourite.id]),
    dietTags: ['vegan'],
  });

  expect(paths).toEqual(['/planned', '/favourite', '/vegan', '/other']);
});

it('limits a large catalog to 200 covers', () => {
  const recipes = range(0, 1200).map((index) => createRecipe({ imageUrl: `/${index}` }));

  expect(listOfflineCoverPaths({ ...EMPTY_INPUT, recipes })).toHaveLength(200);
});

it('leaves out own photos, which are not public', () => {
  const recipes = [createRecipe({ ownerId: 'account', imageUrl: '/photo' })];

  expect(listOfflineCoverPaths({ ...EMPTY_INPUT, recipes })).toEqual([]);
});
