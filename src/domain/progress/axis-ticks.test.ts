import { buildAxisTicks, CLOCK_STEPS_SEC, DECIMAL_STEPS, INTEGER_STEPS } from './axis-ticks';

it.each([
  { values: [52, 70], steps: INTEGER_STEPS, expected: [50, 55, 60, 65, 70] },
  { values: [0, 2400], steps: INTEGER_STEPS, expected: [0, 1000, 2000, 3000] },
  { values: [12], steps: INTEGER_STEPS, expected: [11, 12, 13] },
  { values: [157.5], steps: INTEGER_STEPS, expected: [140, 150, 160, 170] },
  { values: [0], steps: INTEGER_STEPS, expected: [0, 1] },
  { values: [0, 0.25], steps: DECIMAL_STEPS, expected: [0, 0.1, 0.2, 0.3] },
  { values: [335, 410], steps: CLOCK_STEPS_SEC, expected: [330, 360, 390, 420] },
])('encloses $values in round ticks', ({ values, steps, expected }) => {
  expect(buildAxisTicks(values, steps)).toEqual(expected);
});
