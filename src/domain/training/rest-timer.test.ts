import { buildRestTimer, calculateRemainingSec, extendRestTimer, resizeRestTimer } from './rest-timer';

const timer = buildRestTimer('session', 0, 90);

it('has 50 s left after the phone was locked for 40 s of 90', () => {
  expect(calculateRemainingSec(timer, 40_000)).toBe(50);
});

it('stops at 0', () => {
  expect(calculateRemainingSec(timer, 500_000)).toBe(0);
});

it('never extends a rest to more than 600 s from now', () => {
  expect(extendRestTimer(buildRestTimer('session', 0, 600), 5000).endsAt).toBe(605_000);
});

it('counts a new length from the start of the rest', () => {
  expect(resizeRestTimer(timer, 120, 40_000)?.endsAt).toBe(120_000);
});

it('ends a rest that has already lasted its new length', () => {
  expect(resizeRestTimer(timer, 30, 40_000)).toBeNull();
});
