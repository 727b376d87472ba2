import { calculateScrollVelocity, findSlotIndex } from './drag-geometry';

const VIEWPORT = { pageX: 0, pageY: 200, width: 440, height: 600 };
const COVERED_HEIGHT = 100;

it.each([
  ['in the first column', 300, { x: 20, y: 350 }, 0],
  ['in the last column', 300, { x: 419, y: 350 }, 3],
  ['left of the grid', 300, { x: 19, y: 350 }, null],
  ['right of the grid', 300, { x: 420, y: 350 }, null],
  ['in the next row', 300, { x: 50, y: 400 }, null],
  ['on a part of the row that is scrolled under the header', 150, { x: 50, y: 180 }, null],
  ['on a part of the row that is under the tab bar', 650, { x: 50, y: 720 }, null],
])('resolves a point %s', (_, rowY, point, expectedIndex) => {
  const row = { pageX: 20, pageY: rowY, width: 400, height: 100 };

  expect(findSlotIndex(point, row, VIEWPORT, COVERED_HEIGHT)).toBe(expectedIndex);
});

it.each([
  [0, -900],
  [200, -450],
  [450, 0],
  [700, 450],
  [800, 900],
])('scrolls for a finger at y %d with the velocity %d', (y, expectedVelocity) => {
  expect(calculateScrollVelocity({ x: 50, y }, VIEWPORT, COVERED_HEIGHT)).toBe(expectedVelocity);
});
