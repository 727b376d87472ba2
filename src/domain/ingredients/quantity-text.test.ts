import { parseQuantity } from './quantity-text';

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['1,000', 1000],
  ['0,125', 0.125],
  ['¼', 0.25],
  ['1 1/2', 1.5],
])('reads %j as %d', (text, expectedQty) => {
  expect(parseQuantity(text)).toBe(expectedQty);
});

it.each(['', 'lots', '-2', '1/0'])('refuses %j', (text) => {
  expect(parseQuantity(text)).toBeNull();
});
