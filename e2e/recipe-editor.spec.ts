import { createIngredient, createRecipe } from '@test/factories/meals';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';
import type { Phone } from './support/phone';
import { getCentre, Touch, waitForSortable } from './support/touch';

const PHOTO_PATH = 'assets/images/icon.png';
const PHOTO_WIDTH = 1024;

async function openStoredRecipe(phone: Phone, member: Member) {
  const ingredients = ['leek', 'kale', 'papaya'].map((name) => createIngredient({ name }));
  const recipe = createRecipe({ name: 'Green stew', ingredients, steps: ['Chop.', 'Simmer.'] });
  await member.saveRecords('ownRecipe', [{ ...recipe, ownerId: member.auth.accountId }]);
  await phone.page.goto('/meals?view=recipes');
  await phone.getButton(/^Green stew/).click();
  await phone.getButton('Edit').click();
}

async function writeRecipeWithPhoto(phone: Phone) {
  await phone.page.goto('/recipe-editor');
  await phone.getField('Recipe name').fill('Porridge');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Add a photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await saveRecipe(phone);
}

async function saveRecipe(phone: Phone) {
  await phone.getButton('Save recipe').click();
  await expect(phone.getButton('Add to plan')).toBeVisible();
}

/** Both a local file and a download that needs the token are shown through an object URL. */
async function expectPhoto(phone: Phone) {
  await expect(phone.page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
}

function pollRecipes(member: Member) {
  return expect.poll(() => member.listRecords('ownRecipe'));
}

test('a recipe written offline with a photo reaches a second phone', async ({ phone, member, createPhone }) => {
  await phone.goOffline();
  await writeRecipeWithPhoto(phone);
  await expectPhoto(phone);
  await phone.restartApp();
  await phone.goOnline();

  const secondPhone = await createPhone();
  await secondPhone.signIn(member);
  await secondPhone.page.goto('/meals?view=recipes');

  await expect(secondPhone.getButton(/^Porridge/).first()).toBeVisible();
  await expectPhoto(secondPhone);
});

test('an upload is retried after a server error', async ({ phone, member }) => {
  await phone.page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 503 }), { times: 1 });

  await writeRecipeWithPhoto(phone);

  await pollRecipes(member).toMatchObject([{ imageUrl: expect.stringContaining('/media/photos/') }]);
});

test('a refused photo is explained', async ({ phone }) => {
  await phone.page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 413 }));
  await writeRecipeWithPhoto(phone);

  await phone.getButton('View').click();

  await expect(phone.page.getByText('It is too large.', { exact: true })).toBeVisible();
});

test('the lookup asks for grams and fills the macros', async ({ phone }) => {
  await phone.page.goto('/recipe-editor');
  await phone.getField('New ingredient').fill('2 papaya');
  await phone.getField('New ingredient').press('Enter');

  await phone.getButton('Look up papaya, not counted').click();
  await phone.getButton(/^Papayas, raw/).click();
  await phone.getField('Grams in one piece').fill('300');
  await phone.getButton('Count it').click();

  await expect(phone.getField('Energy (kcal)')).toHaveValue('129');
});

test('an own copy has the content of the catalog recipe', async ({ phone, member }) => {
  const original = await member.getCatalogRecipe('shakshuka');
  await phone.page.goto('/recipes/shakshuka');

  await phone.getButton('Make my own copy').click();
  await saveRecipe(phone);

  await pollRecipes(member).toEqual([
    { ...original, id: expect.not.stringMatching('shakshuka'), ownerId: member.auth.accountId },
  ]);
});

test('dragging reorders the ingredients', async ({ phone, member }) => {
  await openStoredRecipe(phone, member);
  await phone.getButton('Reorder ingredients').click();
  await phone.getHeading('Ingredients').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  const handles = phone.page.getByTestId('drag-handle');
  await waitForSortable(handles);
  const lastCentre = await getCentre(handles.last());

  const touch = await Touch.start(handles.first());
  // A lifted row is scaled up. Moves that arrive before that are not part of the drag.
  await expect.poll(async () => (await getCentre(handles.first())).x).toBeLessThan(lastCentre.x - 2);
  await touch.moveTo(lastCentre);
  await expect.poll(async () => (await getCentre(phone.getButton('Move up: Papaya'))).y).toBeLessThan(lastCentre.y - 1);
  await touch.release();
  await expect(phone.getButton('Move down: Leek')).toBeDisabled();
  await saveRecipe(phone);

  await pollRecipes(member).toMatchObject([{ ingredients: [{ name: 'kale' }, { name: 'papaya' }, { name: 'leek' }] }]);
});

test('the arrows reorder the steps', async ({ phone, member }) => {
  await openStoredRecipe(phone, member);

  await phone.getButton('Reorder steps').click();
  await phone.getButton('Move up: Simmer.').click();
  await saveRecipe(phone);

  await pollRecipes(member).toMatchObject([{ steps: ['Simmer.', 'Chop.'] }]);
});

test('Undo restores a deleted recipe', async ({ phone, member }) => {
  await openStoredRecipe(phone, member);
  await phone.getButton('Delete recipe').click();
  await expect(phone.getButton('New recipe')).toBeVisible();
  await expect(phone.getButton(/^Green stew/)).toBeHidden();

  await phone.getButton('Undo').click();

  await expect(phone.getButton(/^Green stew/)).toBeInViewport();
});

test('leaving an edited recipe asks first', async ({ phone, member }) => {
  await openStoredRecipe(phone, member);
  await phone.getField('New step').fill('Serve.');

  await phone.getButton('Back').click();
  await phone.getButton('Discard').click();

  await expect(phone.getHeading('Green stew')).toBeVisible();
});
