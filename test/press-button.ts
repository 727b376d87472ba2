import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the button is on the screen and not busy. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name, busy: false }));
}
