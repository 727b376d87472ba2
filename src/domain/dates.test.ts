import { getMemberDate, getWeekRange, listDates } from './dates';

it('covers 19 to 25 March when the week starts on Wednesday 19 March', () => {
  expect(getWeekRange('2025-03-24', 3)).toEqual({ startDate: '2025-03-19', endDate: '2025-03-25' });
});

it('assigns 00:20 to the previous date when the day starts at 04:00', () => {
  expect(getMemberDate(new Date(2027, 0, 12, 0, 20), 4)).toBe('2027-01-11');
});

it('starts the new date at dayStartHour', () => {
  expect(getMemberDate(new Date(2027, 0, 12, 4, 0), 4)).toBe('2027-01-12');
});

it('lists dates across the end of a year', () => {
  expect(listDates({ startDate: '2026-12-31', endDate: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
});
