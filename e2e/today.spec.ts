import { createPlanEntry } from '@test/factories/meals';
import { createEnrollment, createScheduleOverride } from '@test/factories/programs';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function getCard(phone: Phone, name: string) {
  return phone.page.getByRole('region', { name, exact: true });
}

test('acceptance 9: after three skipped days Today shows the next program day and no blame', async ({
  phone,
  member,
}) => {
  const skippedDates = ['2027-01-05', '2027-01-07', '2027-01-09'];
  const enrollment = createEnrollment({ startDate: '2027-01-02', currentDay: 2 });
  const skips = skippedDates.map((date) => createScheduleOverride({ enrollmentId: enrollment.id, date }));
  const skippedMeals = skippedDates.map((date) => createPlanEntry({ date, status: 'skipped' }));
  await member.saveRecords('planEntry', skippedMeals);
  await member.saveRecords('scheduleOverride', skips);
  await member.saveRecords('enrollment', [enrollment]);

  await phone.restartApp();

  await expect(getCard(phone, 'Strength basics')).toContainText('Full body B');
  await expect(phone.page.getByText(/streak|missed|failed|behind|skipped/i)).toHaveCount(0);
});

test('Today rolls over at dayStartHour while the app is open', async ({ phone, member }) => {
  await member.updateProfile({ dayStartHour: 4 });
  await member.saveRecords('planEntry', [
    createPlanEntry({ recipe: null, note: 'Tuesday soup', date: '2027-01-12' }),
    createPlanEntry({ recipe: null, note: 'Wednesday pie', date: '2027-01-13' }),
  ]);
  await phone.page.clock.fastForward('18:55:00');
  await expect(getCard(phone, 'Tuesday soup')).toBeVisible();

  await phone.page.clock.fastForward('00:05:00');

  await expect(getCard(phone, 'Wednesday pie')).toBeVisible();
});

test('one tap opens a meal at its planned servings, with its substitute', async ({ phone, member }) => {
  const recipe = await member.getCatalogRecipe('shakshuka');
  const leek = { name: 'leek', qty: 1, unit: 'piece', aisle: 'produce' } as const;
  await member.saveRecords('planEntry', [createPlanEntry({ recipe, servings: 6, substitutions: { onion: leek } })]);

  await getCard(phone, 'Shakshuka').getByText('Shakshuka').click();

  await expect(getCard(phone, 'Ingredients')).toContainText('Leek Instead of onion 3', { useInnerText: true });
});

test.describe('Make it easier', () => {
  test.beforeEach(async ({ phone, member }) => {
    await member.saveRecords('planEntry', [createPlanEntry({ recipe: await member.getCatalogRecipe('cottage-pie') })]);
    await member.saveRecords('enrollment', [createEnrollment()]);
    await getCard(phone, 'Strength basics').waitFor();
    await phone.getButton('Make it easier').click();
    await expect(phone.sheet).toContainText('Moves to Wednesday');
    await phone.getButton('Lighten today').click();
  });

  test('shortens the workout', async ({ phone }) => {
    await expect(getCard(phone, 'Strength basics')).toContainText('Short version');
  });

  test('replaces a slow dinner', async ({ phone }) => {
    await expect(getCard(phone, 'Cottage pie')).toBeHidden();
    await expect(phone.page.getByText('Dinner · Serves 2')).toBeVisible();
  });

  test('is reversed as a whole by Undo', async ({ phone }) => {
    await getCard(phone, 'Strength basics').getByText('Short version').waitFor();

    await phone.getButton('Undo').click();

    await expect(getCard(phone, 'Strength basics')).not.toContainText('Short version');
    await expect(getCard(phone, 'Cottage pie')).toBeVisible();
  });
});
