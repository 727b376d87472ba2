import { expect } from '@playwright/test';
import type { Phone } from './phone';

export async function openPantry(phone: Phone) {
  await phone.openTab('Shop');
  await phone.openTab('Pantry');
}

export async function addPantryItem(phone: Phone, name: string, quantity = '') {
  await phone.getButton('Add item').click();
  await phone.getField('Name').fill(name);
  await phone.getField('Quantity').fill(quantity);
  await phone.getButton('Save').click();
  await expect(phone.sheet).toBeHidden();
}
