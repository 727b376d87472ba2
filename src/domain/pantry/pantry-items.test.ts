import { createPantryItem } from '@test/factories/meals';
import { mergePantryItem } from './pantry-items';

it('adds the quantity to an item of the same name, in the unit of that item', () => {
  const storedItem = createPantryItem({ name: 'rice', qty: 1, unit: 'kg' });

  const item = mergePantryItem([storedItem], createPantryItem({ name: 'Rice', qty: 500, unit: 'g' }));

  expect(item).toEqual({ ...storedItem, qty: 1.5 });
});

it('keeps a separate item when the units cannot be compared', () => {
  const addition = createPantryItem({ qty: 500, unit: 'g' });

  expect(mergePantryItem([createPantryItem({ qty: 2, unit: 'piece' })], addition)).toEqual(addition);
});

it('reuses an item that is used up', () => {
  const storedItem = createPantryItem({ qty: 0, unit: 'piece' });

  const item = mergePantryItem([storedItem], createPantryItem({ qty: 500, unit: 'g' }));

  expect(item).toEqual({ ...storedItem, qty: 500, unit: 'g' });
});
