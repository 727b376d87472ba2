import type { Database } from '@/database/database';
import { ownRecipes } from '@/database/schema/meals';
import type { OwnRecipe } from '@/domain/records';

export function listOwnRecipes(database: Database): Promise<OwnRecipe[]> {
  return database.select().from(ownRecipes).orderBy(ownRecipes.name);
}
