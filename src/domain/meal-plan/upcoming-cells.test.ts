import { listUpcomingCells } from './upcoming-cells';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

it.each([
  [0, 9, 'breakfast'],
  [0, 11, 'lunch'],
  [0, 15, 'dinner'],
  [0, 22, 'snack'],
  [4, 10, 'breakfast'],
  [4, 11, 'lunch'],
  [4, 15, 'dinner'],
  [4, 1, 'dinner'],
  [12, 16, 'breakfast'],
  [12, 17, 'lunch'],
  [12, 3, 'dinner'],
])('with the day starting at %i:00, begins at %i:00 with %s', (dayStartHour, clockHour, slot) => {
  const [firstCell] = listUpcomingCells(WEEK, { today: '2027-01-12', clockHour, dayStartHour });

  expect(firstCell).toEqual({ date: '2027-01-12', slot });
});

it('returns no cell of a past week', () => {
  expect(listUpcomingCells(WEEK, { today: '2027-01-18', clockHour: 0, dayStartHour: 0 })).toEqual([]);
});
