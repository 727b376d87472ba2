import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/render-screen';
import { FeedbackRow } from './feedback-row';

async function submitFeedback(text: string) {
  await renderScreen(<FeedbackRow />);
  fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));
  fireEvent.changeText(screen.getByLabelText('What would make your week easier?'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('queues 2,000 characters while offline', async () => {
  await submitFeedback('a'.repeat(2000));

  expect(await screen.findByText('Saved. It will be sent when you are online.')).toBeOnTheScreen();
  expect(await screen.findByText('1 message waiting to send')).toBeOnTheScreen();
});

it('refuses 2,001 characters', async () => {
  await submitFeedback('a'.repeat(2001));

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 2,000 characters');
});
