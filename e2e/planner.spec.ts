import { createPlanEntry } from '@test/factories/meals';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';
import type { Phone } from './support/phone';

async function openPlanner(phone: Phone) {
  await phone.openTab('Meals');
  await phone.getButton('Plan my week').click();
}

function getChip(phone: Phone, name: string) {
  return phone.page.getByRole('checkbox', { name, exact: true });
}

async function listProposedNames(phone: Phone) {
  const tiles = phone.page.getByRole('region', { name: 'Dinner' }).getByRole('button', { name: /kcal/ });
  await expect(tiles).toHaveCount(7);
  return (await tiles.allInnerTexts()).map((text) => text.split('\n')[0]);
}

async function waitForEntries(member: Member, entryCount: number) {
  await expect.poll(() => member.listRecords('planEntry')).toHaveLength(entryCount);
  return member.listRecords('planEntry');
}

// The phone's clock is on a Tuesday, so a week that starts then has seven dinners ahead.
test.beforeEach(({ member }) => member.updateProfile({ weekStart: 2 }));

test('seven dinners and their list take four taps from Today', async ({ phone, member }) => {
  await phone.openTab('Meals');
  await phone.getButton('Plan my week').click();
  await phone.getButton('Add 7 meals to plan').click();
  await phone.openTab('Shop');

  const entries = await waitForEntries(member, 7);
  const ingredientNames = entries.flatMap(({ recipeSnapshot }) => recipeSnapshot?.ingredients.map(({ name }) => name));
  await expect(phone.page.getByRole('checkbox')).toHaveCount(new Set(ingredientNames).size);
});

test('Undo removes the whole proposed week', async ({ phone }) => {
  await openPlanner(phone);
  await phone.getButton('Add 7 meals to plan').click();
  await expect(phone.getButton('Add to Tuesday lunch')).toBeVisible();

  await phone.getButton('Undo').click();

  await expect(phone.getHeading('Nothing planned yet')).toBeVisible();
});

test.describe('a vegan, gluten-free member with three busy days', () => {
  test.beforeEach(async ({ createPhone, member }) => {
    await member.updateProfile({ dietTags: ['vegan', 'gluten_free'] });
    const phone = await createPhone();
    await phone.signIn(member);
    await openPlanner(phone);

    for (const weekday of ['Tue', 'Wed', 'Thu']) await getChip(phone, weekday).click();
    await phone.getButton('Add 7 meals to plan').click();
  });

  test('gets seven different recipes', async ({ member }) => {
    const entries = await waitForEntries(member, 7);

    expect(new Set(entries.map(({ recipeId }) => recipeId)).size).toBe(7);
  });

  test('gets only recipes of that diet', async ({ member }) => {
    for (const { recipeSnapshot } of await waitForEntries(member, 7)) {
      expect(recipeSnapshot?.dietTags).toEqual(expect.arrayContaining(['vegan', 'gluten_free']));
    }
  });

  test('cooks for at most 20 minutes on a busy day', async ({ member }) => {
    const busyEntries = (await waitForEntries(member, 7)).filter(({ date }) => date <= '2027-01-14');

    for (const { recipeSnapshot } of busyEntries) expect(recipeSnapshot?.prepMinutes).toBeLessThanOrEqual(20);
  });
});

test('replacing one proposal offline leaves the others', async ({ phone }) => {
  await openPlanner(phone);
  const [firstName, ...otherNames] = await listProposedNames(phone);
  await phone.goOffline();
  await phone.restartApp();
  await openPlanner(phone);

  await phone.getButton('Replace Tuesday dinner').click();

  await expect.poll(() => listProposedNames(phone)).toEqual([expect.not.stringContaining(firstName), ...otherNames]);
});

test('Repeat last week fills the empty slots only', async ({ createPhone, member }) => {
  const recipe = await member.getCatalogRecipe('chickpea-curry');
  await member.saveRecords('planEntry', [
    createPlanEntry({ date: '2027-01-06', recipe }),
    createPlanEntry({ date: '2027-01-07', recipe }),
    createPlanEntry({ date: '2027-01-14', recipe: null, note: 'Pizza night' }),
  ]);
  const phone = await createPhone();
  await phone.signIn(member);
  await phone.openTab('Meals');

  await phone.getButton('Repeat last week').click();
  await phone.getButton('Add 1 meal to plan').click();

  expect(await waitForEntries(member, 4)).toContainEqual(
    expect.objectContaining({ date: '2027-01-13', recipeId: 'chickpea-curry' })
  );
});
