import { buildIngredientTable } from '@/domain/ingredients/ingredient-table';
import { createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient, createRecipe } from '@test/factories/meals';
import { buildRecipeIndex, searchRecipes } from './search';

const INGREDIENTS_BY_RECIPE = {
  'Caesar salad': ['chicken breast', 'lettuce'],
  'Chicken stir-fry': ['chicken breast', 'broccoli'],
  'Chickpea curry': ['chickpeas', 'rice'],
  'Beetroot soup': ['beetroot'],
  'Beef tacos': ['beef mince', 'jalapeño'],
  Frittata: ['egg', 'courgette'],
  Shakshuka: ['egg', 'tomato'],
  Борщ: ['свёкла'],
};
const courgette = createTableIngredient({ name: 'courgette', aliases: ['zucchini'] });
const recipes = Object.entries(INGREDIENTS_BY_RECIPE).map(([name, ingredientNames]) =>
  createRecipe({ name, ingredients: ingredientNames.map((name) => createIngredient({ name })) })
);
const index = buildRecipeIndex(recipes, buildIngredientTable([courgette]));

function searchNames(query: string) {
  return searchRecipes(index, query).map(({ name }) => name);
}

it('returns every recipe for a blank query', () => {
  expect(searchRecipes(index, '  ')).toEqual(recipes);
});

it('ranks a match in the name above a match in the ingredients', () => {
  expect(searchNames('chicken')).toEqual(['Chicken stir-fry', 'Caesar salad']);
});

it('matches the first letters of a word', () => {
  expect(searchNames('sh')).toEqual(['Shakshuka']);
});

it.each([
  ['shakshouka', ['Shakshuka']],
  ['brocoli', ['Chicken stir-fry']],
  ['chiken', ['Chicken stir-fry', 'Caesar salad']],
  ['fritatta', ['Frittata']],
  ['tcaos', ['Beef tacos']],
  ['stirfry', ['Chicken stir-fry']],
  ['cury', ['Chickpea curry']],
])('tolerates the typo in "%s"', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

it('does not treat a known word as a typo', () => {
  expect(searchNames('beef')).toEqual(['Beef tacos']);
});

it('requires every word, in any order', () => {
  expect(searchNames('tomato egg')).toEqual(['Shakshuka']);
});

it('ignores joining words', () => {
  expect(searchNames('curry with rice')).toEqual(['Chickpea curry']);
});

it('ignores case and accents', () => {
  expect(searchNames('JALAPENO')).toEqual(['Beef tacos']);
});

it('finds an ingredient by its alias', () => {
  expect(searchNames('zucchini')).toEqual(['Frittata']);
});

it('finds a name in another script', () => {
  expect(searchNames('борщ')).toEqual(['Борщ']);
});

it('finds a recipe by its cuisine', () => {
  const falafel = createRecipe({ cuisine: 'middle_eastern' });

  expect(searchRecipes(buildRecipeIndex([...recipes, falafel], new Map()), 'middle east')).toEqual([falafel]);
});

it('returns nothing for an unrelated word', () => {
  expect(searchNames('xylophone')).toEqual([]);
});
