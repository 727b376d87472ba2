import { listUpcomingCells } from './upcoming-cells';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

it.each([
  [9, 'breakfast'],
  [11, 'lunch'],
  [15, 'dinner'],
  [22, 'snack'],
])('begins %i hours into the day with its %s', (elapsedHours, slot) => {
  expect(listUpcomingCells(WEEK, '2027-01-12', elapsedHours)[0]).toEqual({ date: '2027-01-12', slot });
});

it('returns no cell of a past week', () => {
  expect(listUpcomingCells(WEEK, '2027-01-18', 0)).toEqual([]);
});
