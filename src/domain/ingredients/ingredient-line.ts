import { parseIngredient } from 'parse-ingredient';
import { hasFoodName } from './descriptors';
import { normaliseSeparators } from './quantity-text';
import { ADDITIONAL_UNIT_WORDS, convertParsedAmount } from './unit-words';
import type { Amount } from './units';

export type IngredientLine = Amount & { name: string };

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const NUMBER = '[\\d¼-¾⅐-⅞][\\d¼-¾⅐-⅞./]*';
const MASS_UNIT = 'k?g|gram|oz|ounce|lb|pound';
const VOLUME_UNIT = 'm?l|fl\\.? ?oz|fluid ounce|pint|cup|tb?sp|teaspoon|tablespoon';
const MEASURE = `${NUMBER}[ -]?(?:${MASS_UNIT}|${VOLUME_UNIT}|cm|in|inch)s?\\b\\.?`;
const COUNT_UNIT = '(?:clove|slice|sprig|stalk|head)s?';
const CONTAINER = '(?:can|tin|jar|tub|pack|packet|package|bag|carton)s?';

/** Rewrites, in order, what parse-ingredient would misread into "quantity unit name". */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  // "1 (400 g) can" becomes "1 can".
  [/ ?\([^)]*\)/g, ''],
  // "half a lemon" becomes "0.5 lemon", and "a pinch" becomes "1 pinch".
  [/^half (?!and )(?:an? )?/i, '0.5 '],
  [/^an? (?!few|little|couple)/i, '1 '],
  // "1 500 g" becomes "1500 g", "1-1/2 cups" becomes "1 1/2 cups", and "100-200ml" becomes "100ml".
  [new RegExp(`^(\\d) (000|\\d{3}(?= (?:g|ml) (?!${CONTAINER})))`, 'i'), '$1$2'],
  [/^(\d+)(?:-| and )(\d\/\d)/, '$1 $2'],
  [new RegExp(`(${NUMBER})[-–]${NUMBER}(?=[a-z])`, 'gi'), '$1'],
  // A second measure is dropped: "475g/1lb 1oz flour" becomes "475g flour".
  [new RegExp(`([a-z])(?: ?/ ?| plus | \\+ )${MEASURE}(?: ${MEASURE})?`, 'gi'), '$1'],
  // "2 x 400g tins" becomes "2 tins". A fraction after the count is a mixed number, as in "1 1/2 cups".
  [new RegExp(`^(${NUMBER})(?: ?[x×] ?| (?=[\\d.]+[^\\d./]))${MEASURE}`, 'i'), '$1'],
  // "2 x eggs" becomes "2 eggs".
  [new RegExp(`^(${NUMBER}) ?[x×] `, 'i'), '$1 '],
  // "400g tin tomatoes" becomes "400g tomatoes".
  [new RegExp(`^(${MEASURE}) ${CONTAINER} `, 'i'), '$1 '],
  // "2 heaped tbsp" becomes "2 tbsp".
  [
    new RegExp(`(^|${NUMBER} )(?:small|medium|large|lg|big|heaped|heaping|level|scant|generous|thick|thin) `, 'i'),
    '$1',
  ],
];
const TRAILING_COUNT_UNIT = new RegExp(`^(.+) (${COUNT_UNIT})$`, 'i');

const MULTIPLE = new RegExp(`^(\\d+) ?[x×] ?(\\d+)(?= ?(?:g|ml) (?!${CONTAINER}))`, 'i');
const POUNDS_AND_OUNCES = /^(\d+) ?lbs? (\d+) ?oz\b/i;
const OUNCES_PER_POUND = 16;

/** "2 x 250ml cream" becomes "500ml cream", and "1 lb 2 oz" becomes "18 oz". */
function evaluateAmount(line: string): string {
  return line
    .replace(MULTIPLE, (_match, count: string, size: string) => String(Number(count) * Number(size)))
    .replace(
      POUNDS_AND_OUNCES,
      (_match, pounds: string, ounces: string) => `${Number(pounds) * OUNCES_PER_POUND + Number(ounces)} oz`
    );
}

function normaliseLine(text: string): string {
  const line = normaliseSeparators(text.replace(/\s+/g, ' ').replaceAll('⁄', '/').trim())
    .replace(/^(?:about|approx\.?|approximately) /i, '')
    .replace(/^[a-z]+(?= (?!spice))/i, (word) => String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || word));
  return REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    evaluateAmount(line)
  );
}

/** Drops the notes around the food: "onions, finely chopped" and "salt to taste" give "onions" and "salt". */
function extractName(description: string): string {
  const parts = description.split(/[,;]| (?:to taste|to serve|as needed|for \w+ing)\b/i).map((part) => part.trim());
  return parts.find(hasFoodName) ?? description;
}

/** Reads a line such as "1,5 kg potatoes, peeled". A range gives its lower bound, and no amount gives 0 pieces. */
export function parseIngredientLine(text: string): IngredientLine {
  const [parsed] = parseIngredient(normaliseLine(text), { additionalUOMs: ADDITIONAL_UNIT_WORDS, round: false });
  // In "00 flour" and "2% milk" the number is part of the name.
  if (!parsed?.description || parsed.quantity === 0 || parsed.description.startsWith('%')) {
    return { qty: 0, unit: 'piece', name: text.trim() };
  }

  const { quantity, unitOfMeasure, unitOfMeasureID, description } = parsed;
  const amount = convertParsedAmount(quantity ?? 1, unitOfMeasureID);
  if (amount) return { ...amount, name: extractName(description) };

  const name = extractName(unitOfMeasure ? `${unitOfMeasure} ${description}` : description);
  // "2 garlic cloves" is "2 cloves garlic", but "4 whole cloves" is the spice.
  const [, foodName = '', countUnit] = TRAILING_COUNT_UNIT.exec(name) ?? [];
  if (quantity && hasFoodName(foodName)) return parseIngredientLine(`${quantity} ${countUnit} ${foodName}`);
  return { qty: quantity ?? 0, unit: 'piece', name };
}
