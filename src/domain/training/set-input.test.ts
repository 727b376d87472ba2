import { getFieldInput, maskClockDuration } from './set-input';

it.each([
  ['weightKg', 'rpe', ['0', '500', '62,5'], ['500.5', '-1', 'abc', '1e2']],
  ['reps', 'rpe', ['1', '100'], ['0', '101', '5.5']],
  ['distanceM', 'rpe', ['0.01', '1000'], ['0', '1001']],
  ['durationSec', 'rpe', ['0:01', '24:00:00'], ['24:00:01']],
  ['effortValue', 'rpe', ['1', '8.5', '10'], ['0.5', '8.2', '11']],
  ['effortValue', 'rir', ['0', '10'], ['1.5', '11']],
] as const)('%s with %s accepts %j and not %j', (field, effortType, validTexts, invalidTexts) => {
  const input = getFieldInput(field, effortType, 'metric');

  const acceptedTexts = [...validTexts, ...invalidTexts].filter((text) => input.isValid(input.parseText(text)));

  expect(acceptedTexts).toEqual(validTexts);
});

it('validates pounds after converting them', () => {
  const input = getFieldInput('weightKg', 'rpe', 'imperial');

  expect(['1102', '1103'].map((text) => input.isValid(input.parseText(text)))).toEqual([true, false]);
});

it.each([
  ['4', '0:04'],
  ['0:045', '0:45'],
  ['2830', '28:30'],
  ['10205', '1:02:05'],
  ['0:0', ''],
])('masks the time %j as %j', (typedText, expectedText) => {
  expect(maskClockDuration(typedText)).toBe(expectedText);
});
