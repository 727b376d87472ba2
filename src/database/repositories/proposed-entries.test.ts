import { writeRecords } from '@/database/record-writer';
import { createPlanEntry, createRecipe } from '@test/factories/meals';
import { createStore, saveRecords } from '@test/sqlite';
import { listMeals } from './plan-entries';
import { addProposedEntries } from './proposed-entries';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

it('skips a cell that was filled after the preview', async () => {
  const store = await createStore();
  await saveRecords(store, 'planEntry', [createPlanEntry({ id: 'stored' })]);

  await writeRecords(store, (writer) => addProposedEntries(writer, WEEK, [createPlanEntry()]));

  expect(await listMeals(store.database, WEEK)).toMatchObject([{ id: 'stored' }]);
});

it('keeps the entry that a draft was copied from', async () => {
  const store = await createStore();
  const original = createPlanEntry({ date: '2027-01-05' });
  await saveRecords(store, 'planEntry', [original]);

  await writeRecords(store, (writer) => addProposedEntries(writer, WEEK, [{ ...original, date: '2027-01-12' }]));

  const meals = await listMeals(store.database, { ...WEEK, startDate: '2027-01-04' });
  expect(meals.map(({ date }) => date)).toEqual(['2027-01-05', '2027-01-12']);
});

it('links leftovers to the new id of their source', async () => {
  const store = await createStore();
  const recipe = createRecipe();
  const source = createPlanEntry({ recipe });
  const leftovers = createPlanEntry({ recipe, date: '2027-01-13', sourceEntryId: source.id });

  await writeRecords(store, (writer) => addProposedEntries(writer, WEEK, [source, leftovers]));

  expect(await listMeals(store.database, WEEK)).toMatchObject([{ cookedServings: 4 }, { isLeftovers: true }]);
});
