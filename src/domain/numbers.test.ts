import { parseDecimal } from './numbers';

it.each(['65,5', '65.5', ' 65.50 '])('reads %j as 65.5', (text) => {
  expect(parseDecimal(text)).toBe(65.5);
});

it.each(['', '-1', '1e3', '6 5', '1.2.3', 'ten'])('refuses %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it('reads Arabic-Indic digits', () => {
  expect(parseDecimal('٦٢٫٥')).toBe(62.5);
});
