import { createIngredient, createPlanEntry, createRecipe } from '@test/factories/meals';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const stew = createRecipe({
  name: 'Stew',
  prepMinutes: 30,
  servings: 2,
  ingredients: [createIngredient({ name: 'barley', qty: 100, unit: 'g' })],
});

async function openLeftoversSheet(phone: Phone) {
  await phone.getButton('Stew, Tuesday dinner').tap();
  await phone.getButton('Cook extra for…').tap();
}

test.beforeEach(async ({ member, phone }) => {
  await member.saveRecords('planEntry', [createPlanEntry({ recipe: stew, servings: 2 })]);
  await phone.openTab('Meals');
  await expect(phone.getButton('Stew, Tuesday dinner')).toBeVisible();
});

test('a meal planned offline survives a restart and reaches a second phone', async ({ member, phone, createPhone }) => {
  const secondPhone = await createPhone();
  await secondPhone.signIn(member);
  await secondPhone.openTab('Meals');
  await phone.goOffline();

  await phone.getButton('Add to Wednesday lunch').tap();
  await phone.sheet.getByRole('button', { name: /kcal/ }).first().tap();
  await expect(phone.getButton(/, Wednesday lunch$/)).toBeVisible();
  await phone.restartApp();
  await phone.openTab('Meals');
  await expect(phone.getButton(/, Wednesday lunch$/)).toBeVisible();
  await expect(secondPhone.getButton('Add to Wednesday lunch')).toBeVisible();
  await phone.goOnline();

  await expect(secondPhone.getButton(/, Wednesday lunch$/)).toBeVisible();
});

test('Today, the plan and the list open while every request hangs', async ({ phone }) => {
  await phone.page.route(`${API_URL}/**`, () => undefined);
  // Without its timeout a request never settles, so a screen that waited for one could not pass by being slow.
  await phone.page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));

  await phone.restartApp();

  await expect(phone.page.getByText('Stew', { exact: true })).toBeVisible();
  await phone.openTab('Meals');
  await expect(phone.getButton('Stew, Tuesday dinner')).toBeVisible();
  await phone.openTab('Shop');
  await expect(phone.page.getByText('100 g', { exact: true })).toBeVisible();
});

test('cooking extra adds leftovers, and the list counts their servings once', async ({ phone }) => {
  await openLeftoversSheet(phone);
  await expect(phone.sheet).toContainText('Cook 4 servings instead of 2');

  await phone.getButton('Add leftovers').tap();

  await expect(phone.getButton('Stew, Wednesday lunch, Leftovers')).toBeVisible();
  await phone.openTab('Shop');
  await expect(phone.page.getByText('200 g', { exact: true })).toBeVisible();
});

test('Undo removes the leftovers', async ({ phone }) => {
  await openLeftoversSheet(phone);
  await phone.getButton('Add leftovers').tap();
  await expect(phone.getButton('Stew, Wednesday lunch, Leftovers')).toBeVisible();

  await phone.getButton('Undo').tap();

  await expect(phone.getButton('Add to Wednesday lunch')).toBeVisible();
});

test('two taps on Today swap dinner for a quicker recipe', async ({ member, phone }) => {
  await phone.openTab('Today');

  await phone.getButton(/^Swap/).first().tap();
  await phone.sheet
    .getByRole('button', { name: /to buy$/ })
    .first()
    .tap();

  await expect
    .poll(async () => (await member.listRecords('planEntry'))[0].recipeSnapshot?.prepMinutes)
    .toBeLessThanOrEqual(20);
});
