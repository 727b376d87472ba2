import { range } from 'remeda';
import { createIngredient, createPlanEntry, createRecipe } from '@test/factories/meals';
import type { Member } from '../../support/member';
import type { Phone } from '../../support/phone';

export const LONG_RECIPE_NAME = /^Slow-roasted/;

/** Saves an own recipe with an 80-character name and 40 ingredients, planned for today's dinner. */
export async function saveLongMeal(member: Member) {
  const recipe = createRecipe({
    name: 'Slow-roasted winter vegetables with whipped feta, hot honey and toasted hazelnuts',
    ingredients: range(1, 41).map((number) =>
      createIngredient({ name: `heritage purple sprouting broccoli from stall ${number}`, qty: 1250.5, unit: 'g' })
    ),
    steps: ['Heat the oven and cut everything into even pieces. '.repeat(6).trim(), 'Roast until golden.'],
  });
  const ownRecipe = { ...recipe, ownerId: member.auth.accountId };
  await member.saveRecords('ownRecipe', [ownRecipe]);
  await member.saveRecords('planEntry', [createPlanEntry({ recipe: ownRecipe, servings: 12 })]);
}

export function scrollToHeading(phone: Phone, name: string) {
  return phone.getHeading(name).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}
