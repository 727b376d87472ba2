import { isTiredOrSore } from './low-energy';

it.each([
  [{ energy: 2, soreness: null }, true],
  [{ energy: null, soreness: 4 }, true],
  [{ energy: 3, soreness: 3 }, false],
  [{ energy: null, soreness: null }, false],
])('for %j returns %s', (checkIn, expectedResult) => {
  expect(isTiredOrSore(checkIn)).toBe(expectedResult);
});
