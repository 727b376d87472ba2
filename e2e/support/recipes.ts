import type { Phone } from './phone';

export async function openRecipes(phone: Phone) {
  await phone.openTab('Meals');
  await phone.openTab('Recipes');
}

export async function searchRecipes(phone: Phone, query: string) {
  await phone.page.getByRole('searchbox', { name: 'Search recipes' }).fill(query);
}

export async function openRecipe(phone: Phone, name: string) {
  await openRecipes(phone);
  await searchRecipes(phone, name);
  await phone.getButton(new RegExp(`^${name}, `)).click();
}
