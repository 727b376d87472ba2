import fc from 'fast-check';
import { parseIngredientLine } from './ingredient-line';

it.each([
  ['1,5 kg potatoes', 1.5, 'kg', 'potatoes'],
  ['1.5 kg potatoes', 1.5, 'kg', 'potatoes'],
  ['1,000 g flour', 1000, 'g', 'flour'],
  ['1 000 g flour', 1000, 'g', 'flour'],
  ['1 500 g flour', 1500, 'g', 'flour'],
  ['2 x 250ml cream', 500, 'ml', 'cream'],
  ['1 lb 2 oz flour', 18, 'oz', 'flour'],
  ['1 and 1/2 cups flour', 1.5, 'cup', 'flour'],
  ['2 tbsp + 1 tsp sugar', 2, 'tbsp', 'sugar'],
  ['half tsp salt', 0.5, 'tsp', 'salt'],
  ['¼ cup milk', 0.25, 'cup', 'milk'],
  ['1 1/2 cups of milk', 1.5, 'cup', 'milk'],
  ['1-1/2 cups milk', 1.5, 'cup', 'milk'],
  ['2 dl milk', 200, 'ml', 'milk'],
  ['2-3 Tbs oil', 2, 'tbsp', 'oil'],
  ['50-75ml water', 50, 'ml', 'water'],
  ['225g/8oz butter', 225, 'g', 'butter'],
  ['2 x 400g tins chickpeas', 2, 'can', 'chickpeas'],
  ['Two 14-ounce cans chickpeas', 2, 'can', 'chickpeas'],
  ['1 (400 g) can chickpeas', 1, 'can', 'chickpeas'],
  ['400g tin chickpeas', 400, 'g', 'chickpeas'],
  ['2 heaped tbsp cocoa', 2, 'tbsp', 'cocoa'],
  ['2 large onions, finely chopped', 2, 'piece', 'onions'],
  ['2 boneless, skinless chicken thighs', 2, 'piece', 'skinless chicken thighs'],
  ['half a lemon', 0.5, 'piece', 'lemon'],
  ['a handful of spinach', 1, 'handful', 'spinach'],
  ['Pinch of salt', 1, 'pinch', 'salt'],
  ['3 garlic cloves', 3, 'clove', 'garlic'],
  ['4 whole cloves', 4, 'piece', 'whole cloves'],
  ['oats 200g', 200, 'g', 'oats'],
  ['salt to taste', 0, 'piece', 'salt'],
  ['2% milk', 0, 'piece', '2% milk'],
  ['five spice', 0, 'piece', 'five spice'],
])('reads "%s" as %d %s of %s', (text, qty, unit, name) => {
  expect(parseIngredientLine(text)).toEqual({ qty, unit, name });
});

it('returns a name and a non-negative quantity for any line', () => {
  const word = fc.constantFrom(
    '1',
    '0',
    '-2',
    '1/0',
    '½',
    'x',
    'g',
    'of',
    'to',
    'cloves',
    'large',
    ',',
    '(',
    ')',
    'egg'
  );

  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      const { qty, name } = parseIngredientLine(words.join(' '));
      return qty >= 0 && name.trim() !== '';
    }),
    { numRuns: 1000, seed: 1 }
  );
});
