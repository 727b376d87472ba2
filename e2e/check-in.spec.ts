import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const EMPTY_VALUES = { sleepHours: null, waterGlasses: null, mood: null, energy: null, soreness: null };
const EMPTY_TODAY = { ...EMPTY_VALUES, id: '2027-01-12', date: '2027-01-12' };

async function saveRating(phone: Phone, name: string) {
  await phone.getButton('Open check-in').click();
  await phone.sheet.getByRole('radio', { name }).click();
  await phone.getButton('Save').click();
  await expect(phone.sheet).toBeHidden();
}

test('acceptance 10: a check-in stores only mood, and a second save updates it', async ({ phone, member }) => {
  await saveRating(phone, 'Mood 4');
  await expect.poll(() => member.listRecords('checkIn')).toEqual([{ ...EMPTY_TODAY, mood: 4 }]);

  await saveRating(phone, 'Soreness 2');
  await expect.poll(() => member.listRecords('checkIn')).toEqual([{ ...EMPTY_TODAY, mood: 4, soreness: 2 }]);
});
