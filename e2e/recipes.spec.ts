import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { Recipe } from '@/api/generated/schema';
import { fetchAllPages } from '@/api/pagination';
import { createPlanEntry } from '@test/factories/meals';
import { API_URL, EDITOR_TOKEN } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openRecipe, openRecipes, searchRecipes } from './support/recipes';

async function listRowNames(phone: Phone) {
  const rowTexts = await phone.getButton(/, \d+ min, /).allInnerTexts();
  return rowTexts.map((text) => text.split('\n')[0]).sort();
}

test('acceptance 5: vegetarian with max 20 min lists only such recipes', async ({ phone, member }) => {
  const expectedNames = (await fetchAllPages<Recipe>(member.client, '/recipes'))
    .filter(({ dietTags, prepMinutes }) => dietTags.includes('vegetarian') && prepMinutes <= 20)
    .map(({ name }) => name);
  await openRecipes(phone);

  await phone.getButton('Diet').click();
  await phone.sheet.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await phone.getButton('Show recipes').click();
  await phone.getButton('Prep time').click();
  await phone.page.getByRole('radio', { name: 'Max 20 min' }).click();

  // The list renders only the rows near the viewport, so the viewport is made taller than the list.
  await phone.page.setViewportSize({ width: 390, height: 150 * (expectedNames.length + 5) });
  await expect.poll(() => listRowNames(phone)).toEqual(expectedNames.sort());
});

test('a recipe is added to the next free slot that it suits, with the chosen servings', async ({
  createPhone,
  member,
}) => {
  await member.saveRecords('planEntry', [createPlanEntry({ date: '2027-01-12', slot: 'dinner' })]);
  const phone = await createPhone();
  await phone.signIn(member);
  await openRecipe(phone, 'Chickpea curry');

  await phone.getButton('Increase servings').click();
  await phone.getButton('Add to plan').click();

  await expect
    .poll(() => member.listRecords('planEntry'))
    .toContainEqual(
      expect.objectContaining({ recipeId: 'chickpea-curry', date: '2027-01-13', slot: 'dinner', servings: 3 })
    );
});

test('the cached catalog can be searched offline after a restart', async ({ phone }) => {
  await openRecipe(phone, 'Shakshuka');
  await phone.goOffline();
  await phone.restartApp();
  await openRecipes(phone);

  await searchRecipes(phone, 'shakshouka');

  await expect(phone.page.getByRole('alert')).toHaveText('Offline – try again later');
  await expect.poll(() => listRowNames(phone)).toEqual(['Shakshuka']);
});

test.describe("an editor's recipe", () => {
  const editorClient = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${EDITOR_TOKEN}` } });
  let id: string;
  let name: string;

  // Tests share the catalog, so this recipe is a slow snack, which no other test lists or plans.
  function publishRecipe() {
    return editorClient.put<Recipe>(`/admin/recipes/${id}`, {
      name,
      cuisine: 'greek',
      mealSlots: ['snack'],
      servings: 2,
      prepMinutes: 240,
      imageUrl: null,
      ingredients: [{ qty: 300, unit: 'g', name: 'greek yoghurt' }],
      steps: ['Freeze the yoghurt.'],
    });
  }

  test.beforeEach(() => {
    id = `yoghurt-ice-${randomUUID().slice(0, 8)}`;
    name = `Frozen ${id}`;
  });

  test('appears when Recipes is opened with a stale catalog', async ({ phone }) => {
    await openRecipe(phone, 'Shakshuka');
    await phone.getButton('Back').click();
    await phone.openTab('Today');

    await publishRecipe();
    await phone.page.clock.fastForward('06:00');

    await openRecipe(phone, name);
    await expect(phone.getHeading(name)).toBeVisible();
  });

  test('stays on the plan and the list after it is deleted', async ({ phone, member }) => {
    const { data: recipe } = await publishRecipe();
    await member.saveRecords('planEntry', [createPlanEntry({ recipe })]);

    await editorClient.delete(`/admin/recipes/${id}`);

    await phone.page.goto(`/recipes/${id}`);
    await expect(phone.getHeading('This recipe is no longer here')).toBeVisible();
    await phone.getButton('Browse recipes').click();
    await phone.openTab('Week plan');
    await expect(phone.getButton(new RegExp(name))).toBeVisible();
    await phone.openTab('Shop');
    await expect(phone.page.getByRole('checkbox', { name: 'Greek yoghurt 300 g' })).toBeVisible();
  });
});
