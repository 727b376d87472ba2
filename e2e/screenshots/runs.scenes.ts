import { test } from '../support/fixtures';
import { getSessionCard, saveEnrollment } from '../support/programs';
import { captureState } from './support/capture';

test('a guided run', async ({ phone, member }) => {
  await saveEnrollment(member, 'first-5k');
  await getSessionCard(phone, 'First 5K').getByRole('button', { name: 'Start' }).click();
  await phone.getHeading('Ready when you are').waitFor();
  await captureState(phone, 'runs/ready');

  await phone.getButton('Start').click();
  await captureState(phone, 'runs/walking');

  await phone.page.clock.fastForward('05:00');
  await captureState(phone, 'runs/running');

  await phone.getButton('Pause').click();
  await captureState(phone, 'runs/paused');

  await phone.getButton('Resume').click();
  await phone.getButton('Pause').waitFor();
  await phone.page.clock.fastForward('30:00');
  await phone.getField('Distance (km)').fill('far');
  await phone.getButton('Save run').click();
  await captureState(phone, 'runs/invalid');

  await phone.getField('Distance (km)').fill('3.2');
  await phone.getButton('Save run').click();
  await phone.getButton('Edit').waitFor();
  await captureState(phone, 'runs/summary');
});
