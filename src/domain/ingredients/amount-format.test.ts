import { formatAmount } from './amount-format';

it('prints no unit for pieces', () => {
  expect(formatAmount({ qty: 2, unit: 'piece' }, 'metric')).toBe('2');
});

it('pluralises a unit that is a word', () => {
  expect(formatAmount({ qty: 2, unit: 'bunch' }, 'metric')).toBe('2 bunches');
});

it('rounds to two decimals', () => {
  expect(formatAmount({ qty: 0.0625, unit: 'tsp' }, 'metric')).toBe('0.06 tsp');
});

it('never shows a positive amount as 0', () => {
  expect(formatAmount({ qty: 0.001, unit: 'tsp' }, 'metric')).toBe('0.01 tsp');
});

it.each([
  [{ qty: 100, unit: 'g' }, '3.53 oz'],
  [{ qty: 1, unit: 'kg' }, '2.2 lb'],
  [{ qty: 480, unit: 'ml' }, '2 cups'],
] as const)('shows %j to an imperial member as %s', (amount, expectedText) => {
  expect(formatAmount(amount, 'imperial')).toBe(expectedText);
});
