import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { getCentre, Touch, waitForSortable } from './support/touch';

async function startDrag(phone: Phone) {
  const tile = phone.getButton('Stew, Tuesday dinner');
  await waitForSortable(tile);
  const touch = await Touch.start(tile);
  // An active drag renders a copy of the tile above the grid.
  await expect(tile).toHaveCount(2);
  return touch;
}

async function expectMealUnmoved(phone: Phone) {
  const tile = phone.getButton('Stew, Tuesday dinner');
  await expect(tile).toHaveCount(1);
  await tile.tap();
  await expect(phone.sheet).toContainText('Tuesday dinner');
}

test.beforeEach(async ({ member, phone }) => {
  await member.saveRecords('planEntry', [createPlanEntry({ recipe: createRecipe({ name: 'Stew' }) })]);
  await phone.openTab('Meals');
});

test('dragging moves a meal to another day and slot', async ({ phone }) => {
  const touch = await startDrag(phone);

  await touch.moveTo(await getCentre(phone.getButton('Add to Wednesday lunch')));
  await touch.release();

  await expect(phone.getButton('Stew, Wednesday lunch')).toBeVisible();
});

test('dragging to the bottom edge scrolls to the last day', async ({ phone }) => {
  const touch = await startDrag(phone);

  await touch.moveTo(await getCentre(phone.page.getByRole('tab', { name: 'Shop' })));
  await expect(phone.page.getByText('Hold a meal to drag it')).toBeInViewport({ ratio: 1 });
  await touch.moveTo(await getCentre(phone.page.locator('body')));
  await touch.moveTo(await getCentre(phone.getButton('Add to Sunday snack')));
  await touch.release();

  await expect(phone.getButton('Stew, Sunday snack')).toBeVisible();
});

test('a release over the tab bar moves nothing', async ({ phone }) => {
  const touch = await startDrag(phone);

  await touch.moveTo(await getCentre(phone.page.getByRole('tab', { name: 'Shop' })));
  await touch.release();

  await expectMealUnmoved(phone);
});

test('a cancelled touch moves nothing', async ({ phone }) => {
  const touch = await startDrag(phone);

  await touch.moveTo(await getCentre(phone.getButton('Add to Wednesday lunch')));
  await touch.cancel();

  await expectMealUnmoved(phone);
});
