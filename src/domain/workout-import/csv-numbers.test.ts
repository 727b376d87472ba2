import { parseCsvDuration, parseCsvNumber } from './csv-numbers';

it.each([
  ['12.473790175000001', '.', 12.473790175000001],
  ['18.288', '.', 18.288],
  ['5,000.0', '.', 5000],
  ['18,288', ',', 18.288],
  ['5.000,0', ',', 5000],
  ['-20', '.', null],
] as const)('reads the number %s with the decimal separator "%s" as %s', (text, separator, expected) => {
  expect(parseCsvNumber(text, separator)).toBe(expected);
});

it.each([
  ['2h 18m', 8280],
  ['1h', 3600],
  ['1h 5min', 3900],
  ['55s', 55],
  ['600.0', 600],
  ['1:05:00', 3900],
  ['long', null],
])('reads the duration %s as %s seconds', (text, expected) => {
  expect(parseCsvDuration(text, '.')).toBe(expected);
});
