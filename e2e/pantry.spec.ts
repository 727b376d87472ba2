import { expect, test } from './support/fixtures';
import { addPantryItem, openPantry } from './support/pantry';

test.beforeEach(({ phone }) => openPantry(phone));

test('a typed plural is stored under its ingredient name and aisle', async ({ phone }) => {
  await addPantryItem(phone, 'Onions', '1,5');

  await expect(phone.page.getByRole('region', { name: 'Produce' }).getByRole('button')).toHaveAccessibleName(
    'Onion 1.5'
  );
});

test('closing an edited form asks first', async ({ phone }) => {
  await phone.getButton('Add item').click();
  await phone.getField('Name').fill('Rice');

  await phone.getButton('Close').click();
  await phone.getButton('Keep editing').click();

  await expect(phone.getField('Name')).toHaveValue('Rice');
});
