import { chunk } from 'remeda';
import type { ApiClient } from '@/api/client';
import type { Ingredient, Program, Recipe } from '@/api/generated/schema';
import { fetchAllPages } from '@/api/pagination';
import { exchangeChanges } from '@/api/sync';
import { parseLocalDate, type LocalDate } from '@/domain/dates';
import { buildDemoRecords } from './demo-records';

/** Saves the demo records in the account of `client`, and returns them by type. */
export async function uploadDemoRecords(client: ApiClient, today: LocalDate) {
  const [recipes, ingredients, programs] = await Promise.all([
    fetchAllPages<Recipe>(client, '/recipes'),
    fetchAllPages<Ingredient>(client, '/ingredients'),
    fetchAllPages<Program>(client, '/programs'),
  ]);
  const recordsByType = buildDemoRecords({ recipes, ingredients, programs }, today);

  // The stored row wins a tie, so a second upload on the same day changes nothing and keeps that day's edits.
  const updatedAt = parseLocalDate(today).getTime();
  const changes = Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map(({ id, ...content }) => ({ type, id, updatedAt, content }))
  );
  let cursor: string | null = null;
  for (const batch of chunk(changes, 500)) {
    const response = await exchangeChanges(client, { cursor, changes: batch });
    const [rejectedRecord] = response.rejectedRecords;
    if (rejectedRecord) throw new Error(`server rejected ${JSON.stringify(rejectedRecord)}`);
    cursor = response.cursor;
  }
  return recordsByType;
}
