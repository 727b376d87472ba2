import { convertToKilograms } from './measure-units';
import { formatPlatesPerSide } from './plates';

it.each([
  [60, 'each side: 20 kg'],
  [57.5, 'each side: 10 + 5 + 2.5 + 1.25 kg'],
  [110, 'each side: 2 × 20 + 5 kg'],
  [61, 'each side: about 20 kg'],
  [21, 'each side: 0.5 kg'],
  [20, 'just the bar'],
  [15, null],
])('loads %d kg as %j', (weightKg, expectedText) => {
  expect(formatPlatesPerSide(weightKg, 'metric')).toBe(expectedText);
});

it('loads pound plates on a 45 lb bar', () => {
  expect(formatPlatesPerSide(convertToKilograms(185, 'imperial'), 'imperial')).toBe('each side: 45 + 25 lb');
});
