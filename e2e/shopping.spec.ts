import { text } from 'node:stream/consumers';
import { createPlanEntry } from '@test/factories/meals';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';
import { addPantryItem, openPantry } from './support/pantry';
import type { Phone } from './support/phone';
import { openRecipe } from './support/recipes';

async function addRecipesToPlan(phone: Phone, names: string[]) {
  for (const name of names) {
    await openRecipe(phone, name);
    await phone.getButton('Add to plan').click();
  }
}

async function planRecipes(member: Member, recipeIds: string[]) {
  const recipes = await Promise.all(recipeIds.map((id) => member.getCatalogRecipe(id)));
  const entries = recipes.map((recipe) => createPlanEntry({ recipe }));
  await member.saveRecords('planEntry', entries);
}

function getLine(phone: Phone, aisle: string, name: RegExp) {
  return phone.page.getByRole('region', { name: aisle }).getByRole('checkbox', { name });
}

test('acceptance 1: a new account has an empty plan and an empty list', async ({ phone }) => {
  await phone.openTab('Meals');
  await expect(phone.getHeading('Nothing planned yet')).toBeVisible();

  await phone.openTab('Shop');
  await expect(phone.getHeading('Your list is empty')).toBeVisible();
});

test('acceptance 2: two of four servings put 100 g of oats under dry goods', async ({ phone }) => {
  await openRecipe(phone, 'Overnight oats');
  await expect(phone.page.getByText('For 2 servings')).toBeVisible();
  await phone.getButton(/^Day and meal/).click();
  await phone.sheet.getByRole('radio', { name: 'Monday breakfast' }).click();
  await expect(phone.getButton('Day and meal: Monday breakfast')).toBeVisible();
  await phone.getButton('Add to plan').click();

  await phone.openTab('Shop');

  await expect(getLine(phone, 'Dry goods', /^Oats/)).toHaveAccessibleName('Oats 100 g');
});

test('acceptance 3: two recipes with one onion each give one line of 2', async ({ phone }) => {
  await addRecipesToPlan(phone, ['Shakshuka', 'Chickpea curry']);

  await phone.openTab('Shop');

  await expect(getLine(phone, 'Produce', /^Onion/)).toHaveAccessibleName('Onion 2');
});

test('acceptance 4: one of two onions in the pantry leaves 1 to buy', async ({ phone }) => {
  await addRecipesToPlan(phone, ['Shakshuka', 'Chickpea curry']);
  await openPantry(phone);
  await addPantryItem(phone, 'onion', '1');

  await phone.openTab('Shopping list');

  await expect(getLine(phone, 'Produce', /^Onion 1$/)).toContainText('Need 2, have 1');
});

test('a line checked offline stays checked after reconnecting and a plan change', async ({ phone, member }) => {
  await planRecipes(member, ['shakshuka']);
  await phone.openTab('Shop');
  const onionLine = getLine(phone, 'Produce', /^Onion/);
  await expect(onionLine).toBeVisible();
  await phone.goOffline();
  await onionLine.click();

  await phone.goOnline();
  await planRecipes(member, ['chickpea-curry']);

  await expect(phone.getButton('Check off 1 more, onion')).toBeVisible();
  await expect(onionLine).toBeChecked();
});

test('the list is shared as text', async ({ phone, member }) => {
  await planRecipes(member, ['shakshuka']);
  await phone.openTab('Shop');

  const download = phone.page.waitForEvent('download');
  await phone.getButton('Share list').click();

  expect(await text(await (await download).createReadStream())).toContain('Dairy and eggs\n- Egg 4\n- Feta 50 g');
});
